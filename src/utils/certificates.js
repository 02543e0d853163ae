import {groupBy, sortBy} from './collections';
import {addDays, isExpired} from './dates';

const EXPIRY_WARNING_DAYS = 60;
export const OWNER_TYPES = ['customer', 'partner', 'product', 'company'];

const PERMIT_TYPES = [
  'institution_permit',
  'device_trading_permit',
  'device_trading_filing',
  'drug_trading_permit',
  'production_permit',
  'permit_exemption',
];
export const CERTIFICATE_TYPES = [
  'business_licence',
  'registration',
  ...PERMIT_TYPES,
  'gmp',
  'authorization',
  'other',
];

const TYPES_BY_REQUIREMENT = {
  licence: ['business_licence'],
  permit: PERMIT_TYPES,
  registration: ['registration'],
};

/** From the most to the least usable. */
const VALIDITIES = [
  'valid',
  'expiring',
  'unverified',
  'not_yet_valid',
  'missing',
  'expired',
];

export function getExpirySortKey(certificate) {
  return certificate?.validTo ?? '9999-12-32';
}

// Date arithmetic for each certificate would be too slow for the library's filters.
const warningEndDateByToday = {};

function isInWarningPeriod(validTo, today) {
  warningEndDateByToday[today] ??= addDays(today, EXPIRY_WARNING_DAYS);
  return validTo !== null && validTo <= warningEndDateByToday[today];
}

export function getValidity({validFrom, validTo, verifiedAt}, today) {
  if (isExpired(validTo, today)) {
    return 'expired';
  }
  if (validFrom && validFrom > today) {
    return 'not_yet_valid';
  }
  if (!verifiedAt) {
    return 'unverified';
  }
  return isInWarningPeriod(validTo, today) ? 'expiring' : 'valid';
}

/** The server's rule for the Dashboard's count; includes expired certificates. */
export function isExpiring({isCurrent, validTo}, today) {
  return isCurrent && isInWarningPeriod(validTo, today);
}

function sortByUsability(summaries) {
  return sortBy(
    sortBy(
      summaries,
      ({certificate}) => getExpirySortKey(certificate),
      'descending',
    ),
    ({validity}) => VALIDITIES.indexOf(validity),
  );
}

/**
 * `{requirement, validity, certificate?}` for the best certificate of each type
 * that the owner needs to trade, and for each requirement with none on file.
 */
export function summarizeRequirements(ownerType, certificates, today) {
  const requirements =
    ownerType === 'product' ? ['registration'] : ['licence', 'permit'];
  return requirements.flatMap(requirement => {
    const summaries = certificates
      .filter(({type}) => TYPES_BY_REQUIREMENT[requirement].includes(type))
      .map(certificate => ({
        requirement,
        validity: getValidity(certificate, today),
        certificate,
      }));
    if (summaries.length === 0) {
      return [{requirement, validity: 'missing'}];
    }
    const groups = groupBy(summaries, ({certificate}) => certificate.type);
    return [...groups.values()].map(group => sortByUsability(group)[0]);
  });
}

/** The entry of summarizeRequirements that needs attention first. */
export function summarizeCertificates(ownerType, certificates, today) {
  const summaries = summarizeRequirements(ownerType, certificates, today);
  // Reversed, so that the licence wins a tie with a permit.
  return sortByUsability(summaries.reverse()).pop();
}

/** The type that usually meets `requirement` for `owner`. */
export function getUsualType(requirement, owner) {
  if (requirement !== 'permit') {
    return TYPES_BY_REQUIREMENT[requirement][0];
  }
  if (owner.type === 'hospital' || owner.type === 'clinic') {
    return 'institution_permit';
  }
  return owner.type === 'pharmacy'
    ? 'drug_trading_permit'
    : 'device_trading_permit';
}
