import {and, eq} from 'drizzle-orm';
import {insertRows} from '../../database/insertRows.js';
import {partnerProducts, partners} from '../../models/partners.js';
import {products} from '../../models/products.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {
  assertVersion,
  getRecord,
  getRecords,
  insertRecord,
  matchCompany,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {copyProfileToOrders} from '../orders/counterparties.js';
import {formatPartner} from './partnerQueries.js';

async function replaceProductLinks(context, partnerId, productIds) {
  const productById = await getRecords(context, products, productIds);
  await context.db
    .delete(partnerProducts)
    .where(
      and(
        matchCompany(context, partnerProducts),
        eq(partnerProducts.partnerId, partnerId),
      ),
    );
  const links = [...productById.keys()].map(productId => ({
    companyId: context.company.id,
    partnerId,
    productId,
  }));
  await insertRows(context.db, partnerProducts, links);
}

export async function createPartner(context) {
  const {body} = context;
  const partner = await insertRecord(context, partners, {
    ...body,
    searchKey: buildSearchKey(body.name),
  });
  if (body.productIds) {
    await replaceProductLinks(context, partner.id, body.productIds);
  }
  return formatPartner(context, partner);
}

export async function updatePartner(context) {
  const {version, archivedAt, ...changes} = context.body;
  const row = await getRecord(context, partners, context.params.id, {
    lock: true,
  });
  const partner = await formatPartner(context, row);
  assertVersion(partner, version);

  if (changes.productIds) {
    await replaceProductLinks(context, partner.id, changes.productIds);
  }
  const updatedRow = await updateRecord(context, partners, partner, {
    ...changes,
    archivedAt: resolveArchivedAt(context, partner, archivedAt),
    searchKey: buildSearchKey(changes.name ?? partner.name),
  });
  await copyProfileToOrders(context, row, updatedRow);
  if (archivedAt !== undefined) {
    await refreshCurrentCertificates(context, {ownerId: partner.id});
  }
  return formatPartner(context, updatedRow);
}
