import {createApprovedOrder} from '../support/trading.js';

/** Buys and receives one batch of `product`, and returns `{order, batch}`. */
export async function buyBatch(
  client,
  product,
  {unitPriceFen = 3000, ...fields} = {},
) {
  const entry = {batchNo: 'L01', expiresOn: '2098-12-31', qty: 10, ...fields};
  const {id, lines} = await createApprovedOrder(client, {
    kind: 'purchase',
    product,
    qty: entry.qty,
    unitPriceFen,
  });
  const order = await client.create(`/orders/${id}/receive`, {
    lines: [{orderLineId: lines[0].id, ...entry}],
  });
  const {items} = await client.read(`/orders/${id}/returnable-batches`);
  return {order, batch: items[0].batch};
}

/** Posts `action` (ship, return or correct) for the first line of `order`. */
export function postBatchAction(
  client,
  action,
  {order, batch, qty, ...fields},
) {
  return client.post(`/orders/${order.id}/${action}`, {
    reason: 'Wrong size',
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty}],
    ...fields,
  });
}

export async function readDocument(client, order, reason) {
  const {items} = await client.read('/stock-documents', {
    orderId: order.id,
    reason,
  });
  return items[0];
}
