import {sumBy} from './collections';
import {countDays, isExpired} from './dates';

const OVERDUE_BUCKETS = [
  {name: 'days1To30', minDayCount: 1, maxDayCount: 30},
  {name: 'days31To60', minDayCount: 31, maxDayCount: 60},
  {name: 'days61To90', minDayCount: 61, maxDayCount: 90},
  {name: 'daysOver90', minDayCount: 91, maxDayCount: Infinity},
];

/** `owed`, `deposit` or `refund`; null for an order with nothing to settle. */
export function getBalanceType(order) {
  if (order.balanceFen < 0) {
    return 'refund';
  }
  if (order.status === 'submitted' && order.paidFen > 0) {
    return 'deposit';
  }
  const isCharged = ['approved', 'fulfilled'].includes(order.status);
  return isCharged && order.balanceFen > 0 ? 'owed' : null;
}

/** The positive amount that the order's balance type refers to. */
export function getUnsettledFen(order) {
  return getBalanceType(order) === 'deposit'
    ? order.paidFen
    : Math.abs(order.balanceFen);
}

export function getOverdueFen(order, today) {
  return isExpired(order.dueOn, today) ? order.dueFen : 0;
}

export function canRecordPayment(order) {
  return order.allowedActions.includes('pay') && order.balanceFen > 0;
}

/** Splits the balances of `orders` into `{name, amountFen}` by days overdue. */
export function getAgeingBuckets(orders, today) {
  const overdueEntries = orders
    .filter(order => getOverdueFen(order, today) > 0)
    .map(({dueFen, dueOn}) => ({dueFen, dayCount: countDays(dueOn, today)}));
  const notDueFen = sumBy(
    orders,
    order => order.balanceFen - getOverdueFen(order, today),
  );
  return [
    {name: 'notDue', amountFen: notDueFen},
    ...OVERDUE_BUCKETS.map(({name, minDayCount, maxDayCount}) => ({
      name,
      amountFen: sumBy(overdueEntries, ({dueFen, dayCount}) =>
        dayCount >= minDayCount && dayCount <= maxDayCount ? dueFen : 0,
      ),
    })),
  ];
}
