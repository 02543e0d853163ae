import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {useShareFile} from '../../hooks/useShareFile';
import {useStores} from '../../hooks/useStores';
import {createSelectionBody} from '../../services/api/exportsApi';

/**
 * Shares the workbook at `path` and `query`, in the app's language.
 *
 * - `records`: the rows of a list that the device has filtered, in their order
 * - `fileName`: gets today's date and the extension unless it ends in .xlsx
 */
export function ExportButton({
  path,
  query,
  records,
  fileName,
  accessibilityLabel,
}) {
  const {t, i18n} = useTranslation();
  const workspace = useStores();
  const isWide = useIsWideLayout();
  const shareFile = useShareFile();

  async function shareWorkbook() {
    await shareFile({
      url: path,
      params: {...query, language: i18n.language},
      body: records && createSelectionBody(records),
      fileName: fileName.endsWith('.xlsx')
        ? fileName
        : `${fileName} ${workspace.today}.xlsx`,
    });
  }

  const label = t('exporting.export');
  const buttonProps = {
    icon: 'tray-arrow-down',
    isDisabled: records?.length === 0,
    onPress: shareWorkbook,
  };
  return isWide ? (
    <Button
      isCompact
      variant="secondary"
      label={label}
      accessibilityLabel={accessibilityLabel}
      {...buttonProps}
    />
  ) : (
    <IconButton label={accessibilityLabel ?? label} {...buttonProps} />
  );
}
