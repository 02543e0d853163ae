import {and, isNull, lt} from 'drizzle-orm';
import {products} from '../../models/products.js';
import {listRecords, matchFields, matchFlag} from '../common/lists.js';
import {getRecord} from '../common/records.js';

export function matchLowStock() {
  return and(
    lt(products.qtyOnHand, products.minStock),
    isNull(products.archivedAt),
  );
}

export function listProducts(context) {
  const {sku, specialty, deviceClass, certificateId, isLowStock} =
    context.query;
  return listRecords(context, products, {
    conditions: [
      matchFields(products, {sku, specialty, deviceClass, certificateId}),
      matchFlag(isLowStock, matchLowStock()),
    ],
  });
}

export function getProduct(context) {
  return getRecord(context, products, context.params.id);
}
