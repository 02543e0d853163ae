import {unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {ApiError} from '../errors/ApiError.js';
import {buildRow} from './extractTable.js';
import {BYTES_PER_MEGABYTE, MAX_UNPACKED_MEGABYTES} from './limits.js';
import {restoreDisplayedText} from './restoreDisplayedText.js';

const EXCEL_PRECISION = 15;

// The reader unpacks no more than the size that an entry declares.
function assertUnpackedSize(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({originalSize}) => {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ApiError(
      'workbook_too_large',
      `file unpacks to ${byteCount} bytes; the limit is ${MAX_UNPACKED_MEGABYTES} MB`,
      {maxMegabytes: MAX_UNPACKED_MEGABYTES},
    );
  }
}

/**
 * The number as Excel shows it: 19.99 for a stored 19.989999999999998. A longer
 * number has lost digits, and keeps the exponent that marks it as damaged.
 */
function formatStoredNumber(storedText) {
  const number = Number(Number(storedText).toPrecision(EXCEL_PRECISION));
  return number >= 10 ** EXCEL_PRECISION
    ? number.toExponential().toUpperCase()
    : String(number);
}

function formatCell(value) {
  return value instanceof Date && value.toJSON()
    ? value.toJSON().split('T')[0]
    : String(value ?? '');
}

export async function parseWorkbook(bytes) {
  try {
    assertUnpackedSize(bytes);
    const sheets = await readExcelFile(restoreDisplayedText(bytes), {
      parseNumber: formatStoredNumber,
    });
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data
        .map((values, index) => buildRow(values.map(formatCell), index + 1))
        .filter(Boolean),
    }));
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError(
      'unreadable_spreadsheet',
      `file is not a valid .xlsx workbook: ${error.message}`,
    );
  }
}
