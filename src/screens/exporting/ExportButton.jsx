import {Button, IconButton} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useShareFile} from '../../hooks/useShareFile';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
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
  const {t, language} = useTranslation();
  const workspace = useStores();
  const isWide = useIsWideLayout();
  const shareFile = useShareFile();

  async function shareWorkbook() {
    await shareFile({
      url: path,
      params: {...query, language},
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
