import {setImmediate} from 'node:timers/promises';
import {runWorkerTask} from './workerTasks.js';

export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORKER_URL = new URL('./writeWorkbookWorker.js', import.meta.url);

// Other requests are served between the turns.
const ROWS_PER_TURN = 1000;

function formatRecord(record, columns, language) {
  return columns.map(({field, type}) => {
    const value = record[field] ?? null;
    return value === null ? null : type.format(value, language);
  });
}

async function formatSheet({name, columns, records}, language) {
  const rows = [];
  for (const record of records) {
    rows.push(formatRecord(record, columns, language));
    if (rows.length % ROWS_PER_TURN === 0) {
      await setImmediate();
    }
  }
  return {
    name,
    headers: columns.map(column => column.labels[language]),
    numberFormats: columns.map(column => column.type.numberFormat),
    rows,
  };
}

/**
 * Returns an .xlsx file. A sheet is `{name, columns, records}`: `columns` come
 * from `defineColumn`, and each record has its values under their `field`.
 */
export async function writeWorkbook(sheets, language) {
  const formattedSheets = await Promise.all(
    sheets.map(sheet => formatSheet(sheet, language)),
  );
  return Buffer.from(await runWorkerTask(WORKER_URL, formattedSheets));
}
