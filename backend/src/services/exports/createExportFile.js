import {writeWorkbook} from '../../spreadsheets/writeWorkbook.js';

/** The result of an export route: one sheet, in the request's `language`. */
export async function createExportFile(
  {query, today},
  {titles, columns},
  records,
) {
  const name = titles[query.language];
  return {
    content: await writeWorkbook([{name, columns, records}], query.language),
    fileName: `${name} ${today}.xlsx`,
  };
}
