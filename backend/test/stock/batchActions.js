import {
  createApprovedOrder,
  createLicensedCustomer,
} from '../support/trading.js';

export function postBatchAction(client, batch, action, fields) {
  return client.post(`/batches/${batch.id}/${action}`, {
    reason: 'Seal defect',
    ...fields,
  });
}

/** Receives one unit for each of `serialNumbers`, and returns their batches in that order. */
export async function receiveSerials(client, product, batchNo, serialNumbers) {
  const order = await createApprovedOrder(client, {
    kind: 'purchase',
    product,
    qty: serialNumbers.length,
  });
  await client.create(`/orders/${order.id}/receive`, {
    lines: serialNumbers.map(serialNo => ({
      orderLineId: order.lines[0].id,
      batchNo,
      serialNo,
      expiresOn: '2098-12-31',
      qty: 1,
    })),
  });
  const {items} = await client.read('/batches', {productId: product.id});
  return serialNumbers.map(serialNo =>
    items.find(batch => batch.serialNo === serialNo),
  );
}

/** Adds `qty` quarantined units to the batch that `goods` describes. */
export async function returnWithoutOrder(client, goods, qty) {
  const {productId, batchNo, serialNo, expiresOn} = goods;
  const customer = await createLicensedCustomer(client, {
    name: 'Lakeside Clinic',
  });
  return client.create('/customer-returns', {
    customerId: customer.id,
    productId,
    batchNo,
    serialNo,
    expiresOn,
    qty,
    reason: 'Not needed',
  });
}
