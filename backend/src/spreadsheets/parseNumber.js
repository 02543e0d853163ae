import {CellError} from './CellError.js';

const CURRENCY = /CN¥|¥|RMB|CNY|元/gi;
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d+))?$/;
// Three digits after a comma are a thousands group, as written in China.
const COMMA_DECIMAL = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/;

/** Splits a number into digit strings, so that no float arithmetic rounds it. */
function splitDecimal(text) {
  const sign = /^[-−(]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−+]|^\((.*)\)$/, '$1').trim();
  const match = digits.match(POINT_DECIMAL) ?? digits.match(COMMA_DECIMAL);
  if (!digits || !match) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  return {
    whole: `${sign}0${whole.replaceAll(/\D/g, '')}`,
    fraction: fraction.replace(/0+$/, ''),
  };
}

// Excel saves 1234567 as 1.23E+06 in that format, so the value is not trusted.
function createNumberError(cell, code) {
  return new CellError(/\dE[+-]\d/i.test(cell) ? 'scientific_number' : code);
}

/** Returns fen for an amount in yuan, or a CellError. */
export function parseMoney(cell) {
  const parts = splitDecimal(
    cell.normalize('NFKC').replaceAll(CURRENCY, '').trim(),
  );
  if (!parts) {
    return createNumberError(cell, 'not_amount');
  }
  return parts.fraction.length > 2
    ? new CellError('fraction_of_fen')
    : Number(parts.whole + parts.fraction.padEnd(2, '0'));
}

export function parseInteger(cell) {
  const parts = splitDecimal(cell.normalize('NFKC'));
  return parts && !parts.fraction
    ? Number(parts.whole)
    : createNumberError(cell, 'not_whole_number');
}
