import {certificates} from '../../models/certificates.js';
import {getUniqueValues} from '../../rules/collections.js';
import {getRecords} from '../common/records.js';

// Only a return or a refusal gets this far with an expired certificate.
const RECORDED_STATUSES = ['valid', 'expired'];

function filterChecks(checks, ownerId, requirement) {
  return checks.filter(
    check => check.ownerId === ownerId && check.requirement === requirement,
  );
}

/** The registration that each product was checked against, or else the one it is linked to. */
async function loadRegistrationNumbers(context, products, checks) {
  const numberByProductId = new Map(
    checks
      .filter(check => check.requirement === 'registration')
      .map(check => [check.ownerId, check.certificateNumber]),
  );
  const uncheckedProducts = products.filter(
    product => product.certificateId && !numberByProductId.has(product.id),
  );
  if (uncheckedProducts.length > 0) {
    const certificateById = await getRecords(
      context,
      certificates,
      getUniqueValues(uncheckedProducts.map(product => product.certificateId)),
    );
    for (const {id, certificateId} of uncheckedProducts) {
      numberByProductId.set(id, certificateById.get(certificateId).number);
    }
  }
  return numberByProductId;
}

function buildPartySnapshot(party, partyId, checks) {
  const {name, address, phone, contactName = '', licenceNo = ''} = party;
  const [licenceCheck] = filterChecks(checks, partyId, 'licence');
  return {
    name,
    address,
    phone,
    contactName,
    licenceNo: licenceCheck?.certificateNumber ?? licenceNo,
    permitNumbers: filterChecks(checks, partyId, 'permit').map(
      check => check.certificateNumber,
    ),
  };
}

function buildProductSnapshot(product, checks, registrationNo = '') {
  const productionPermitCheck = checks.find(
    check =>
      check.ownerType === 'partner' &&
      check.certificateType === 'production_permit' &&
      check.productIds.includes(product.id),
  );
  return {
    productId: product.id,
    sku: product.sku,
    name: product.name,
    spec: product.spec,
    unit: product.unit,
    manufacturer: product.manufacturer,
    registrant: product.registrant,
    registrationNo,
    productionPermitNo: productionPermitCheck?.certificateNumber ?? '',
    udiDi: product.udiDi,
    storageConditions: product.storageConditions,
  };
}

function buildMoveSnapshot({
  batch,
  delta,
  orderLine,
  note = '',
  qualityStatus = null,
  sourceDocumentNos = [],
}) {
  return {
    batchId: batch.id,
    batchNo: batch.batchNo,
    serialNo: batch.serialNo,
    producedOn: batch.producedOn,
    expiresOn: batch.expiresOn,
    delta,
    unitPriceFen: orderLine?.unitPriceFen ?? null,
    note,
    qualityStatus,
    sourceDocumentNos,
  };
}

/** What a stock document shows, copied so that later edits cannot change it. */
export async function buildDocumentSnapshot(
  context,
  {
    moves,
    order,
    counterparty = order?.counterparty,
    checks: allChecks = [],
    refusals = [],
    transport = null,
    delivery = null,
  },
) {
  const {company, user} = context;
  const checks = allChecks.filter(check =>
    RECORDED_STATUSES.includes(check.status),
  );
  const registrationNoByProductId = await loadRegistrationNumbers(
    context,
    [...moves, ...refusals].map(entry => entry.product),
    checks,
  );
  const describeProduct = ({product, registrationNo}) =>
    buildProductSnapshot(
      product,
      checks,
      registrationNo ?? registrationNoByProductId.get(product.id),
    );

  return {
    company: buildPartySnapshot(company, company.id, checks),
    counterparty: counterparty
      ? buildPartySnapshot(counterparty, order?.counterpartyId, checks)
      : null,
    orderNo: order?.orderNo ?? null,
    userName: user.displayName,
    lines: moves.map(move => ({
      ...describeProduct(move),
      ...buildMoveSnapshot(move),
    })),
    refusals: refusals.map(refusal => {
      const {batchNo, qty, reason, disposition} = refusal;
      return {...describeProduct(refusal), batchNo, qty, reason, disposition};
    }),
    transport,
    delivery,
  };
}
