import fc from 'fast-check';

// A command is `{name, orderIndex, batchIndex, qty}`. The indexes wrap around,
// so every command names existing records; the server may still refuse it.

const REASON = 'Generated';

function getItem(items, index) {
  return items[index % items.length];
}

function postOrderAction(client, action, {order, batch, qty}) {
  const {id: orderLineId} = order.lines.find(
    line => line.productId === batch.productId,
  );
  const {id: batchId, batchNo, expiresOn} = batch;
  return client.post(`/orders/${order.id}/${action}`, {
    reason: REASON,
    lines: [{orderLineId, batchId, batchNo, expiresOn, qty}],
  });
}

function postBatchAction(client, action, {batch, qty}) {
  return client.post(`/batches/${batch.id}/${action}`, {qty, reason: REASON});
}

/** Counts up to 4 units more or fewer than are on hand. */
async function postCount(client, {batch, qty}) {
  const {qtyOnHand} = await client.read(`/batches/${batch.id}`);
  const countedQty = Math.max(0, qtyOnHand + qty - 5);
  return client.post('/stock-counts', {
    lines: [
      {batchId: batch.id, expectedQty: qtyOnHand, countedQty, reason: REASON},
    ],
  });
}

function postPayment(client, {order, qty}) {
  return client.post('/payments', {orderId: order.id, amountFen: qty * 7001});
}

const defineOrderCommand = (kind, action) => ({
  kind,
  sendRequest: (client, target) => postOrderAction(client, action, target),
});
const defineBatchCommand = action => ({
  sendRequest: (client, target) => postBatchAction(client, action, target),
});

const COMMANDS = {
  receive: defineOrderCommand('purchase', 'receive'),
  correctReceipt: defineOrderCommand('purchase', 'correct'),
  returnToSupplier: defineOrderCommand('purchase', 'return'),
  ship: defineOrderCommand('sales', 'ship'),
  returnFromCustomer: defineOrderCommand('sales', 'return'),
  closeSale: defineOrderCommand('sales', 'close'),
  dispose: defineBatchCommand('dispose'),
  releaseQuarantine: defineBatchCommand('release-quarantine'),
  count: {sendRequest: postCount},
  collect: {kind: 'sales', sendRequest: postPayment},
  paySupplier: {kind: 'purchase', sendRequest: postPayment},
};

export const COMMAND_NAMES = Object.keys(COMMANDS);

export const commandArbitrary = fc.record({
  name: fc.constantFrom(...COMMAND_NAMES),
  orderIndex: fc.nat(1),
  batchIndex: fc.nat(2),
  qty: fc.integer({min: 1, max: 9}),
});

export function sendCommand(
  {manager, orders, batches},
  {name, orderIndex, batchIndex, qty},
) {
  const {kind, sendRequest} = COMMANDS[name];
  return sendRequest(manager, {
    order:
      kind &&
      getItem(
        orders.filter(order => order.kind === kind),
        orderIndex,
      ),
    batch: getItem(batches, batchIndex),
    qty,
  });
}
