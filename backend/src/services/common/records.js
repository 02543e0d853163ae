import {and, eq, getTableName, sql} from 'drizzle-orm';
import {incrementBy, insertRow, updateRow} from '../../database/insertRows.js';
import {
  getColumnList,
  prepareStatement,
  runCachedStatement,
  runPreparedStatement,
} from '../../database/statements.js';
import {ApiError} from '../../errors/ApiError.js';
import {indexById} from '../../rules/collections.js';
import {addAuditEntry} from './audit.js';

// Up to this many ids, an index lookup is the best plan whatever their values.
const MAX_LOOKUP_ID_COUNT = 200;

export const COMPANY_ID = sql.placeholder('companyId');

export function matchCompany(context, table) {
  return eq(table.companyId, context.company.id);
}

export function matchRecord(context, table, id) {
  return and(matchCompany(context, table), eq(table.id, id));
}

/**
 * Matches the keys in the array of `placeholderName`. The subquery hides their
 * number, for which PostgreSQL would plan the statement again on each call.
 */
export function matchKeys(column, placeholderName) {
  const keys = sql.placeholder(placeholderName);
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${keys}::${arrayType})::${arrayType})`;
}

/** Like `inArray`, but with one parameter, so that the statement can be reused. */
export function matchIds(column, ids) {
  // PostgreSQL plans `any` again for each call.
  return ids.length === 1
    ? eq(column, ids[0])
    : sql`${column} = any(${sql.param(ids)})`;
}

function buildSelect(table, companyId, condition, clauses) {
  return sql`select ${getColumnList(table)} from ${table}
    where ${table.companyId} = ${companyId} and ${condition} ${clauses}`;
}

/** The company's rows of `table` that match `condition`, which is a lookup by an indexed key. */
export function selectRecords(context, table, condition, clauses) {
  return runPreparedStatement(
    context.db,
    buildSelect(table, context.company.id, condition, clauses),
  );
}

/**
 * `selectRecords` for a frequent lookup, which is built only once. Returns
 * `(context, placeholderValues) => rows`.
 */
export function prepareLookup(table, condition, clauses) {
  const statement = buildSelect(table, COMPANY_ID, condition, clauses);
  const runLookup = prepareStatement(statement);
  return (context, placeholderValues) =>
    runLookup(context.db, {
      companyId: context.company.id,
      ...placeholderValues,
    });
}

function selectByIds(context, table, ids, {scope, lock}) {
  const clauses = lock ? 'order by id for no key update' : 'order by id';
  if (scope || ids.length > MAX_LOOKUP_ID_COUNT) {
    const condition = and(matchIds(table.id, ids), scope);
    return selectRecords(context, table, condition, sql.raw(clauses));
  }
  return runCachedStatement(
    context.db,
    `select ${getTableName(table)} ${clauses}`,
    () =>
      buildSelect(
        table,
        COMPANY_ID,
        matchKeys(table.id, 'ids'),
        sql.raw(clauses),
      ),
    {companyId: context.company.id, ids},
  );
}

/**
 * Returns a Map by id. Throws `not_found` for an id outside the company or the
 * `scope` condition. `lock` locks in id order, which prevents deadlocks.
 */
export async function getRecords(
  context,
  table,
  ids,
  {scope, lock = false} = {},
) {
  const recordById = indexById(
    await selectByIds(context, table, ids, {scope, lock}),
  );

  const missingId = ids.find(id => !recordById.has(id));
  if (missingId) {
    const tableName = getTableName(table);
    throw new ApiError(
      'not_found',
      `id ${missingId} was not found in ${tableName}`,
      {
        tableName,
        id: missingId,
      },
    );
  }
  return recordById;
}

export async function getRecord(context, table, id, options) {
  const recordById = await getRecords(context, table, [id], options);
  return recordById.get(id);
}

/** A key of `values` that is not a column of `table` is only audited. */
export async function insertRecord(context, table, values) {
  const record = await insertRow(context.db, table, {
    ...values,
    companyId: context.company.id,
    createdAt: context.now,
  });
  addAuditEntry(context, {
    table,
    recordId: record.id,
    action: 'create',
    values,
  });
  return record;
}

/** Applies a user's change: increments `version` and adds an audit entry. */
export function updateRecord(
  context,
  table,
  record,
  values,
  action = 'update',
) {
  addAuditEntry(context, {
    table,
    recordId: record.id,
    action,
    previousValues: record,
    values,
  });
  return updateDerivedValues(context, table, record.id, {
    ...values,
    version: incrementBy(1),
  });
}

/**
 * Applies the side effect of another record's change. Devices pull it, but
 * `version` stays, so it cannot conflict with a user's edit.
 */
export function updateDerivedValues(context, table, id, values) {
  return updateRow(context.db, table, context.company.id, {...values, id});
}

/** `current` is the record in its API form. An undefined version is not checked. */
export function assertVersion(current, expectedVersion) {
  if (expectedVersion !== undefined && expectedVersion !== current.version) {
    throw new ApiError(
      'version_conflict',
      `version ${expectedVersion} does not match the current version ${current.version}`,
      {current},
    );
  }
}

export function assertNotArchived({id, name, archivedAt}) {
  if (archivedAt) {
    throw new ApiError(
      'record_archived',
      `record ${id} (${name}) is archived`,
      {id, name},
    );
  }
}

/** Replaces a requested `archivedAt` with the server's time. */
export function resolveArchivedAt(context, record, requestedValue) {
  return requestedValue ? (record.archivedAt ?? context.now) : requestedValue;
}
