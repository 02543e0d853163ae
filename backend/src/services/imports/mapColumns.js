import {createFieldError} from '../../errors/ApiError.js';
import {normalizeHeader} from '../../spreadsheets/cellText.js';

// Amounts in these units would be read as yuan.
const OTHER_MONEY_UNIT = /[(（](万元|千元|分|fen|USD|美元|\$)[)）]/i;

function createMappingError(message) {
  return createFieldError(
    'columnMapping',
    'invalid',
    `columnMapping ${message}`,
  );
}

/**
 * Returns the column index of each field: from `chosenMapping`
 * (`{columnName: field | null}`) first, then by header.
 */
export function mapColumns(columnNames, columns, chosenMapping = {}) {
  const columnIndexByField = new Map();
  const freeHeaders = columnNames.map(name =>
    OTHER_MONEY_UNIT.test(name) ? null : normalizeHeader(name),
  );

  for (const [columnName, field] of Object.entries(chosenMapping)) {
    const index = columnNames.indexOf(columnName);
    if (field !== null && !columns.some(column => column.field === field)) {
      throw createMappingError(`has the unknown field ${field}`);
    }
    // A mapping may be reused for a corrected file that lacks some columns.
    if (index === -1) {
      continue;
    }
    if (columnIndexByField.has(field)) {
      throw createMappingError(`has two columns for the field ${field}`);
    }
    if (field !== null) {
      columnIndexByField.set(field, index);
    }
    freeHeaders[index] = null;
  }

  for (const {field, knownHeaders} of columns) {
    const header = knownHeaders.find(known => freeHeaders.includes(known));
    if (header && !columnIndexByField.has(field)) {
      columnIndexByField.set(field, freeHeaders.indexOf(header));
    }
  }
  return columnIndexByField;
}
