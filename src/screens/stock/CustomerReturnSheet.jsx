import {useForm} from 'react-hook-form';
import {AppText, FormSheet, ReasonField, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {RecordField} from '../common/RecordPicker';
import {CustomerPicker} from '../customers/CustomerPicker';
import {getGoodsValues, GoodsFields, parseGoodsValues} from './BatchFields';

/** Takes back goods that have no sales order. `goods` holds the batch fields that are known. */
export function CustomerReturnSheet({goods, onClose}) {
  const {t} = useTranslation();
  const {batches, customers, products} = useStores();
  const form = useForm({
    defaultValues: {customerId: null, ...getGoodsValues(goods), reason: ''},
  });

  async function recordReturn(values) {
    const product = products.getById(values.productId);
    await batches.receiveCustomerReturn(parseGoodsValues(values, product));
    showToast(t('stock.actions.customer_return.done'));
  }

  return (
    <FormSheet
      form={form}
      title={t('stock.actions.customer_return.title')}
      submitLabel={t('stock.actions.customer_return.confirm')}
      onSubmit={recordReturn}
      onClose={onClose}>
      <AppText color="secondary">
        {t('stock.actions.customer_return.message')}
      </AppText>
      <RecordField
        name="customerId"
        label={t('customers.customer')}
        store={customers}
        Picker={CustomerPicker}
        pickerProps={{createForm: null}}
        isRequired
      />
      <GoodsFields />
      <ReasonField
        placeholder={t('stock.actions.customer_return.placeholder')}
      />
    </FormSheet>
  );
}
