import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {RecordPicker} from '../common/RecordPicker';
import {CustomerRow} from './CustomerRow';

export const CustomerPicker = observer(pickerProps => {
  const {t} = useTranslation();
  const {customers, hasPermission} = useStores();
  return (
    <RecordPicker
      store={customers}
      records={customers.activeRecords}
      title={t('customers.choose')}
      searchPlaceholder={t('customers.searchPlaceholder')}
      emptyState={{
        icon: 'account-group-outline',
        title: t('customers.emptyTitle'),
        message: t('customers.emptyMessage'),
      }}
      createForm={
        hasPermission('customers.write') && {
          label: t('customers.create'),
          routeName: ROUTES.customerForm,
        }
      }
      renderRow={(customer, onPress) => (
        <CustomerRow customer={customer} onPress={onPress} />
      )}
      {...pickerProps}
    />
  );
});
