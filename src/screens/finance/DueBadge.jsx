import {observer} from 'mobx-react-lite';
import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBalanceType, getOverdueFen} from '../../utils/balances';
import {countDays, isExpired} from '../../utils/dates';

export const DueBadge = observer(({order}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {today} = useStores();
  const balanceType = getBalanceType(order);

  if (balanceType === 'refund') {
    return <Badge tone="warning" label={t('finance.refundDue')} />;
  }
  if (balanceType === 'deposit') {
    return <Badge tone="warning" label={t('finance.awaitingApproval')} />;
  }
  if (getOverdueFen(order, today) > 0) {
    const count = countDays(order.dueOn, today);
    return <Badge tone="danger" label={t('finance.overdueDays', {count})} />;
  }
  // Past dueOn with nothing overdue, the balance is for goods that have not moved.
  if (!order.dueOn || isExpired(order.dueOn, today)) {
    return <Badge label={t(`finance.awaitingGoods.${order.kind}`)} />;
  }
  return (
    <Badge
      tone="info"
      label={t('finance.dueOn', {date: formatShortDate(order.dueOn)})}
    />
  );
});
