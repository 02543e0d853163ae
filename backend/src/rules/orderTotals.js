import {sumBy} from './collections.js';
import {isAwaitingGoods} from './orderActions.js';

export function getTotalFen(lines) {
  return sumBy(lines, line => line.qty * line.unitPriceFen);
}

/** The value of the goods that moved, less those returned or corrected. */
export function getFulfilledFen(lines) {
  return sumBy(
    lines,
    line => (line.fulfilledQty - line.returnedQty) * line.unitPriceFen,
  );
}

export function getOpenQty(line) {
  return line.qty - line.fulfilledQty;
}

/** The stock that `line` of `order` is still going to take. */
export function getClaimedQty(order, line) {
  return order.kind === 'sales' && isAwaitingGoods(order)
    ? getOpenQty(line)
    : 0;
}

/**
 * What the order adds to its counterparty's balance. An order is charged when
 * it is approved; until then only its deposits count.
 */
export function getAccountBalanceFen(order) {
  return order.approvedAt ? order.balanceFen : -order.paidFen;
}
