export const MAX_QTY = 1_000_000;

// Commas are accepted only as thousands separators, so that "1,5" is not 15.
const WHOLE_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)$/;

export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatQty(qty, unit = '') {
  return `${formatNumber(qty)} ${unit}`.trim();
}

/** Returns `{value}`, or `{errorCode}` for text that is not a whole number. */
export function parseWholeNumber(text) {
  const digits = text.normalize('NFKC').trim();
  if (!WHOLE_NUMBER.test(digits)) {
    return {errorCode: 'not_whole_number'};
  }
  return {value: Number(digits.replaceAll(',', ''))};
}
