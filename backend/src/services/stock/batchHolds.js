import {assertHoldTransition} from '../../rules/batchActions.js';
import {getRecallChanges, getReleaseChanges} from '../../rules/batchHolds.js';
import {lockRequestedBatch} from './stockLocks.js';
import {
  getBatch,
  selectAffectedBatches,
  selectSiblingBatches,
} from './stockQueries.js';
import {updateBatches} from './updateBatches.js';

export async function holdBatch(context) {
  const {batch} = await lockRequestedBatch(context);
  assertHoldTransition(batch, 'hold');

  await updateBatches(context, [batch], {
    action: 'hold',
    getChanges: () => ({
      holdStatus: 'held',
      holdReason: context.body.reason,
      heldAt: context.now,
    }),
  });
  return getBatch(context);
}

/** A recall covers every serial number of the batch number. */
export async function recallBatch(context) {
  const {batch} = await lockRequestedBatch(context);
  assertHoldTransition(batch, 'recall');

  await updateBatches(context, await selectSiblingBatches(context, batch), {
    action: 'recall',
    getChanges: sibling =>
      getRecallChanges(sibling, context.body.reason, context.now),
  });
  return getBatch(context);
}

export async function releaseBatch(context) {
  const {batch} = await lockRequestedBatch(context);
  assertHoldTransition(batch, 'release');

  await updateBatches(context, await selectAffectedBatches(context, batch), {
    action: 'release',
    getChanges: getReleaseChanges,
    details: {reason: context.body.reason},
  });
  return getBatch(context);
}
