import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {DateField, FormSheet, showToast, TextField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getChangedFields, pickFields} from '../../utils/collections';
import {joinParts} from '../../utils/text';

const FIELD_NAMES = ['dueOn', 'invoiceNo'];

export function BillingSheet({order, onClose}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  const [defaultValues] = useState(() => pickFields(order, FIELD_NAMES));
  const form = useForm({defaultValues});

  // An unchanged field is not sent, so it cannot undo a colleague's edit.
  async function saveBilling(values) {
    const changedFields = getChangedFields(defaultValues, values);
    if (Object.keys(changedFields).length > 0) {
      await orders.runAction(order, 'billing', changedFields);
      showToast(t('common.saved'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('finance.editBilling')}
      subtitle={joinParts([order.orderNo, order.counterparty.name])}
      submitLabel={t('common.save')}
      onSubmit={saveBilling}
      onClose={onClose}>
      <DateField
        name="dueOn"
        label={t('finance.dueDate')}
        hint={!defaultValues.dueOn && t(`finance.dueDateHint.${order.kind}`)}
        isRequired={Boolean(defaultValues.dueOn)}
      />
      <TextField
        name="invoiceNo"
        label={t('finance.invoiceNo')}
        maxLength={100}
        autoCapitalize="characters"
        autoCorrect={false}
        submitsForm
      />
    </FormSheet>
  );
}
