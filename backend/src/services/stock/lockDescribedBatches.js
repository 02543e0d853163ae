import {ApiError} from '../../errors/ApiError.js';
import {assertBatchEntry} from '../../rules/batchFields.js';
import {attachBatches} from './attachBatches.js';
import {lockBatches} from './stockLocks.js';

/** attachBatches names fields as `lines.<index>.<name>`. */
function renameErrorFields(error, getPathPrefix) {
  if (!error.details?.fields) {
    return error;
  }
  const fieldEntries = Object.entries(error.details.fields).map(
    ([path, code]) => {
      const [, index, name] = path.split('.');
      return [getPathPrefix(index) + name, code];
    },
  );
  return new ApiError(error.code, error.message, {
    ...error.details,
    fields: Object.fromEntries(fieldEntries),
  });
}

/**
 * Adds the locked `batch` to each of `entries`, which describe goods by their
 * labels, and creates those not on file. The caller has locked the products.
 * `getPathPrefix(index)` locates an entry in the request.
 */
export async function lockDescribedBatches(context, entries, getPathPrefix) {
  for (const [index, entry] of entries.entries()) {
    assertBatchEntry(entry, context.today, getPathPrefix(index));
  }
  const batchEntries = await attachBatches(context, entries).catch(error => {
    throw renameErrorFields(error, getPathPrefix);
  });
  const batchIds = batchEntries.map(entry => entry.batch.id);

  const batchById = await lockBatches(context, batchIds);
  return batchEntries.map(entry => ({
    ...entry,
    batch: batchById.get(entry.batch.id),
  }));
}
