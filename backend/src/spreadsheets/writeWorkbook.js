import {iterateWithYield} from './iterateWithYield.js';
import {runWorkerTask} from './workerTasks.js';

export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORKER_URL = new URL('./writeWorkbookWorker.js', import.meta.url);

function formatRecord(record, columns, language) {
  return columns.map(({field, type}) => {
    const value = record[field] ?? null;
    return value === null ? null : type.format(value, language);
  });
}

async function formatSheet({name, columns, records}, language) {
  const rows = [];
  for await (const record of iterateWithYield(records)) {
    rows.push(formatRecord(record, columns, language));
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
