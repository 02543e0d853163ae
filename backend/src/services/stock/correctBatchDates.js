import {assertBatchDates} from '../../rules/batchFields.js';
import {lockRequestedBatch} from './stockLocks.js';
import {getBatch, selectSiblingBatches} from './stockQueries.js';
import {updateBatches} from './updateBatches.js';

/** Also corrects the other serial numbers that were entered with the same dates. */
export async function correctBatchDates(context) {
  const {product, batch} = await lockRequestedBatch(context);
  const {
    producedOn = batch.producedOn,
    expiresOn = batch.expiresOn,
    reason,
  } = context.body;
  assertBatchDates({product, producedOn, expiresOn}, context.today);

  const siblings = await selectSiblingBatches(context, batch);
  const mistypedBatches = siblings.filter(
    sibling =>
      sibling.producedOn === batch.producedOn &&
      sibling.expiresOn === batch.expiresOn,
  );
  await updateBatches(context, mistypedBatches, {
    action: 'correct_dates',
    getChanges: () => ({producedOn, expiresOn}),
    details: {reason},
  });
  return getBatch(context);
}
