import {getOwnerCertificateTypes} from './certificateFormValues';

/**
 * The form values to set from `parsed`, a result of parseCertificateText. A
 * field is filled only if it is empty or among `replaceableNames`.
 */
export function selectProposals(parsed, values, replaceableNames) {
  const isFillable = name => !values[name] || replaceableNames.includes(name);
  const proposals = {};

  if (parsed.type === 'registration' && isFillable('ownerType')) {
    proposals.ownerType = 'product';
  }
  const types = getOwnerCertificateTypes(
    proposals.ownerType ?? values.ownerType,
  );
  if (types.includes(parsed.type) && isFillable('type')) {
    proposals.type = parsed.type;
  }
  for (const name of ['number', 'issuer', 'validFrom']) {
    if (parsed[name] && isFillable(name)) {
      proposals[name] = parsed[name];
    }
  }
  // The end date and "No expiry" answer one question.
  if (
    parsed.hasNoExpiry !== null &&
    isFillable('validTo') &&
    isFillable('hasNoExpiry')
  ) {
    proposals.validTo = parsed.validTo;
    proposals.hasNoExpiry = parsed.hasNoExpiry;
  }
  return proposals;
}
