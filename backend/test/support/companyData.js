import {database} from './testServer.js';

export async function queryRows(statement, values) {
  const {rows} = await database.pool.query(statement, values);
  return rows;
}

const companyTables = await queryRows(
  `select table_name as name from information_schema.columns
   where table_schema = 'public' and column_name = 'company_id'`,
);

const SELECT_COMPANY_ROWS = [
  `select 'companies' as name, to_jsonb(t) as content from companies t where id = $1`,
  ...companyTables.map(
    ({name}) =>
      `select '${name}', to_jsonb(t) from ${name} t where company_id = $1`,
  ),
].join(' union all ');

/** Every row of the company, as its table's `name` and its `content`. */
export function selectCompanyRows(companyId) {
  return queryRows(SELECT_COMPANY_ROWS, [companyId]);
}

/** Every row of the company in every table, each as a line of text. */
export async function dumpCompanyRows(companyId, pool = database.pool) {
  const {rows} = await pool.query(
    `select name || ' ' || content::text as line from (${SELECT_COMPANY_ROWS}) r order by line`,
    [companyId],
  );
  return rows.map(row => row.line);
}
