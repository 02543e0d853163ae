import {DEVICE_CLASSES} from '../../constants/enums';
import {parseScopeCodes} from '../../utils/certificateNumbers';
import {CERTIFICATE_TYPES} from '../../utils/certificates';

/** The server sets the classes of the other permit types. */
export const TYPES_WITH_CHOSEN_CLASSES = [
  'device_trading_permit',
  'production_permit',
  'permit_exemption',
];
export const TYPES_WITH_SCOPE = [
  'device_trading_permit',
  'device_trading_filing',
  'production_permit',
];

export function getOwnerCertificateTypes(ownerType) {
  if (ownerType === 'product') {
    return ['registration', 'gmp', 'authorization', 'other'];
  }
  return CERTIFICATE_TYPES.filter(
    type =>
      type !== 'registration' &&
      (type !== 'institution_permit' || ownerType === 'customer'),
  );
}

/** `fields` is a certificate, or the known fields of a new one. */
export function getFormValues(fields) {
  const {
    ownerType,
    ownerId,
    type,
    number,
    issuer,
    validFrom,
    validTo,
    coveredClasses = [],
    scopeCodes = [],
    imageKeys = [],
  } = fields;
  return {
    ownerType,
    ownerId: ownerId ?? null,
    type: type ?? (ownerType === 'product' ? 'registration' : null),
    number: number ?? '',
    issuer: issuer ?? '',
    validFrom: validFrom ?? null,
    validTo: validTo ?? null,
    hasNoExpiry: validTo === null,
    coveredClasses: TYPES_WITH_CHOSEN_CLASSES.includes(type)
      ? coveredClasses
      : [],
    scopeCodes: scopeCodes.join(', '),
    imageKeys,
  };
}

export function getCertificateFields({
  hasNoExpiry,
  validTo,
  coveredClasses,
  scopeCodes,
  ...fields
}) {
  return {
    ...fields,
    validTo: hasNoExpiry ? null : validTo,
    scopeCodes: TYPES_WITH_SCOPE.includes(fields.type)
      ? parseScopeCodes(scopeCodes)
      : [],
    ...(TYPES_WITH_CHOSEN_CLASSES.includes(fields.type) && {
      coveredClasses: DEVICE_CLASSES.filter(deviceClass =>
        coveredClasses.includes(deviceClass),
      ),
    }),
  };
}
