import {createFieldError} from '../errors/ApiError.js';

export const EXPIRY_WARNING_DAYS = 60;

const FIXED_CLASSES_BY_TYPE = {
  device_trading_filing: ['I', 'II'],
  institution_permit: ['I', 'II', 'III', 'drug'],
  drug_trading_permit: ['drug'],
};

const DEFAULT_CLASSES_BY_TYPE = {
  device_trading_permit: ['I', 'III'],
  production_permit: ['I'],
  permit_exemption: ['I'],
};

/** `chosenClasses` applies only to the permit types whose coverage varies. */
export function getCoveredClasses(type, chosenClasses) {
  if (type in DEFAULT_CLASSES_BY_TYPE) {
    return chosenClasses ?? DEFAULT_CLASSES_BY_TYPE[type];
  }
  return FIXED_CLASSES_BY_TYPE[type] ?? [];
}

export function assertValidityPeriod({validFrom, validTo}) {
  if (validFrom && validTo && validTo <= validFrom) {
    throw createFieldError(
      'validTo',
      'not_after_start',
      `validTo ${validTo} must be after validFrom ${validFrom}`,
    );
  }
}
