import {formatDateValue} from '../utils/dates';
import {formatMoney} from '../utils/money';
import {i18n} from './i18n';

function formatDetail(name, value) {
  if (name.endsWith('Fen')) {
    return formatMoney(value);
  }
  if (name.endsWith('On')) {
    return value ? formatDateValue(value, 'date', i18n.language) : '–';
  }
  return value;
}

/**
 * The user's wording of an error, from the text `errors.<code>`. That text may
 * use the error's details; amounts (`…Fen`) and dates (`…On`) arrive formatted.
 */
export function describeError(error) {
  const details = Object.entries(error.details ?? {}).map(([name, value]) => [
    name,
    formatDetail(name, value),
  ]);
  if (!error.code) {
    console.error(error);
  }
  return i18n.t([`errors.${error.code}`, 'errors.unexpected'], {
    replace: Object.fromEntries(details),
  });
}

/** The user's wording of `fieldCode`, a value of the error's `details.fields`. */
export function describeFieldError(error, fieldCode) {
  return fieldCode === error.code
    ? describeError(error)
    : i18n.t([`fieldErrors.${fieldCode}`, 'fieldErrors.invalid']);
}
