import {IconButton} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {ScanSheet} from './ScanSheet';

/** A header action that opens a ScanSheet with `sheetProps`. */
export function ScanButton(sheetProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="barcode-scan"
        label={t('scanner.title')}

        onPress={sheet.open}
      />
      <ScanSheet {...sheet.sheetProps} {...sheetProps} />
    </>
  );
}
