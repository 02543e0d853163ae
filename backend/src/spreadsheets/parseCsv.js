import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {CsvError, parse} from 'csv-parse/sync';
import {ApiError} from '../errors/ApiError.js';
import {buildRow, createRowLimitError, selectSheet} from './extractTable.js';
import {HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const REPLACEMENT_CHARACTER = '\uFFFD';
// Leaves room for a title, and for a subtotal after every record.
const MAX_PARSED_ROW_COUNT = 2 * MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

function assertReadableText(text, encoding) {
  if (text.includes('\0') || /^\s*(<[!?a-z]|%PDF)/i.test(text)) {
    throw new ApiError(
      'unreadable_spreadsheet',
      'file is neither an .xlsx workbook nor CSV text',
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    const suggestedEncoding = encoding === 'utf-8' ? 'gb18030' : 'utf-8';
    throw new ApiError(
      'wrong_encoding',
      `file is not valid ${encoding} text; send encoding ${suggestedEncoding} (gb18030 reads GBK)`,
      {encoding, suggestedEncoding},
    );
  }
}

function parseRows(text, options) {
  const rows = [];
  let rowNumber = 1;

  function collectRow(values) {
    const row = buildRow(values, rowNumber++);
    if (row) {
      rows.push(row);
    }
    if (rows.length > MAX_PARSED_ROW_COUNT) {
      throw createRowLimitError();
    }
  }

  try {
    parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: options.delimiter !== '\t',
      on_record: collectRow,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new ApiError(
      'unclosed_quote',
      `row ${rowNumber} has an unbalanced quote (${error.code})`,
      {rowNumber},
    );
  }
  return rows;
}

/** Returns the sheet as split by the delimiter that yields the best header. */
export function parseCsv(bytes, encoding, knownHeaders) {
  const text = legacyHookDecode(bytes, encoding);
  assertReadableText(text, encoding);

  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parseRows(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skip_records_with_error: true,
    }),
  }));
  const {delimiter} = selectSheet(samples, knownHeaders);
  return {name: null, rows: parseRows(text.trimEnd(), {delimiter})};
}
