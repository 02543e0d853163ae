import writeExcelFile from 'write-excel-file/node';
import {serveWorkerTask} from './workerTasks.js';

const HEADER_STYLE = {fontWeight: 'bold', backgroundColor: '#E5F0FF'};
const MEASURED_ROW_COUNT = 200;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 60;
const WIDEST_NUMBER_FORMAT = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
});

const STARTS_WITH_HAN = /^\p{Script=Han}/u;

function buildCell(value, numberFormat) {
  // Excel leaves such text alone, and a cell without a format is written faster.
  if (typeof value === 'string' && STARTS_WITH_HAN.test(value)) {
    return value;
  }
  // The text format keeps 00123 and =A1 as they are, also when the cell is edited.
  if (typeof value === 'string' || !numberFormat) {
    return {value: value ?? '', type: String, format: '@'};
  }
  return value === null ? null : {value, format: numberFormat};
}

/** Only a wholly blank row, as in a template, keeps formats in its blank cells. */
function buildCells(row, numberFormats) {
  const isBlank = value => value === null || value === '';
  const isBlankRow = row.every(isBlank);
  return row.map((value, index) =>
    isBlank(value) && !isBlankRow
      ? null
      : buildCell(value, numberFormats[index]),
  );
}

/** A Chinese character is two units wide. */
function measureText(text) {
  return text.replaceAll(/\p{Script=Han}/gu, '__').length + 2;
}

/** Excel shows #### for a date or number that is wider than its column. */
function measureCell(value, numberFormat) {
  if (value instanceof Date) {
    return measureText(numberFormat);
  }
  if (typeof value === 'number') {
    return measureText(WIDEST_NUMBER_FORMAT.format(value));
  }
  return measureText(value ?? '');
}

function measureColumn(rows, index, numberFormat) {
  const widths = rows.map(row => measureCell(row[index], numberFormat));
  return Math.min(Math.max(MIN_COLUMN_WIDTH, ...widths), MAX_COLUMN_WIDTH);
}

function buildSheet({name, headers, numberFormats, rows}) {
  const measuredRows = [headers, ...rows.slice(0, MEASURED_ROW_COUNT)];
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: headers.map((_, index) => ({
      width: measureColumn(measuredRows, index, numberFormats[index]),
    })),
    data: [
      headers.map(value => ({value, ...HEADER_STYLE})),
      ...rows.map(row => buildCells(row, numberFormats)),
    ],
  };
}

await serveWorkerTask(sheets =>
  writeExcelFile(sheets.map(buildSheet)).toBuffer(),
);
