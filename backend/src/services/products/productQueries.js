import {and, isNull, lt} from 'drizzle-orm';
import {products} from '../../models/products.js';
import {assertPermission, hasPermission} from '../../rules/permissions.js';
import {listRecords, matchFields, matchFlag} from '../common/lists.js';
import {getRecord} from '../common/records.js';

function formatProduct(product, reader) {
  if (hasPermission(reader, 'stock.read')) {
    return product;
  }
  return hasPermission(reader, 'saleableStock.read')
    ? {...product, qtyOnHand: null}
    : {...product, qtyOnHand: null, claimedQty: null, saleableByExpiry: null};
}

export function matchLowStock() {
  return and(
    lt(products.qtyOnHand, products.minStock),
    isNull(products.archivedAt),
  );
}

export function matchProductFilters({user, query}) {
  const {sku, specialty, deviceClass, certificateId, isLowStock} = query;
  if (isLowStock !== undefined) {
    assertPermission(user, 'stock.read');
  }
  return and(
    matchFields(products, {sku, specialty, deviceClass, certificateId}),
    matchFlag(isLowStock, matchLowStock()),
  );
}

export function listProducts(context) {
  return listRecords(context, products, {
    conditions: [matchProductFilters(context)],
    formatRows: rows => rows.map(row => formatProduct(row, context.user)),
  });
}

export async function getProduct(context) {
  return formatProduct(
    await getRecord(context, products, context.params.id),
    context.user,
  );
}
