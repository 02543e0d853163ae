import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {RecordField} from '../common/RecordPicker';
import {CustomerPicker} from '../customers/CustomerPicker';
import {PartnerPicker} from '../partners/PartnerPicker';

const PICKER_BY_KIND = {sales: CustomerPicker, purchase: PartnerPicker};

/** The form's `counterpartyId`: a customer or a supplier, by the order's `kind`. */
export function CounterpartyField({kind, isDisabled}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  return (
    <RecordField
      name="counterpartyId"
      label={t(`orders.${kind}.counterparty`)}
      placeholder={t(`orders.${kind}.chooseCounterparty`)}
      store={orders.getCounterpartyStore(kind)}
      Picker={PICKER_BY_KIND[kind]}
      isRequired
      isDisabled={isDisabled}
    />
  );
}
