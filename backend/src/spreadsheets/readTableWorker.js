import {ApiError} from '../errors/ApiError.js';
import {extractTable, selectSheet} from './extractTable.js';
import {serveWorkerTask} from './workerTasks.js';

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files, and of .xlsx files with a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function parseSheet({bytes, encoding, knownHeaders}) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError(
      'legacy_workbook',
      'file is an .xls or password-protected workbook; expected .xlsx or CSV',
    );
  }
  if (signature === ZIP_SIGNATURE) {
    const {parseWorkbook} = await import('./parseWorkbook.js');
    return selectSheet(await parseWorkbook(bytes), knownHeaders);
  }
  const {parseCsv} = await import('./parseCsv.js');
  return parseCsv(bytes, encoding, knownHeaders);
}

await serveWorkerTask(async input =>
  extractTable(await parseSheet(input), input.knownHeaders),
);
