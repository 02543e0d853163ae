import {CellError} from './CellError.js';

const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})[日号]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const TWO_DIGIT_YEAR = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{1,2}$/;
const DAY_SERIAL = /^\d{5}(\.\d+)?$/;
const NAMED_MONTH = /^(\d{1,2})-?([a-z]{3})-?(\d{4})$/i;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH_COUNT = MONTH_NAMES.length;

function buildDate(year, month, day) {
  const date = [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  // Date rolls February 30 over into March.
  return new Date(date).getUTCDate() === Number(day)
    ? date
    : new CellError('not_date');
}

function parseYearLastDate([first, second, year]) {
  if (first > MONTH_COUNT || first === second) {
    return buildDate(year, second, first);
  }
  return second > MONTH_COUNT
    ? buildDate(year, first, second)
    : new CellError('ambiguous_date');
}

/** Returns YYYY-MM-DD, or a CellError. */
export function parseDate(cell) {
  const text = cell
    .normalize('NFKC')
    .replace(TIME_SUFFIX, '')
    .replaceAll(' ', '');
  const yearFirstMatch = text.match(YEAR_FIRST) ?? text.match(COMPACT);
  if (yearFirstMatch) {
    return buildDate(...yearFirstMatch.slice(1));
  }
  const yearLastMatch = text.match(YEAR_LAST);
  if (yearLastMatch) {
    return parseYearLastDate(yearLastMatch.slice(1).map(Number));
  }
  const namedMonthMatch = text.match(NAMED_MONTH);
  if (namedMonthMatch) {
    const [, day, monthName, year] = namedMonthMatch;
    const month = MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
    return buildDate(year, month, day);
  }
  if (DAY_SERIAL.test(text)) {
    return new CellError('date_as_number');
  }
  return new CellError(
    TWO_DIGIT_YEAR.test(text) ? 'ambiguous_date' : 'not_date',
  );
}
