import {sql} from 'drizzle-orm';
import {truncateText} from '../../spreadsheets/cellText.js';
import {readTable} from '../../spreadsheets/readTable.js';
import {ImportReport} from './ImportReport.js';
import {mapColumns} from './mapColumns.js';
import {parseRows} from './parseRows.js';

const MAX_SAMPLE_LENGTH = 40;

// Two uploads of one file must not both find its records missing.
function lockCompanyImports({db, company}) {
  return db.execute(
    sql`select pg_advisory_xact_lock(hashtext('imports'), hashtext(${company.id}))`,
  );
}

function describeColumns({columnNames, rows}, columnIndexByField) {
  const fieldByIndex = new Map(
    [...columnIndexByField].map(([field, index]) => [index, field]),
  );
  return columnNames.map((columnName, index) => ({
    columnName,
    field: fieldByIndex.get(index) ?? null,
    sampleText: truncateText(
      rows.find(row => row.cells[index])?.cells[index] ?? '',
      MAX_SAMPLE_LENGTH,
    ),
  }));
}

/**
 * Reads the uploaded file, and saves all of it or nothing.
 * `planImport(context, rows, report)` checks the rows without writing, and
 * returns the function that saves them.
 */
export async function runImport(context, {layout, rowShape, planImport}) {
  const {file, body, query} = context;
  await lockCompanyImports(context);
  const table = await readTable({
    bytes: file.buffer,
    encoding: body.encoding,
    knownHeaders: new Set(
      layout.columns.flatMap(column => column.knownHeaders),
    ),
  });
  const columnIndexByField = mapColumns(
    table.columnNames,
    layout.columns,
    body.columnMapping,
  );

  const report = new ImportReport(table, columnIndexByField);
  const rows = await parseRows(table, {layout, rowShape}, report);
  const saveImport = await planImport(context, rows, report);
  const summary = report.getSummary({isDryRun: query.dryRun});
  if (summary.isImported) {
    await saveImport();
  }
  return {
    ...summary,
    sheetName: table.sheetName,
    skippedRowNumbers: table.skippedRowNumbers,
    columns: describeColumns(table, columnIndexByField),
    fields: layout.columns.map(({field, labels, type, isRequired}) => ({
      field,
      labels,
      hints: type.hint,
      isRequired,
    })),
  };
}
