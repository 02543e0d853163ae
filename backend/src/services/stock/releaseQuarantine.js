import {assertAvailableQty} from '../../rules/saleableStock.js';
import {lockRequestedBatch} from './stockLocks.js';
import {getBatch} from './stockQueries.js';
import {updateBatches} from './updateBatches.js';

/** Never lifts a hold or a recall. */
export async function releaseQuarantine(context) {
  const {qty, reason} = context.body;
  const {batch} = await lockRequestedBatch(context);
  const {id: batchId, batchNo, quarantinedQty} = batch;
  assertAvailableQty([{batchId, batchNo, qty, availableQty: quarantinedQty}]);

  await updateBatches(context, [batch], {
    action: 'release_quarantine',
    getChanges: () => ({quarantinedQty: quarantinedQty - qty}),
    details: {reason},
  });
  return getBatch(context);
}
