import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {AppText, FormSheet, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {AmountField} from './AmountField';
import {getPaymentDefaults, PaymentFields} from './PaymentFields';

export const RefundSheet = observer(({order, onClose}) => {
  const {t} = useTranslation();
  const {payments, today} = useStores();
  const form = useForm({defaultValues: getPaymentDefaults(today)});

  async function recordRefund(values) {
    await payments.recordRefund(order, values);
    showToast(
      t('finance.refund.recorded', {amount: formatMoney(values.amountFen)}),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('finance.refund.record')}
      subtitle={joinParts([order.orderNo, order.counterparty.name])}
      submitLabel={t('finance.refund.record')}
      onSubmit={recordRefund}
      onClose={onClose}>
      <AppText color="secondary">
        {t(`finance.refund.message.${order.kind}`)}
      </AppText>
      <AmountField fullAmountFen={-order.balanceFen} />
      <PaymentFields submitsForm />
    </FormSheet>
  );
});
