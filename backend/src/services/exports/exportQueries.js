import {and, gte, lt, lte, sql} from 'drizzle-orm';
import {splitIntoChunks} from '../../database/insertRows.js';
import {ApiError} from '../../errors/ApiError.js';
import {users} from '../../models/users.js';
import {getUniqueValues, indexById} from '../../rules/collections.js';
import {MAX_ROW_COUNT} from '../../spreadsheets/limits.js';
import {matchCompany, matchIds, selectRecords} from '../common/records.js';

// Other requests are served between the chunks.
const IDS_PER_QUERY = 1000;

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError(
      'export_too_large',
      `rowCount exceeds maxRowCount ${MAX_ROW_COUNT}`,
      {maxRowCount: MAX_ROW_COUNT},
    );
  }
}

/** Concatenates the results of `selectChunk` for the distinct, non-null `ids`. */
export async function selectInChunks(ids, selectChunk) {
  const uniqueIds = getUniqueValues(ids.filter(Boolean));
  const results = [];
  for (const chunk of splitIntoChunks(uniqueIds, IDS_PER_QUERY)) {
    results.push(await selectChunk(chunk));
  }
  return results.flat();
}

/** Returns a Map by id, without the ids outside the company or `scope`. */
async function loadByIds(context, table, ids, scope) {
  const rows = await selectInChunks(ids, chunk =>
    selectRecords(context, table, and(matchIds(table.id, chunk), scope)),
  );
  return indexById(rows);
}

/** Returns a Map by id of the `table` records that `rows` name in `field`. */
export function loadReferences(context, table, rows, field) {
  return loadByIds(
    context,
    table,
    rows.map(row => row[field]),
  );
}

/** The records in `body.ids`, in that order. A missing record refuses the export. */
export async function loadSelection(context, table, scope) {
  const ids = getUniqueValues(context.body.ids);
  assertRowCount(ids.length);
  const recordById = await loadByIds(context, table, ids, scope);
  if (recordById.size < ids.length) {
    throw new ApiError(
      'export_out_of_date',
      `${ids.length - recordById.size} of ${ids.length} ids were not found`,
    );
  }
  return ids.map(id => recordById.get(id));
}

/** The rows that match `conditions`. Checks the row limit before it loads them. */
export async function selectRows(context, table, {conditions, orderBy}) {
  const keys = await context.db
    .select({id: table.id})
    .from(table)
    .where(and(matchCompany(context, table), ...conditions))
    .orderBy(...orderBy, table.id)
    .limit(MAX_ROW_COUNT + 1);
  assertRowCount(keys.length);
  const rowById = await loadReferences(context, table, keys, 'id');
  // The lines of a draft can be replaced between the two queries.
  return keys.flatMap(({id}) => rowById.get(id) ?? []);
}

/** Matches the rows whose `column` refers to one of `parents`. */
export function matchParents(column, parents) {
  return matchIds(
    column,
    parents.map(({id}) => id),
  );
}

/** Matches a date `column` from `query.startOn` to `query.endOn`, inclusive. */
export function matchDatePeriod({query: {startOn, endOn}}, column) {
  return and(gte(column, startOn), lte(column, endOn));
}

/** The same for a timestamp, in the company's time zone. Either end may be open. */
export function matchInstantPeriod(
  {query: {startOn, endOn}, company: {timeZone}},
  column,
) {
  return and(
    startOn &&
      gte(column, sql`${startOn}::date::timestamp at time zone ${timeZone}`),
    endOn &&
      lt(column, sql`(${endOn}::date + 1)::timestamp at time zone ${timeZone}`),
  );
}

export async function loadUserNamesById(context) {
  const team = await context.db
    .select()
    .from(users)
    .where(matchCompany(context, users));
  return new Map(team.map(user => [user.id, user.displayName]));
}
