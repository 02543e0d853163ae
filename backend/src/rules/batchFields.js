import {ApiError} from '../errors/ApiError.js';

// An entry describes goods by their label: `{product, serialNo, producedOn,
// expiresOn, qty}`. Its errors are `{fieldName: fieldCode}`.

function getDateErrors({product, producedOn, expiresOn}, today) {
  const errors = {};
  if (producedOn !== null && producedOn > today) {
    errors.producedOn = 'in_future';
  }
  if (expiresOn === null && product.hasExpiry) {
    errors.expiresOn = 'required';
  } else if (expiresOn && producedOn && expiresOn <= producedOn) {
    errors.expiresOn = 'not_after_start';
  }
  return errors;
}

export function getEntryErrors(entry, today) {
  const errors = getDateErrors(entry, today);
  if (entry.product.isSerialized && !entry.serialNo) {
    errors.serialNo = 'required';
  }
  if (entry.serialNo && entry.qty > 1) {
    errors.qty = 'too_large';
  }
  return errors;
}

export function getLinePathPrefix(index) {
  return `lines.${index}.`;
}

/** Throws one error that lists every invalid field of `entries`. */
export function assertNoErrors(entries, getErrors, getPathPrefix) {
  const fields = {};
  const messages = [];
  for (const [index, entry] of entries.entries()) {
    for (const [name, code] of Object.entries(getErrors(entry))) {
      const path = getPathPrefix(index) + name;
      fields[path] = code;
      messages.push(`${path} ${entry[name]}: ${code}`);
    }
  }
  if (messages.length > 0) {
    throw new ApiError('validation_failed', messages.join('; '), {fields});
  }
}

/** `getPathPrefix(index)` locates an entry in the request. */
export function assertBatchEntries(entries, today, getPathPrefix) {
  assertNoErrors(entries, entry => getEntryErrors(entry, today), getPathPrefix);
}

export function assertBatchDates(entry, today) {
  assertNoErrors(
    [entry],
    () => getDateErrors(entry, today),
    () => '',
  );
}
