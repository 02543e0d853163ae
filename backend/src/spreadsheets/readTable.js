import {ApiError} from '../errors/ApiError.js';
import {MAX_UNPACKED_MEGABYTES} from './limits.js';
import {runWorkerTask} from './workerTasks.js';

const WORKER_URL = new URL('./readTableWorker.js', import.meta.url);
const MAX_HEAP_MEGABYTES = 200;
const TIMEOUT_MS = 30_000;
const RESOURCE_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/**
 * Finds the table in an .xlsx or CSV file. Every cell is text. The header is
 * the row with most `knownHeaders`, which are in `normalizeHeader` form.
 *
 * @returns {Promise<{
 *   sheetName: string | null,
 *   headerRowNumber: number,
 *   columnNames: string[],
 *   rows: {rowNumber: number, cells: string[]}[],
 *   skippedRowNumbers: number[],
 * }>}
 */
export async function readTable({bytes, encoding, knownHeaders}) {
  try {
    return await runWorkerTask(
      WORKER_URL,
      {bytes, encoding, knownHeaders},
      {
        resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES},
        signal: AbortSignal.timeout(TIMEOUT_MS),
      },
    );
  } catch (error) {
    if (!RESOURCE_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    throw new ApiError(
      'workbook_too_large',
      `reading file needs more than ${MAX_HEAP_MEGABYTES} MB or ${TIMEOUT_MS} ms`,
      {maxMegabytes: MAX_UNPACKED_MEGABYTES},
    );
  }
}
