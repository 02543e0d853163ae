import {isExists} from 'date-fns/isExists';

const MIN_YEAR = 1949;
const MAX_YEAR = 2099;
const CHINESE_DIGITS = '〇一二三四五六七八九';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const MONTH_NAME = `(${MONTH_NAMES.join('|')})[a-z]{0,6}\\.?`;
const ORDINAL_DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const NUMERAL = '[\\d〇零○◯OoIl一二三四五六七八九十]';

/** Reads 2015, 二0一五, 09 and 二十九. */
function parseNumeral(numeral) {
  const digits = numeral
    .replace(/\s/g, '')
    .replace(/[零○◯Oo]/g, '0')
    .replace(/[Il]/g, '1')
    .replace(/[〇一二三四五六七八九]/g, digit => CHINESE_DIGITS.indexOf(digit));
  const [tens, ones] = digits.split('十');
  return ones === undefined
    ? Number(digits)
    : Number(tens || 1) * 10 + Number(ones);
}

function parseMonthName(name) {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1;
}

/** 03/04/2025 is in March or in April, depending on the country. */
function orderSlashedParts(first, second, year) {
  if (first > 12 || first === second) {
    return [year, second, first];
  }
  return second > 12 ? [year, first, second] : [];
}

/** Each `getParts` converts the captured groups to `[year, month, day]`. */
const DATE_FORMATS = [
  {
    // Without 日, a day of one digit may have lost its second digit.
    pattern: new RegExp(
      `(?<!\\d)((?:${NUMERAL} ?){4})\\n?年\\n?((?:${NUMERAL} ?){1,2})\\n?月\\n?((?:${NUMERAL} ?){1,3}(?=\\n?[日曰])|\\d\\d(?!\\d))(?:\\n?[日曰])?`,
      'g',
    ),
    getParts: groups => groups.map(parseNumeral),
  },
  {
    pattern: /(?<!\d)(\d{4}) ?[-./] ?(\d{1,2}) ?[-./] ?(\d{1,2})(?!\d)/g,
    getParts: groups => groups.map(Number),
  },
  {
    // The preprinted 年月日 is read apart from the digits typed between it.
    pattern: /(?<!\d)(\d{4}) (\d\d) (\d\d)\n?年月日/g,
    getParts: groups => groups.map(Number),
  },
  {
    pattern: /\b(\d{4})(\d\d)(\d\d)\b(?!号)/g,
    getParts: groups => groups.map(Number),
  },
  {
    pattern: /(?<![\d.])(\d{1,2})\.(\d{1,2})\.(\d{4})\b/g,
    getParts: groups => groups.map(Number).reverse(),
  },
  {
    pattern: /(?<![\d/])(\d{1,2})\/(\d{1,2})\/(\d{4})\b/g,
    getParts: groups => orderSlashedParts(...groups.map(Number)),
  },
  {
    pattern: new RegExp(
      `\\b${ORDINAL_DAY}[ -]${MONTH_NAME},?[ -](\\d{4})\\b`,
      'gi',
    ),
    getParts: ([day, month, year]) => [
      Number(year),
      parseMonthName(month),
      Number(day),
    ],
  },
  {
    pattern: new RegExp(
      `\\b${MONTH_NAME} ${ORDINAL_DAY}(?:, ?| )(\\d{4})\\b`,
      'gi',
    ),
    getParts: ([month, day, year]) => [
      Number(year),
      parseMonthName(month),
      Number(day),
    ],
  },
];

function formatDate([year, month, day]) {
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
  return isValid
    ? [year, month, day].map(part => String(part).padStart(2, '0')).join('-')
    : null;
}

/** Returns `{start, end, date}` for each date; an impossible `date` is null. */
export function findDates(text) {
  return DATE_FORMATS.flatMap(({pattern, getParts}) =>
    [...text.matchAll(pattern)].map(match => ({
      start: match.index,
      end: match.index + match[0].length,
      date: formatDate(getParts(match.slice(1))),
    })),
  );
}
