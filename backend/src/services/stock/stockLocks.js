import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {getRecords} from '../common/records.js';

// Every command locks in this order: orders, products, batches. A product's
// lock also covers its derived stock values and the creation of its batches.

export function lockProducts(context, productIds) {
  return getRecords(context, products, productIds, {lock: true});
}

export function lockBatches(context, batchIds) {
  return getRecords(context, batches, batchIds, {lock: true});
}
