import {ApiError} from '../errors/ApiError.js';
import {isExpired} from './dates.js';

/** What happened to refused goods. */
export const REFUSAL_DISPOSITIONS = ['sent_back', 'awaiting_collection'];

/** Returns `{fieldName: fieldCode}` for one entry of a receipt. */
function getEntryFieldCodes(entry, today) {
  const {product, serialNo, producedOn, expiresOn, qty} = entry;
  const fieldCodes = {};
  if (producedOn !== null && producedOn > today) {
    fieldCodes.producedOn = 'in_future';
  }
  if (expiresOn === null && product.hasExpiry) {
    fieldCodes.expiresOn = 'required';
  } else if (isExpired(expiresOn, today)) {
    fieldCodes.expiresOn = 'expired';
  } else if (expiresOn && producedOn && expiresOn <= producedOn) {
    fieldCodes.expiresOn = 'not_after_start';
  }
  if (product.isSerialized && !serialNo) {
    fieldCodes.serialNo = 'required';
  }
  if (serialNo && qty > 1) {
    fieldCodes.qty = 'too_large';
  }
  return fieldCodes;
}

/** Throws one error that lists every invalid field of `entries`. */
export function assertReceivable(entries, today) {
  const fieldErrors = entries.flatMap((entry, index) =>
    Object.entries(getEntryFieldCodes(entry, today)).map(([name, code]) => ({
      path: `lines.${index}.${name}`,
      value: entry[name],
      code,
    })),
  );
  if (fieldErrors.length > 0) {
    throw new ApiError(
      'validation_failed',
      fieldErrors
        .map(({path, value, code}) => `${path} ${value}: ${code}`)
        .join('; '),
      {
        fields: Object.fromEntries(
          fieldErrors.map(({path, code}) => [path, code]),
        ),
      },
    );
  }
}
