import {and, eq, inArray} from 'drizzle-orm';
import {partnerProducts, partners} from '../../models/partners.js';
import {groupBy} from '../../rules/collections.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {formatCounterparty} from '../orders/counterparties.js';

async function formatPartners(context, rows) {
  const partnerIds = rows.map(row => row.id);
  const links = await context.db
    .select()
    .from(partnerProducts)
    .where(
      and(
        matchCompany(context, partnerProducts),
        inArray(partnerProducts.partnerId, partnerIds),
      ),
    )
    .orderBy(partnerProducts.productId);
  const linksByPartnerId = groupBy(links, link => link.partnerId);
  return rows.map(row => ({
    ...formatCounterparty(row, context.user),
    productIds: (linksByPartnerId.get(row.id) ?? []).map(
      link => link.productId,
    ),
  }));
}

export async function formatPartner(context, row) {
  const [partner] = await formatPartners(context, [row]);
  return partner;
}

function matchPartnersOfProduct(context, productId) {
  const partnerIds = context.db
    .select({id: partnerProducts.partnerId})
    .from(partnerProducts)
    .where(
      and(
        matchCompany(context, partnerProducts),
        eq(partnerProducts.productId, productId),
      ),
    );
  return inArray(partners.id, partnerIds);
}

export function matchPartnerFilters(context) {
  const {kind, category, region, productId} = context.query;
  return and(
    matchFields(partners, {kind, category, region}),
    productId && matchPartnersOfProduct(context, productId),
  );
}

export function listPartners(context) {
  return listRecords(context, partners, {
    conditions: [matchPartnerFilters(context)],
    formatRows: rows => formatPartners(context, rows),
  });
}

export async function getPartner(context) {
  return formatPartner(
    context,
    await getRecord(context, partners, context.params.id),
  );
}
