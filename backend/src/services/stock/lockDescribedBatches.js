import {assertBatchEntries} from '../../rules/batchFields.js';
import {attachBatches} from './attachBatches.js';
import {lockBatches} from './stockLocks.js';

/**
 * Adds the locked `batch` to each of `entries`, which describe goods by their
 * labels, and creates those not on file. The caller has locked the products.
 * `getPathPrefix(index)` locates an entry in the request.
 */
export async function lockDescribedBatches(context, entries, getPathPrefix) {
  assertBatchEntries(entries, context.today, getPathPrefix);
  const batchEntries = await attachBatches(context, entries, getPathPrefix);
  const batchIds = batchEntries.map(entry => entry.batch.id);

  const batchById = await lockBatches(context, batchIds);
  return batchEntries.map(entry => ({
    ...entry,
    batch: batchById.get(entry.batch.id),
  }));
}
