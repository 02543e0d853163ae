// A PostgreSQL statement takes at most 65,535 parameters.
const ROWS_PER_STATEMENT = 1000;

export async function insertRows(db, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insert(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
