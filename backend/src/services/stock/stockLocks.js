import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {assertVersion, getRecord, getRecords} from '../common/records.js';
import {formatBatch} from './stockQueries.js';

// Every command locks in this order: orders, products, batches. A product's
// lock also covers its derived stock values and the creation of its batches.

export function lockProducts(context, productIds) {
  return getRecords(context, products, productIds, {lock: true});
}

export function lockBatches(context, batchIds) {
  return getRecords(context, batches, batchIds, {lock: true});
}

/** Locks the batch in `params.id` and its product, and checks `body.version`. */
export async function lockRequestedBatch(context) {
  const {user, params, body} = context;
  const {productId} = await getRecord(context, batches, params.id);
  const product = await getRecord(context, products, productId, {lock: true});
  const batch = await getRecord(context, batches, params.id, {lock: true});
  assertVersion(formatBatch(batch, user), body.version);
  return {product, batch};
}
