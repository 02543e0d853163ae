import {and, eq, isNotNull} from 'drizzle-orm';
import {ApiError, createFieldError} from '../../errors/ApiError.js';
import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {hasPermission} from '../../rules/permissions.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {loadCertificate} from '../certificates/certificateQueries.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {
  assertVersion,
  getRecord,
  insertRecord,
  matchCompany,
  matchRecord,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {resolveImageKeys} from '../media/mediaQueries.js';

const CLASSIFICATION_FIELDS = ['deviceClass', 'catalogCode', 'certificateId'];

export function buildProductSearchKey({name, sku, spec, manufacturer, udiDi}) {
  return buildSearchKey(name, [sku, spec, manufacturer, udiDi]);
}

async function assertRegistration(context, certificateId) {
  const {type} = await loadCertificate(context, certificateId);
  if (type !== 'registration') {
    throw createFieldError(
      'certificateId',
      'invalid',
      `certificateId ${certificateId} has type ${type}, expected registration`,
    );
  }
}

async function isOnApprovedOrder(context, productId) {
  const rows = await context.db
    .select({id: orderLines.id})
    .from(orderLines)
    .innerJoin(orders, matchRecord(context, orders, orderLines.orderId))
    .where(
      and(
        matchCompany(context, orderLines),
        eq(orderLines.productId, productId),
        isNotNull(orders.approvedAt),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

async function assertReclassifiable(context, product, changes) {
  const changedFields = CLASSIFICATION_FIELDS.filter(
    name => changes[name] !== undefined && changes[name] !== product[name],
  );
  if (
    changedFields.length === 0 ||
    hasPermission(context.user, 'products.reclassify')
  ) {
    return;
  }
  if (await isOnApprovedOrder(context, product.id)) {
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

export async function createProduct(context) {
  const {body} = context;
  if (body.certificateId) {
    await assertRegistration(context, body.certificateId);
  }
  const product = await insertRecord(context, products, {
    ...body,
    imageKeys: await resolveImageKeys(context, body.imageKeys),
    searchKey: buildProductSearchKey(body),
  });
  if (body.certificateId) {
    await refreshCurrentCertificates(context, {
      certificateIds: [body.certificateId],
    });
  }
  return product;
}

export async function updateProduct(context) {
  const {version, archivedAt, ...changes} = context.body;
  const product = await getRecord(context, products, context.params.id, {
    lock: true,
  });
  assertVersion(product, version);
  await assertReclassifiable(context, product, changes);
  if (changes.certificateId) {
    await assertRegistration(context, changes.certificateId);
  }

  const updatedProduct = await updateRecord(context, products, product, {
    ...changes,
    imageKeys: await resolveImageKeys(context, changes.imageKeys),
    archivedAt: resolveArchivedAt(context, product, archivedAt),
    searchKey: buildProductSearchKey({...product, ...changes}),
  });
  if (archivedAt !== undefined || changes.certificateId !== undefined) {
    await refreshCurrentCertificates(context, {
      ownerId: product.id,
      certificateIds: [product.certificateId, changes.certificateId].filter(
        Boolean,
      ),
    });
  }
  return updatedProduct;
}
