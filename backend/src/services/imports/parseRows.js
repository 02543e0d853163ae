import {CellError} from '../../spreadsheets/CellError.js';
import {moneyCell} from '../../spreadsheets/cellTypes.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {hasDecimalComma} from '../../spreadsheets/parseNumber.js';

const PLACEHOLDER = /^([-–—－/／]+|无|暂无|n\/?a|null|none)$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;

function getIssueCode({code, origin}) {
  if (code === 'too_big') {
    return origin === 'string' ? 'too_long' : 'too_large';
  }
  return code === 'too_small' ? 'negative' : 'invalid';
}

/** Returns the value, a CellError, or undefined for a blank cell. */
function parseCell(cell, {type, isRequired}, schema, notation) {
  if (!cell || (!type.keepsPlaceholder && PLACEHOLDER.test(cell))) {
    return isRequired ? new CellError('required') : undefined;
  }
  if (FORMULA_ERROR.test(cell)) {
    return new CellError('formula_error');
  }
  const value = type.parse(cell, notation);
  if (value instanceof CellError) {
    return value;
  }
  const {success, data, error} = schema.safeParse(value);
  return success ? data : new CellError(getIssueCode(error.issues[0]));
}

/** Most columns repeat a few texts, such as a unit or a date, so each is parsed once. */
function createCellParser(column, schema, notation) {
  const valueByCell = new Map();
  return cell => {
    if (!valueByCell.has(cell)) {
      valueByCell.set(cell, parseCell(cell, column, schema, notation));
    }
    return valueByCell.get(cell);
  };
}

function getNumberNotation({rows}, columns, columnIndexByField) {
  const amountIndexes = columns
    .filter(column => column.type === moneyCell)
    .map(column => columnIndexByField.get(column.field));
  const usesDecimalComma = rows.some(({cells}) =>
    amountIndexes.some(index => hasDecimalComma(cells[index])),
  );
  return {usesDecimalComma};
}

/** Returns the valid rows, each with the `values` of its cells that are not blank. */
export async function parseRows(table, {layout, rowShape}, report) {
  const {columnIndexByField} = report;
  const isMapped = column => columnIndexByField.has(column.field);
  const missingColumns = layout.columns.filter(
    column => column.isRequired && !isMapped(column),
  );
  for (const {field} of missingColumns) {
    report.addMissingColumn(field);
  }
  if (missingColumns.length > 0) {
    return [];
  }

  const mappedColumns = layout.columns.filter(isMapped);
  const notation = getNumberNotation(table, mappedColumns, columnIndexByField);
  const columnParsers = mappedColumns.map(column => ({
    field: column.field,
    index: columnIndexByField.get(column.field),
    parseValue: createCellParser(column, rowShape[column.field], notation),
  }));
  const rows = [];
  for await (const row of iterateWithYield(table.rows)) {
    if (row.cells.length > table.columnNames.length) {
      report.addError(row, null, 'extra_cells');
      continue;
    }
    const values = {};
    for (const {field, index, parseValue} of columnParsers) {
      const value = parseValue(row.cells[index]);
      if (value instanceof CellError) {
        report.addError(row, field, value.code);
      } else if (value !== undefined) {
        values[field] = value;
      }
    }
    if (!report.hasError(row)) {
      rows.push({rowNumber: row.rowNumber, cells: row.cells, values});
    }
  }
  return rows;
}
