import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';
import {AppText, Card, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';
import {allocateAmount, getAllocatedFen} from '../../utils/transfers';
import {FormScreen} from '../common/FormScreen';
import {CounterpartyField} from '../orders/CounterpartyField';
import {OfflineBanner} from '../sync/OfflineBanner';
import {AmountField} from './AmountField';
import {getPaymentDefaults, PaymentFields} from './PaymentFields';
import {TransferAllocations} from './TransferAllocations';

function AllocationNote({allocations, unallocatedFen}) {
  const {t} = useTranslation();
  const count = allocations.filter(({amountFen}) => amountFen > 0).length;
  const amount = formatMoney(Math.abs(unallocatedFen));

  if (unallocatedFen !== 0) {
    return (
      <AppText role="alert" variant="caption" color="danger" align="center">
        {unallocatedFen > 0
          ? t('finance.transfer.unallocated', {amount})
          : t('finance.transfer.overallocated', {amount})}
      </AppText>
    );
  }
  return (
    count > 0 && (
      <AppText variant="caption" color="secondary" align="center">
        {t('finance.transfer.allocated', {
          count,
          amount: formatMoney(getAllocatedFen(allocations)),
        })}
      </AppText>
    )
  );
}

export const TransferFormScreen = observer(({route: {params = {}}}) => {
  const {t} = useTranslation();
  const {finance, payments, today} = useStores();
  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const form = useForm({
    defaultValues: {
      ...getPaymentDefaults(today),
      counterpartyId: params.counterpartyId ?? null,
      allocations: allocateAmount(
        null,
        finance.getTransferOrders(params.counterpartyId),
      ),
    },
  });
  const [counterpartyId, amountFen, allocations] = useWatch({
    control: form.control,
    name: ['counterpartyId', 'amountFen', 'allocations'],
  });
  const owedOrders = finance.getTransferOrders(counterpartyId);
  const unallocatedFen =
    counterpartyId && Number.isInteger(amountFen)
      ? amountFen - getAllocatedFen(allocations)
      : 0;

  async function recordTransfer(values) {
    await payments.recordTransfer(values);
    showToast(
      t('finance.paymentRecorded', {amount: formatMoney(values.amountFen)}),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(`finance.transfer.record.${kind}`)}
      submitLabel={t(`finance.transfer.record.${kind}`)}
      isSubmitDisabled={unallocatedFen !== 0}
      footerNote={
        <AllocationNote
          allocations={allocations}
          unallocatedFen={unallocatedFen}
        />
      }
      onSubmit={recordTransfer}>
      <OfflineBanner />
      <Card gap="lg">
        <CounterpartyField kind={kind} />
        <AmountField
          fullAmountFen={sumBy(owedOrders, order => order.balanceFen)}
        />
        <PaymentFields />
      </Card>
      <TransferAllocations kind={kind} owedOrders={owedOrders} />
    </FormScreen>
  );
});
