import {getUniqueValues, groupBy} from './collections.js';
import {selectCertificate, selectRegistration} from './compliance.js';
import {PERMIT_TYPES} from './enums.js';

export const PACK_ENTRY_STATUSES = [
  'included',
  'no_scan',
  'expired',
  'not_yet_valid',
  'missing',
];

function buildEntry({status, certificate}, {type, ownerName}) {
  const isInForce = status === 'valid' || status === 'unverified';
  const imageKeys = isInForce ? certificate.imageKeys : [];
  const scanStatus = imageKeys.length > 0 ? 'included' : 'no_scan';
  return {
    status: isInForce ? scanStatus : status,
    type,
    ownerName,
    certificateId: certificate?.id ?? null,
    number: certificate?.number ?? null,
    validTo: certificate?.validTo ?? null,
    imageKeys,
  };
}

function buildCompanyEntries({company, certificates, today}) {
  const companyCertificates = certificates
    .filter(({ownerType, archivedAt}) => ownerType === 'company' && !archivedAt)
    .toSorted((first, second) => first.number.localeCompare(second.number));
  const licences = companyCertificates.filter(
    ({type}) => type === 'business_licence',
  );
  const permitChains = groupBy(
    companyCertificates.filter(({type}) => PERMIT_TYPES.includes(type)),
    permit => permit.chainId,
  );
  return [licences, ...permitChains.values()].map(candidates =>
    buildEntry(selectCertificate(candidates, today), {
      type: candidates[0]?.type ?? 'business_licence',
      ownerName: company.name,
    }),
  );
}

/** Products that share a registration share an entry. */
function buildProductEntries({products, certificates, today}) {
  const selections = products
    .toSorted((first, second) => first.sku.localeCompare(second.sku))
    .map(product => ({
      product,
      ...selectRegistration(product, certificates, today),
    }));
  const groups = groupBy(
    selections,
    ({certificate, product}) => certificate?.id ?? product.id,
  );
  return [...groups.values()].map(group =>
    buildEntry(group[0], {
      type: 'registration',
      ownerName: getUniqueValues(group.map(({product}) => product.name)).join(
        ' / ',
      ),
    }),
  );
}

/**
 * The company's licence and permits, then the registrations of the products of
 * `trade`. Only a certificate that is in force today contributes its scans.
 */
export function buildPackEntries(trade) {
  return [...buildCompanyEntries(trade), ...buildProductEntries(trade)];
}
