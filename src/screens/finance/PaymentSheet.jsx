import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {FormSheet, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {AmountField} from './AmountField';
import {PaidProgress} from './PaidProgress';
import {getPaymentDefaults, PaymentFields} from './PaymentFields';

/** Records a payment on `order`. The sheet is open while it is mounted. */
export const PaymentSheet = observer(({order, onClose}) => {
  const {t} = useTranslation();
  const {payments, today} = useStores();
  const form = useForm({defaultValues: getPaymentDefaults(today)});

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
      title={t(`orders.${order.kind}.pay`)}
      subtitle={joinParts([order.orderNo, order.counterparty.name])}
      submitLabel={t(`orders.${order.kind}.pay`)}
      onSubmit={recordPayment}
      onClose={onClose}>
      <PaidProgress order={order} />
      <AmountField fullAmountFen={order.balanceFen} />
      <PaymentFields submitsForm />
    </FormSheet>
  );
});
