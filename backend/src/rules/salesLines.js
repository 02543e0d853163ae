import {indexById} from './collections.js';

/** The units of `line` that are charged and not credited. */
function getSoldQty(order, line) {
  if (order.kind !== 'sales' || !order.approvedOn) {
    return 0;
  }
  const isTerminated = order.status === 'cancelled' || Boolean(order.closedAt);
  return (isTerminated ? line.fulfilledQty : line.qty) - line.returnedQty;
}

/** What the change from `previousOrder` to `order` adds to sales, by order line. */
export function getSalesChanges(previousOrder, order) {
  const previousLineById = indexById(previousOrder.lines);
  return order.lines
    .map(line => {
      const qty =
        getSoldQty(order, line) -
        getSoldQty(previousOrder, previousLineById.get(line.id));
      return {
        productId: line.productId,
        qty,
        amountFen: qty * line.unitPriceFen,
      };
    })
    .filter(change => change.qty !== 0);
}
