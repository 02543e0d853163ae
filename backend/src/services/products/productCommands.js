import {createFieldError} from '../../errors/ApiError.js';
import {products} from '../../models/products.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {loadCertificate} from '../certificates/certificateQueries.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {
  assertVersion,
  getRecord,
  insertRecord,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {resolveImageKeys} from '../media/resolveImageKeys.js';
import {assertReclassifiable} from './classificationLock.js';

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
