import {getUniqueValues, groupBy} from './collections.js';
import {isExpired, NO_EXPIRY_SORT_KEY} from './dates.js';
import {PERMIT_TYPES} from './enums.js';

/** A requirement reports the candidate whose status comes first here. */
const CERTIFICATE_STATUSES = [
  'valid',
  'unverified',
  'expired',
  'not_yet_valid',
];

export const CHECK_STATUSES = [
  ...CERTIFICATE_STATUSES,
  'missing',
  'class_not_covered',
  'scope_not_covered',
];
export const REQUIREMENTS = [
  'licence',
  'permit',
  'registration',
  'classification',
];

function getCertificateStatus(certificate, today) {
  if (isExpired(certificate.validTo, today)) {
    return 'expired';
  }
  if (certificate.validFrom !== null && certificate.validFrom > today) {
    return 'not_yet_valid';
  }
  return certificate.verifiedAt ? 'valid' : 'unverified';
}

function compareByLatestExpiry(first, second) {
  return (second.validTo ?? NO_EXPIRY_SORT_KEY).localeCompare(
    first.validTo ?? NO_EXPIRY_SORT_KEY,
  );
}

export function selectCertificate(candidates, today) {
  const sortedCandidates = candidates.toSorted(compareByLatestExpiry);
  for (const status of CERTIFICATE_STATUSES) {
    const certificate = sortedCandidates.find(
      candidate => getCertificateStatus(candidate, today) === status,
    );
    if (certificate) {
      return {status, certificate};
    }
  }
  return {status: 'missing'};
}

function isInScope(permit, product) {
  if (permit.scopeCodes.length === 0 || !product.catalogCode) {
    return true;
  }
  const [subCatalogCode] = product.catalogCode.split('-');
  return permit.scopeCodes.includes(subCatalogCode);
}

function selectPermit(permits, product, today) {
  const classPermits = permits.filter(permit =>
    permit.coveredClasses.includes(product.deviceClass),
  );
  if (permits.length > 0 && classPermits.length === 0) {
    return {...selectCertificate(permits, today), status: 'class_not_covered'};
  }
  const scopePermits = classPermits.filter(permit =>
    isInScope(permit, product),
  );
  if (classPermits.length > 0 && scopePermits.length === 0) {
    return {
      ...selectCertificate(classPermits, today),
      status: 'scope_not_covered',
    };
  }
  return selectCertificate(scopePermits, today);
}

/** The permits that count for `ownerType`: an institution permit authorizes buying, not selling. */
export function filterPermits(certificates, ownerType) {
  return certificates.filter(
    ({type}) =>
      PERMIT_TYPES.includes(type) &&
      (type !== 'institution_permit' || ownerType === 'customer'),
  );
}

/** The permit type that `party` usually holds to trade `deviceClass`. */
function getExpectedPermitType(party, deviceClass) {
  if (party.type === 'hospital' || party.type === 'clinic') {
    return 'institution_permit';
  }
  if (deviceClass === 'drug') {
    return 'drug_trading_permit';
  }
  return deviceClass === 'II'
    ? 'device_trading_filing'
    : 'device_trading_permit';
}

function buildCheck({
  requirement,
  ownerType,
  owner,
  expectedType,
  selection,
  products = [],
}) {
  const {status, certificate} = selection;
  return {
    requirement,
    status,
    ownerType,
    ownerId: owner.id,
    ownerName: owner.name,
    expectedType,
    certificateId: certificate?.id ?? null,
    certificateType: certificate?.type ?? expectedType,
    certificateNumber: certificate?.number ?? null,
    validFrom: certificate?.validFrom ?? null,
    validTo: certificate?.validTo ?? null,
    productIds: products.map(product => product.id),
    deviceClasses: getUniqueValues(
      products.map(product => product.deviceClass),
    ).filter(Boolean),
  };
}

/** Products with the same result share one check. */
function checkPermits({ownerType, party, permits, products, today}) {
  const results = products.map(product => ({
    product,
    selection: selectPermit(permits, product, today),
    expectedType: getExpectedPermitType(party, product.deviceClass),
  }));
  const groups = groupBy(results, ({selection, expectedType}) =>
    CERTIFICATE_STATUSES.includes(selection.status)
      ? selection.certificate.id
      : `${selection.status} ${expectedType}`,
  );
  return [...groups.values()].map(group =>
    buildCheck({
      requirement: 'permit',
      ownerType,
      owner: party,
      expectedType: group[0].expectedType,
      selection: group[0].selection,
      products: group.map(result => result.product),
    }),
  );
}

function checkParty({ownerType, party, products, certificates, today}) {
  const partyCertificates = certificates.filter(
    certificate =>
      certificate.ownerType === ownerType &&
      certificate.ownerId === party.id &&
      !certificate.archivedAt,
  );
  const licences = partyCertificates.filter(
    ({type}) => type === 'business_licence',
  );
  const permits = filterPermits(partyCertificates, ownerType);
  return [
    buildCheck({
      requirement: 'licence',
      ownerType,
      owner: party,
      expectedType: 'business_licence',
      selection: selectCertificate(licences, today),
    }),
    ...checkPermits({ownerType, party, permits, products, today}),
  ];
}

/** Selects among the product's own registrations and its linked renewal chain. */
export function selectRegistration(product, certificates, today) {
  const linkedCertificate = certificates.find(
    ({id}) => id === product.certificateId,
  );
  const registrations = certificates.filter(
    certificate =>
      certificate.type === 'registration' &&
      !certificate.archivedAt &&
      (certificate.productId === product.id ||
        certificate.chainId === linkedCertificate?.chainId),
  );
  return selectCertificate(registrations, today);
}

function checkProduct(product, certificates, today) {
  const subject = {
    ownerType: 'product',
    owner: product,
    expectedType: 'registration',
    products: [product],
  };
  const selection = selectRegistration(product, certificates, today);
  const checks = [
    buildCheck({...subject, requirement: 'registration', selection}),
  ];
  if (!product.deviceClass) {
    checks.push(
      buildCheck({
        ...subject,
        requirement: 'classification',
        selection: {status: 'missing'},
      }),
    );
  }
  return checks;
}

function isBlocking(check, requiresVerification) {
  if (check.ownerType === 'company') {
    return check.status === 'expired';
  }
  if (check.status === 'unverified') {
    return requiresVerification;
  }
  return check.status !== 'valid';
}

/**
 * Returns one check per certificate that an order of `kind` needs. An order
 * passes when no check `isBlocking`.
 */
export function checkCompliance({
  kind,
  company,
  counterparty,
  products,
  certificates,
  today,
  requiresVerification,
}) {
  const classifiedProducts = products.filter(product => product.deviceClass);
  const checks = [
    ...checkParty({
      ownerType: kind === 'sales' ? 'customer' : 'partner',
      party: counterparty,
      products: classifiedProducts,
      certificates,
      today,
    }),
    ...products.flatMap(product => checkProduct(product, certificates, today)),
    ...checkParty({
      ownerType: 'company',
      party: company,
      // The company needs no permit of its own to trade class I devices.
      products: classifiedProducts.filter(
        ({deviceClass}) => deviceClass !== 'I',
      ),
      certificates,
      today,
    }),
  ];
  return checks.map(check => ({
    ...check,
    isBlocking: isBlocking(check, requiresVerification),
  }));
}
