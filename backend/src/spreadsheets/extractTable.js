import {ApiError} from '../errors/ApiError.js';
import {
  cleanText,
  normalizeHeader,
  normalizeName,
  truncateText,
} from './cellText.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from './limits.js';

const MAX_COLUMN_NAME_LENGTH = 60;
// Longer than any field accepts, so a truncated cell is still refused.
const MAX_CELL_LENGTH = 5000;

const TOTAL_LABEL =
  /^((本页)?(合计|总计|小计|共计|汇总)|(sub|grand)?totals?|sum)([:(].*)?$/;
const FIGURE = /^(共|rmb|cny)?[-—/¥\d.,]*[元条项个件家]?$/;
const FOOTNOTE =
  /^((制表|制单|审核|打印|导出)(人|时间|日期)?|备注|注|说明|notes?|source):/;

export function createRowLimitError() {
  return new ApiError(
    'too_many_rows',
    `file has more than ${MAX_ROW_COUNT} rows`,
    {maxRowCount: MAX_ROW_COUNT},
  );
}

/** Returns `{rowNumber, cells}` without trailing blank cells, or null for a blank row. */
export function buildRow(values, rowNumber) {
  const cells = values
    .slice(0, MAX_COLUMN_COUNT)
    .map(value => cleanText(value.slice(0, MAX_CELL_LENGTH)));
  const cellCount = cells.findLastIndex(Boolean) + 1;
  return cellCount > 0 ? {rowNumber, cells: cells.slice(0, cellCount)} : null;
}

function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Known headers decide; without any, the widest row is the header. */
function scoreHeader({cells}, knownHeaders) {
  const knownCount = cells.filter(cell =>
    knownHeaders.has(normalizeHeader(cell)),
  ).length;
  return knownCount > 0
    ? MAX_COLUMN_COUNT + knownCount
    : cells.filter(Boolean).length;
}

function findHeader(rows, knownHeaders) {
  return findBest(rows.slice(0, HEADER_SEARCH_ROW_COUNT), row =>
    scoreHeader(row, knownHeaders),
  );
}

export function selectSheet(sheets, knownHeaders) {
  return findBest(sheets, ({rows}) =>
    rows.length > 0
      ? scoreHeader(findHeader(rows, knownHeaders), knownHeaders)
      : 0,
  );
}

function getColumnLetters(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** A blank or repeated header gets its column letters, so that names are unique. */
function getColumnNames(headerCells, columnCount) {
  const names = Array.from({length: columnCount}, (_, index) =>
    truncateText(headerCells[index] ?? '', MAX_COLUMN_NAME_LENGTH),
  );
  return names.map((name, index) =>
    name && names.indexOf(name) === index
      ? name
      : `${name} (${getColumnLetters(index)})`.trim(),
  );
}

function isRecordRow({cells}, header) {
  const [firstCell, ...otherCells] = cells.filter(Boolean);
  const label = normalizeName(firstCell);
  const isTotal =
    TOTAL_LABEL.test(label) &&
    otherCells.every(cell => FIGURE.test(normalizeName(cell)));
  const isRepeatedHeader = header.cells.every(
    (cell, index) => cell === cells[index],
  );
  const hasContent = cells.some(cell => /[\p{L}\p{N}]/u.test(cell));
  return hasContent && !isTotal && !isRepeatedHeader && !FOOTNOTE.test(label);
}

/** Separates the records of a sheet from its title, header, totals and footnotes. */
export function extractTable(sheet, knownHeaders) {
  const sheetRows = sheet?.rows ?? [];
  const header = findHeader(sheetRows, knownHeaders);
  const rows = [];
  const skippedRowNumbers = [];
  for (const row of sheetRows.slice(sheetRows.indexOf(header) + 1)) {
    if (isRecordRow(row, header)) {
      rows.push(row);
    } else {
      skippedRowNumbers.push(row.rowNumber);
    }
  }
  if (rows.length === 0) {
    throw new ApiError('empty_spreadsheet', 'file has no row below a header');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw createRowLimitError();
  }

  // In CSV, a cell beyond the header means an unquoted delimiter, not a column.
  const measuredRows = sheet.name === null ? [header] : [header, ...rows];
  const columnCount = Math.max(...measuredRows.map(row => row.cells.length));
  return {
    sheetName: sheet.name,
    headerRowNumber: header.rowNumber,
    columnNames: getColumnNames(header.cells, columnCount),
    rows,
    skippedRowNumbers,
  };
}
