import {assertAvailableQty} from '../../rules/saleableStock.js';
import {postStockDocument} from './postStockDocument.js';
import {lockRequestedBatch} from './stockLocks.js';
import {getBatch} from './stockQueries.js';
import {auditBatchMove} from './updateBatches.js';

/**
 * Takes `body.qty` out of the requested batch, quarantined units first.
 * `documentFields` go to postStockDocument.
 */
export async function removeBatchStock(context, action, documentFields) {
  const {qty, reason} = context.body;
  const {product, batch} = await lockRequestedBatch(context);
  const {id: batchId, batchNo, qtyOnHand, quarantinedQty} = batch;
  assertAvailableQty([{batchId, batchNo, qty, availableQty: qtyOnHand}]);

  const move = {
    product,
    batch,
    delta: -qty,
    quarantineDelta: -Math.min(qty, quarantinedQty),
    note: reason,
  };
  await postStockDocument(context, {...documentFields, moves: [move]});
  auditBatchMove(context, action, move);
  return getBatch(context);
}

export function disposeOfBatch(context) {
  return removeBatchStock(context, 'dispose', {reason: 'dispose'});
}
