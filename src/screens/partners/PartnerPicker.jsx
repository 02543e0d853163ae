import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {RecordPicker} from '../common/RecordPicker';
import {PartnerRow} from './PartnerRow';

export const PartnerPicker = observer(pickerProps => {
  const {t} = useTranslation();
  const {partners, hasPermission} = useStores();
  return (
    <RecordPicker
      store={partners}
      records={partners.activeRecords}
      title={t('partners.choose')}
      searchPlaceholder={t('partners.searchPlaceholder')}
      emptyState={{
        icon: 'handshake-outline',
        title: t('partners.emptyTitle'),
        message: t('partners.emptyMessage'),
      }}
      createForm={
        hasPermission('partners.write') && {
          label: t('partners.create'),
          routeName: ROUTES.partnerForm,
        }
      }
      renderRow={(partner, onPress) => (
        <PartnerRow partner={partner} onPress={onPress} />
      )}
      {...pickerProps}
    />
  );
});
