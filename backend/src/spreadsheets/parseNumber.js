import {CellError} from './CellError.js';

const CURRENCY = /CN¥|¥|RMB|CNY|元/gi;
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d+))?$/;
// Three digits after a comma are a thousands group, as written in China.
const COMMA_DECIMAL = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/;
const POINT_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

export function hasDecimalComma(cell = '') {
  return /\d,\d{1,2}\D*$/.test(cell);
}

/** Splits a number into digit strings, so that no float arithmetic rounds it. */
function splitDecimal(text, {usesDecimalComma} = {}) {
  const sign = /^[-−(]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−+]|^\((.*)\)$/, '$1').trim();
  const match = digits.match(POINT_DECIMAL) ?? digits.match(COMMA_DECIMAL);
  // 12.000 is 12 in China, but beside 12,50 it may be 12000.
  const isAmbiguous = usesDecimalComma && POINT_GROUP.test(digits);
  if (!digits || !match || isAmbiguous) {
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
export function parseMoney(cell, notation) {
  const parts = splitDecimal(
    cell.normalize('NFKC').replaceAll(CURRENCY, '').trim(),
    notation,
  );
  if (!parts) {
    return createNumberError(cell, 'not_amount');
  }
  return parts.fraction.length > 2
    ? new CellError('fraction_of_fen')
    : Number(parts.whole + parts.fraction.padEnd(2, '0'));
}

export function parseInteger(cell, notation) {
  const parts = splitDecimal(cell.normalize('NFKC'), notation);
  return parts && !parts.fraction
    ? Number(parts.whole)
    : createNumberError(cell, 'not_whole_number');
}
