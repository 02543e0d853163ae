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

/**
 * Returns an .xlsx file. A sheet is `{name, columns, records}`: `columns` come
 * from `defineColumn`, and each record has its values under their `field`.
 */
export async function writeWorkbook(sheets, language) {
  const bytes = await runWorkerTask(
    WORKER_URL,
    sheets.map(({name, columns, records}) => ({
      name,
      headers: columns.map(column => column.labels[language]),
      numberFormats: columns.map(column => column.type.numberFormat),
      rows: records.map(record => formatRecord(record, columns, language)),
    })),
  );
  return Buffer.from(bytes);
}
