import {products} from '../../models/products.js';
import {assertColdChain} from '../../rules/coldChain.js';
import {
  attachOrderLines,
  getFulfilmentChanges,
} from '../../rules/fulfilment.js';
import {assertReceivable} from '../../rules/receipts.js';
import {getRecords} from '../common/records.js';
import {saveOrder} from '../orders/saveOrder.js';
import {attachBatches} from '../stock/attachBatches.js';
import {postStockDocument} from '../stock/postStockDocument.js';
import {prepareFulfilment} from './prepareFulfilment.js';

/** Refused goods never enter stock, so their quantity stays open on the order. */
async function loadRefusals(context, order) {
  const refusals = attachOrderLines(order, context.body.refusals, 'refusals');
  if (refusals.length === 0) {
    return [];
  }
  const productById = await getRecords(
    context,
    products,
    refusals.map(refusal => refusal.orderLine.productId),
  );
  return refusals.map(refusal => ({
    ...refusal,
    product: productById.get(refusal.orderLine.productId),
  }));
}

export async function receiveOrder(context) {
  const {body, now, today} = context;
  const {order, entries, checks, counterparty} = await prepareFulfilment(
    context,
    'receive',
  );
  assertReceivable(entries, today);
  assertColdChain(
    entries.map(entry => entry.product),
    body.transport,
    now,
  );
  const refusals = await loadRefusals(context, order);

  const batchEntries = await attachBatches(context, entries);
  await postStockDocument(context, {
    reason: 'receive',
    moves: batchEntries.map(entry => ({
      ...entry,
      delta: entry.qty,
      qualityStatus: 'conforming',
    })),
    order,
    checks,
    counterparty,
    refusals,
    transport: body.transport,
  });
  const changes =
    entries.length > 0 ? getFulfilmentChanges(order, entries, today) : {};
  return saveOrder(context, order, changes, 'receive');
}
