import {or, sql} from 'drizzle-orm';
import {waitForAll} from '../../database/waitForAll.js';
import {ApiError} from '../../errors/ApiError.js';
import {certificates} from '../../models/certificates.js';
import {products} from '../../models/products.js';
import {checkCompliance} from '../../rules/compliance.js';
import {getOrderWritePermission} from '../../rules/orderActions.js';
import {assertPermission} from '../../rules/permissions.js';
import {
  COMPANY_ID,
  getRecords,
  matchKeys,
  prepareLookup,
} from '../common/records.js';
import {loadCounterparty} from '../orders/counterparties.js';
import {loadOrder} from '../orders/orderQueries.js';

const isInLinkedChain = sql`chain_id = any(array(
  select chain_id from ${certificates}
  where company_id = ${COMPANY_ID} and id = any(array(
    select certificate_id from ${products}
    where company_id = ${COMPANY_ID} and ${matchKeys(products.id, 'productIds')}
  ))
))`;

const selectCertificates = prepareLookup(
  certificates,
  or(matchKeys(certificates.ownerId, 'ownerIds'), isInLinkedChain),
  sql`order by id`,
);

/**
 * Loads the parties, products and certificates of a trade in `lines`. Commands
 * that move stock pass `lockProducts`.
 */
export async function loadTrade(
  context,
  {kind, counterpartyId, lines},
  {lockProducts, lockCounterparty} = {},
) {
  const {company, today} = context;
  const productIds = lines.map(line => line.productId);
  const ownerIds = [company.id, counterpartyId, ...productIds];
  const [productById, counterparty, tradeCertificates] = await waitForAll([
    getRecords(context, products, productIds, {lock: lockProducts}),
    loadCounterparty(context, kind, counterpartyId, {lock: lockCounterparty}),
    selectCertificates(context, {ownerIds, productIds}),
  ]);
  return {
    kind,
    company,
    counterparty,
    products: [...productById.values()],
    certificates: tradeCertificates,
    today,
  };
}

function describeProblem({
  requirement,
  status,
  certificateType,
  certificateNumber,
  ownerType,
  ownerName,
}) {
  const certificateName = [certificateType, certificateNumber]
    .filter(Boolean)
    .join(' ');
  const subject =
    requirement === 'classification' ? 'deviceClass' : certificateName;
  return `${subject} of ${ownerType} ${ownerName}: ${status}`;
}

/** Returns the checks, or throws `certificate_invalid` with every blocking one. */
export function assertCompliance(trade, {requiresVerification}) {
  const checks = checkCompliance({...trade, requiresVerification});
  const problems = checks.filter(check => check.isBlocking);
  if (problems.length > 0) {
    throw new ApiError(
      'certificate_invalid',
      problems.map(describeProblem).join('; '),
      {problems},
    );
  }
  return checks;
}

/** The checklist for the order's next step. */
export async function getOrderCompliance(context) {
  const order = await loadOrder(context, context.params.id);
  const trade = await loadTrade(context, order);
  return {
    checks: checkCompliance({
      ...trade,
      requiresVerification: order.status !== 'draft',
    }),
  };
}

/** The checklist for submitting an order that may not be saved yet. */
export async function getDraftCompliance(context) {
  const {kind, counterpartyId, productIds = []} = context.query;
  assertPermission(context.user, getOrderWritePermission({kind}));
  const lines = productIds.map(productId => ({productId}));
  const trade = await loadTrade(context, {kind, counterpartyId, lines});
  return {checks: checkCompliance({...trade, requiresVerification: false})};
}
