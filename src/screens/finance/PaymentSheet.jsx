import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Badge,
  DateField,
  FieldRow,
  FormSheet,
  MoneyField,
  SegmentedField,
  showToast,
  TextField,
  Touchable,
} from '../../components';
import {PAYMENT_METHODS} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {sizes, spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {PaidProgress} from './PaidProgress';

/** Records a payment on `order`. The sheet is open while it is mounted. */
export const PaymentSheet = observer(({order, onClose}) => {
  const {t} = useTranslation();
  const {payments, today} = useStores();
  const form = useForm({
    defaultValues: {
      amountFen: null,
      method: 'bank',
      paidOn: today,
      reference: '',
    },
  });
  const fillLabel = t('finance.useBalance', {
    amount: formatMoney(order.balanceFen),
  });

  function fillBalance() {
    form.setValue('amountFen', order.balanceFen, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  // Only the server compares the amount with the balance: after a lost
  // response, the cached balance may already include the payment being retried.
  async function recordPayment(values) {
    await payments.recordPayment(order, values);
    showToast(
      t('finance.paymentRecorded', {amount: formatMoney(values.amountFen)}),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('finance.recordPayment')}
      subtitle={joinParts([order.orderNo, order.counterparty.name])}
      submitLabel={t('finance.recordPayment')}
      onSubmit={recordPayment}
      onClose={onClose}>
      <PaidProgress order={order} />
      <MoneyField
        name="amountFen"
        label={t('finance.amount')}
        min={1}
        isRequired
        trailing={
          order.balanceFen > 0 && (
            <Touchable
              aria-label={fillLabel}
              onPress={fillBalance}
              style={styles.fillButton}>
              <Badge tone="info" label={fillLabel} />
            </Touchable>
          )
        }
      />
      <SegmentedField
        name="method"
        label={t('finance.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`finance.methods.${value}`),
        }))}
      />
      <FieldRow>
        <DateField name="paidOn" label={t('finance.date')} isRequired />
        <TextField
          name="reference"
          label={t('finance.reference')}
          maxLength={100}
          autoCapitalize="characters"
          autoCorrect={false}
          submitsForm
        />
      </FieldRow>
    </FormSheet>
  );
});

const styles = StyleSheet.create({
  fillButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
});
