import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {RecordField} from '../common/RecordPicker';
import {CustomerPicker} from './CustomerPicker';

export function CustomerField(fieldProps) {
  const {t} = useTranslation();
  const {customers} = useStores();
  return (
    <RecordField
      name="customerId"
      label={t('customers.customer')}
      placeholder={t('customers.choose')}
      store={customers}
      Picker={CustomerPicker}
      isRequired
      {...fieldProps}
    />
  );
}
