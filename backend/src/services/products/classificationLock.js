import {and, eq, exists, isNotNull} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {hasPermission} from '../../rules/permissions.js';
import {matchCompany, matchIds, matchRecord} from '../common/records.js';

export const CLASSIFICATION_FIELDS = [
  'deviceClass',
  'catalogCode',
  'certificateId',
];

/** The Set of `productIds` that the user may not reclassify: those on an approved order. */
export async function selectLockedProductIds(context, productIds) {
  const {db, user} = context;
  if (hasPermission(user, 'products.reclassify')) {
    return new Set();
  }
  const approvedLines = db
    .select({id: orderLines.id})
    .from(orderLines)
    .innerJoin(orders, matchRecord(context, orders, orderLines.orderId))
    .where(
      and(
        matchCompany(context, orderLines),
        eq(orderLines.productId, products.id),
        isNotNull(orders.approvedAt),
      ),
    );
  const rows = await db
    .select({id: products.id})
    .from(products)
    .where(
      and(
        matchCompany(context, products),
        matchIds(products.id, productIds),
        exists(approvedLines),
      ),
    );
  return new Set(rows.map(row => row.id));
}

export async function assertReclassifiable(context, product, changes) {
  const changedFields = CLASSIFICATION_FIELDS.filter(
    name => changes[name] !== undefined && changes[name] !== product[name],
  );
  if (changedFields.length === 0) {
    return;
  }
  const lockedIds = await selectLockedProductIds(context, [product.id]);
  if (lockedIds.has(product.id)) {
    throw new ApiError(
      'classification_locked',
      `only a manager changes ${changedFields.join(', ')} of sku ${product.sku}, which is on an approved order`,
      {
        fields: Object.fromEntries(
          changedFields.map(name => [name, 'classification_locked']),
        ),
      },
    );
  }
}
