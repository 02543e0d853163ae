import {getValidity, isExpiring} from '../../utils/certificates';
import {filterByFields} from '../common/useListFilters';

export const VALIDITY_FILTERS = [
  'expiring',
  'expired',
  'unverified',
  'valid',
  'history',
];

function matchValidity(store, certificate, validityFilter) {
  const {today} = store.workspace;
  const isHistory = store.isHistory(certificate);
  switch (validityFilter) {
    case 'expiring':
      return !isHistory && isExpiring(certificate, today);
    case 'expired':
      return (
        !isHistory &&
        certificate.isCurrent &&
        getValidity(certificate, today) === 'expired'
      );
    case 'unverified':
      return !certificate.archivedAt && !certificate.verifiedAt;
    case 'valid':
      return (
        !isHistory &&
        ['valid', 'expiring'].includes(getValidity(certificate, today))
      );
    case 'history':
      return isHistory;
    default:
      return !isHistory;
  }
}

/** The records of the CertificateStore `store` that the library lists for these filters. */
export function filterCertificates(
  store,
  {validity, specialty, ...fieldFilters},
) {
  if (!validity && !specialty) {
    return filterByFields(store.recordsWithoutHistory, fieldFilters);
  }
  return filterByFields(store.searchableRecords, fieldFilters).filter(
    certificate =>
      matchValidity(store, certificate, validity) &&
      (!specialty ||
        store
          .getCoveredProducts(certificate)
          .some(product => product.specialty === specialty)),
  );
}
