import {groupBy, sortBy, sumBy} from './collections';
import {countDays, isExpired} from './dates';

const OVERDUE_BUCKETS = [
  {name: 'days1To30', maxDayCount: 30},
  {name: 'days31To60', maxDayCount: 60},
  {name: 'days61To90', maxDayCount: 90},
  {name: 'daysOver90', maxDayCount: Infinity},
];

export const AGEING_BUCKETS = [
  'notDue',
  ...OVERDUE_BUCKETS.map(bucket => bucket.name),
];
const VIEWS = ['owed', 'overdue', 'deposit', 'refund', ...AGEING_BUCKETS];

export function parseView(routeParam) {
  return VIEWS.includes(routeParam) ? routeParam : 'owed';
}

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

export function getOverdueFen(order, today) {
  return isExpired(order.dueOn, today) ? order.dueFen : 0;
}

/** `pay` or `refund`; null if the user can do neither. */
export function getSettlementAction(order) {
  const action = order.balanceFen > 0 ? 'pay' : 'refund';
  return order.allowedActions.includes(action) ? action : null;
}

function getOverdueBucket(dueOn, today) {
  const dayCount = countDays(dueOn, today);
  return OVERDUE_BUCKETS.find(bucket => dayCount <= bucket.maxDayCount).name;
}

/** What `order` adds to the total of `view`; 0 if it is not listed there. */
export function getViewAmountFen(order, view, today) {
  const balanceType = getBalanceType(order);
  const owedFen = balanceType === 'owed' ? order.balanceFen : 0;
  const overdueFen = owedFen > 0 ? getOverdueFen(order, today) : 0;
  switch (view) {
    case 'deposit':
      return balanceType === 'deposit' ? order.paidFen : 0;
    case 'refund':
      return balanceType === 'refund' ? -order.balanceFen : 0;
    case 'owed':
      return owedFen;
    case 'overdue':
      return overdueFen;
    case 'notDue':
      return owedFen - overdueFen;
    default:
      return overdueFen > 0 && getOverdueBucket(order.dueOn, today) === view
        ? overdueFen
        : 0;
  }
}

/** Splits what is owed on `orders` into `{name, amountFen}` by days overdue. */
export function getAgeingBuckets(orders, today) {
  return AGEING_BUCKETS.map(name => ({
    name,
    amountFen: sumBy(orders, order => getViewAmountFen(order, name, today)),
  }));
}

/** `{id, name, orders, amountFen}` for each counterparty, largest amount first. */
export function groupByCounterparty(orders, view, today) {
  const balances = [...groupBy(orders, order => order.counterpartyId)].map(
    ([id, counterpartyOrders]) => ({
      id,
      name: counterpartyOrders[0].counterparty.name,
      orders: counterpartyOrders,
      amountFen: sumBy(counterpartyOrders, order =>
        getViewAmountFen(order, view, today),
      ),
    }),
  );
  return sortBy(balances, balance => balance.amountFen, 'descending');
}
