import {normalizeSearchText} from './search';

/** `entry` is a counterparty or an order in a batch's trace. */
export function getUnreturnedQty(entry) {
  return entry.qty - entry.returnedQty;
}

function listUnreturnedOrders(counterparties, kind) {
  return counterparties.flatMap(({name, type, orders}) =>
    orders
      .filter(order => getUnreturnedQty(order) > 0)
      .map(order => ({
        ...order,
        id: order.orderId,
        kind,
        name,
        type,
        searchKey: normalizeSearchText(`${name} ${order.orderNo}`),
      })),
  );
}

/** The orders on which units of `batch` can still come back, or go back to the supplier. */
export function listReturnableOrders(batch, {sources, recipients}) {
  return [
    ...listUnreturnedOrders(recipients, 'sales'),
    ...listUnreturnedOrders(batch.qtyOnHand > 0 ? sources : [], 'purchase'),
  ];
}
