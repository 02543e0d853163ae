import {createFieldError} from '../../errors/ApiError.js';
import {getFulfilmentChanges} from '../../rules/fulfilment.js';
import {assertShippable} from '../../rules/saleableStock.js';
import {saveOrder} from '../orders/saveOrder.js';
import {postStockDocument} from '../stock/postStockDocument.js';
import {lockBatches} from '../stock/stockLocks.js';
import {prepareFulfilment} from './prepareFulfilment.js';

async function attachLockedBatches(context, entries) {
  const batchById = await lockBatches(
    context,
    entries.map(entry => entry.batchId),
  );
  return entries.map((entry, index) => {
    const batch = batchById.get(entry.batchId);
    if (batch.productId !== entry.productId) {
      throw createFieldError(
        `lines.${index}.batchId`,
        'invalid',
        `batch ${batch.batchNo} is not a batch of sku ${entry.product.sku}`,
      );
    }
    return {...entry, batch};
  });
}

function completeDelivery({counterparty}, delivery = {}) {
  return {
    carrier: delivery.carrier ?? '',
    transportConditions: delivery.transportConditions ?? '',
    contactName: delivery.contactName ?? '',
    contactPhone: delivery.contactPhone || counterparty.phone,
    address: delivery.address || counterparty.address,
  };
}

export async function shipOrder(context) {
  const {order, entries, checks} = await prepareFulfilment(context, 'ship');
  const batchEntries = await attachLockedBatches(context, entries);
  assertShippable(batchEntries, context.today);

  const changes = getFulfilmentChanges(order, entries, context.today);
  const shippedOrder = await saveOrder(context, order, changes, 'ship');
  // Last, because its number's counter stays locked until the commit.
  await postStockDocument(context, {
    reason: 'ship',
    moves: batchEntries.map(entry => ({...entry, delta: -entry.qty})),
    order,
    checks,
    delivery: completeDelivery(order, context.body.delivery),
  });
  return shippedOrder;
}
