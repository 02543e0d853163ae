import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {RecordPicker} from '../common/RecordPicker';
import {CertificateRow} from './CertificateRow';

/** Chooses a registration that is on file, for another SKU to share. */
export const CertificatePicker = observer(pickerProps => {
  const {t} = useTranslation();
  const {certificates} = useStores();
  return (
    <RecordPicker
      store={certificates}
      records={pickerProps.isOpen ? certificates.registrations : []}
      title={t('certificates.types.registration')}
      searchPlaceholder={t('certificates.searchPlaceholder')}
      emptyState={{
        icon: 'certificate-outline',
        title: t('certificates.noRegistrationsTitle'),
        message: t('certificates.noRegistrationsMessage'),
      }}
      renderRow={(certificate, onPress) => (
        <CertificateRow
          showsOwner
          certificate={certificate}
          trailing={null}
          onPress={onPress}
        />
      )}
      {...pickerProps}
    />
  );
});
