import {writeWorkbook} from '../../spreadsheets/writeWorkbook.js';
import {assertRowCount} from './exportQueries.js';

/**
 * The result of an export route, in the request's `language`. Each of `sheets`
 * is a layout with its `records`; the first names the file.
 */
export async function createWorkbookFile({query: {language}, today}, sheets) {
  assertRowCount(Math.max(...sheets.map(({records}) => records.length)));
  const namedSheets = sheets.map(sheet => ({
    ...sheet,
    name: sheet.titles[language],
  }));
  return {
    content: await writeWorkbook(namedSheets, language),
    fileName: `${namedSheets[0].name} ${today}.xlsx`,
  };
}

/** The same for a single sheet. */
export function createExportFile(context, layout, records) {
  return createWorkbookFile(context, [{...layout, records}]);
}
