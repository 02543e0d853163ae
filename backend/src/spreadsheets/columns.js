import {normalizeHeader} from './cellText.js';
import {defineLabels, splitSpellings, textCell} from './cellTypes.js';

/**
 * A column of an import or export. `headers` is `English | 中文`, followed by
 * any other headers that an import recognizes, best first.
 *
 * @param {import('./cellTypes.js').CellType} type
 */
export function defineColumn(field, headers, type = textCell) {
  const spellings = splitSpellings(headers);
  // A column named priceFen would hold fen, while cells are read as yuan.
  const fieldNames = field.endsWith('Fen') ? [] : [field];
  return {
    field,
    type,
    labels: defineLabels(...spellings),
    knownHeaders: [...spellings, ...fieldNames].map(normalizeHeader),
    isRequired: false,
  };
}

export function defineRequiredColumn(field, headers, type) {
  return {...defineColumn(field, headers, type), isRequired: true};
}
