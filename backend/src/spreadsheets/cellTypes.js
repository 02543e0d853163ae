import {CellError} from './CellError.js';
import {normalizeLabel} from './cellText.js';
import {parseDate} from './parseDate.js';
import {parseInteger, parseMoney} from './parseNumber.js';

/**
 * @typedef {object} CellType
 * @property {(cell: string, notation?: {usesDecimalComma: boolean}) => unknown} parse
 *   Returns the value of a cell that is not blank, or a CellError.
 * @property {(value: any, language: string) => string | number | Date} format
 * @property {string} [numberFormat] Excel's format for numbers and dates.
 * @property {boolean} [keepsPlaceholder] Whether `-`, `/` and 无 are values.
 * @property {{en: string, 'zh-CN': string}} [hint] What a template says to enter.
 */

export const LANGUAGES = ['zh-CN', 'en'];

export function defineLabels(english, chinese) {
  return {en: english, 'zh-CN': chinese};
}

/** Splits `English label | Chinese label | other spelling | …`. */
export function splitSpellings(spellings) {
  return spellings.split(' | ');
}

const FULL_WIDTH_CODE_CHARACTER = /[０-９Ａ-Ｚａ-ｚ－．／＋]/g;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
// Other systems write ="00123" or '00123 to make Excel keep the zeros.
const TEXT_MARKER = /^="(.+)"$|^'(?=\d)/;

function parseCode(cell) {
  const code = cell
    .replace(TEXT_MARKER, '$1')
    .replaceAll(FULL_WIDTH_CODE_CHARACTER, match => match.normalize('NFKC'));
  return SCIENTIFIC_NOTATION.test(code) ? new CellError('damaged_code') : code;
}

export const textCell = {
  parse: cell => cell,
  format: text => text,
  keepsPlaceholder: true,
};

export const codeCell = {...textCell, parse: parseCode};

/** A code that is absent where the cell has a placeholder. */
export const optionalCodeCell = {...codeCell, keepsPlaceholder: false};

export const integerCell = {
  parse: parseInteger,
  format: number => number,
  numberFormat: '0',
  hint: defineLabels('A whole number', '整数'),
};

export const moneyCell = {
  parse: parseMoney,
  format: amountFen => amountFen / 100,
  numberFormat: '#,##0.00',
  hint: defineLabels(
    'Yuan, with at most two decimals',
    '单位为元，最多两位小数',
  ),
};

export const dateCell = {
  parse: parseDate,
  format: date => new Date(date),
  numberFormat: 'yyyy-mm-dd',
  hint: defineLabels('A date such as 2027-03-01', '日期，如 2027-03-01'),
};

/** `spellingsByValue` holds a text for `splitSpellings` under each value. */
export function defineChoiceCell(spellingsByValue) {
  const entries = Object.entries(spellingsByValue);
  const valueByLabel = new Map(
    entries.flatMap(([value, spellings]) =>
      [value, ...splitSpellings(spellings)].map(spelling => [
        normalizeLabel(spelling),
        value,
      ]),
    ),
  );
  const labelsByValue = Object.fromEntries(
    entries.map(([value, spellings]) => [
      value,
      defineLabels(...splitSpellings(spellings)),
    ]),
  );
  const format = (value, language) => labelsByValue[value][language];
  const listLabels = language =>
    entries.map(([value]) => format(value, language));
  return {
    parse: cell =>
      valueByLabel.get(normalizeLabel(cell)) ?? new CellError('unknown_choice'),
    format,
    hint: defineLabels(
      listLabels('en').join('; '),
      listLabels('zh-CN').join('、'),
    ),
  };
}

const answerCell = defineChoiceCell({
  true: 'Yes | 是 | Y | 1 | 有',
  false: 'No | 否 | N | 0',
});

export const booleanCell = {
  ...answerCell,
  parse(cell) {
    const answer = answerCell.parse(
      cell.replace(/^[√✓]$/, 'Y').replace('×', 'N'),
    );
    return answer instanceof CellError ? answer : answer === 'true';
  },
};

/** Several values of `itemType` in one cell. */
export function defineListCell(itemType, hint) {
  return {
    parse(cell) {
      const items = cell
        .split(/[,，、;；/]/)
        .map(item => item.trim())
        .filter(Boolean)
        .map(item => itemType.parse(item));
      return (
        items.find(item => item instanceof CellError) ?? [...new Set(items)]
      );
    },
    format: (items, language) =>
      items.map(item => itemType.format(item, language)).join(', '),
    hint,
  };
}
