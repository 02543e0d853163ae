import {getFulfilmentChanges} from '../../rules/fulfilment.js';
import {assertReceivable} from '../../rules/receipts.js';
import {saveOrder} from '../orders/saveOrder.js';
import {attachBatches} from '../stock/attachBatches.js';
import {postStockDocument} from '../stock/postStockDocument.js';
import {prepareFulfilment} from './prepareFulfilment.js';

export async function receiveOrder(context) {
  const {order, entries, checks} = await prepareFulfilment(context, 'receive');
  assertReceivable(entries, context.today);

  const batchEntries = await attachBatches(context, entries);
  const moves = batchEntries.map(entry => ({...entry, delta: entry.qty}));
  await postStockDocument(context, {reason: 'receive', moves, order, checks});
  return saveOrder(
    context,
    order,
    getFulfilmentChanges(order, entries, context.today),
    'receive',
  );
}
