import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {useShareExport} from './useShareExport';

/** Takes the options of `shareExport`. `isIconOnly` keeps the icon in the wide layout. */
export function ExportButton({label, isIconOnly, ...exportOptions}) {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const shareExport = useShareExport();
  const buttonProps = {
    icon: 'tray-arrow-down',
    label: label ?? t('exporting.export'),
    isDisabled: exportOptions.records?.length === 0,
    onPress: () => shareExport(exportOptions),
  };

  return isWide && !isIconOnly ? (
    <Button isCompact variant="secondary" {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}
