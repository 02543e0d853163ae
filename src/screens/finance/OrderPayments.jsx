import {observer} from 'mobx-react-lite';
import {
  AppText,
  Badge,
  Card,
  QueryContent,
  Row,
  RowGroup,
  Section,
  StatRow,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getOverdueFen} from '../../utils/balances';
import {sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';
import {PaymentRow} from './PaymentRow';

const DueDate = observer(({order}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {today} = useStores();
  const overdueFen = getOverdueFen(order, today);

  return (
    <Row wraps>
      <AppText variant="caption" color="secondary">
        {order.dueOn
          ? t('finance.dueOn', {date: formatDate(order.dueOn)})
          : t(`finance.dueDateHint.${order.kind}`)}
      </AppText>
      {overdueFen > 0 && (
        <Badge
          tone="danger"
          icon="clock-alert-outline"
          label={t('finance.overdueAmount', {amount: formatMoney(overdueFen)})}
        />
      )}
    </Row>
  );
});

const PaymentList = observer(({order}) => {
  const {payments} = useStores();
  const result = useServerQuery(payments.getOrderPaymentsQuery(order.id));
  const orderPayments = payments.getOrderPayments(order.id);
  const isComplete =
    sumBy(orderPayments, payment => payment.amountFen) === order.paidFen;
  const reversedIds = new Set(
    orderPayments.map(payment => payment.reversedPaymentId),
  );

  const rows = (
    <RowGroup>
      {orderPayments.map(payment => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          isReversed={reversedIds.has(payment.id)}
        />
      ))}
    </RowGroup>
  );

  return isComplete ? (
    rows
  ) : (
    <QueryContent result={result} skeletonRowCount={1}>
      {() => rows}
    </QueryContent>
  );
});

/** What has been paid on `order` and what is left. */
export const OrderPayments = observer(({order, onEditBilling}) => {
  const {t} = useTranslation();
  const {hasPermission} = useStores();
  if (order.status === 'draft' || !hasPermission('payments.read')) {
    return null;
  }

  const isRefundDue = order.balanceFen < 0;
  return (
    <Section
      title={t(`finance.payments.${order.kind}`)}
      action={
        order.allowedActions.includes('editBilling') && {
          label: t('finance.editBilling'),
          onPress: onEditBilling,
        }
      }>
      <Card>
        <StatRow
          stats={[
            {label: t('finance.paid'), value: formatMoney(order.paidFen)},
            order.creditNoteTotalFen > 0 && {
              label: t('finance.credited'),
              value: formatMoney(order.creditNoteTotalFen),
            },
            {
              label: isRefundDue
                ? t('finance.refundDue')
                : t('finance.balance'),
              value: formatMoney(Math.abs(order.balanceFen)),
              color: isRefundDue ? 'warning' : 'text',
            },
          ]}
        />
        {order.balanceFen > 0 && <DueDate order={order} />}
        {order.invoiceNo ? (
          <AppText selectable variant="caption" color="secondary">
            {t('finance.invoice', {invoiceNo: order.invoiceNo})}
          </AppText>
        ) : null}
      </Card>
      <PaymentList order={order} />
    </Section>
  );
});
