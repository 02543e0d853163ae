import {and, eq, getTableName, inArray, lt, or, sql} from 'drizzle-orm';
import {auditEntries} from '../../models/auditEntries.js';
import {groupBy} from '../../rules/collections.js';
import {listRecords, matchFields} from '../common/lists.js';
import {matchCompany} from '../common/records.js';
import {findAuditedTable} from './auditedTables.js';

/** The `{tableName, id}` of the record that gives an entry its name. */
function getNamedRecord({tableName, recordId, parentId}) {
  const {nameColumn, parent} = findAuditedTable(tableName) ?? {};
  return parentId && !nameColumn
    ? {tableName: getTableName(parent.table), id: parentId}
    : {tableName, id: recordId};
}

export async function selectRecordNames(context, tableName, ids) {
  const {table, nameColumn} = findAuditedTable(tableName) ?? {};
  if (!nameColumn) {
    return [];
  }
  return context.db
    .select({id: table.id, name: nameColumn})
    .from(table)
    .where(and(matchCompany(context, table), inArray(table.id, ids)));
}

export async function addRecordNames(context, entries) {
  const nameById = new Map([[context.company.id, context.company.name]]);
  const recordsByTable = groupBy(
    entries.map(getNamedRecord),
    record => record.tableName,
  );
  for (const [tableName, records] of recordsByTable) {
    const ids = records.map(record => record.id);
    for (const {id, name} of await selectRecordNames(context, tableName, ids)) {
      nameById.set(id, name);
    }
  }
  return entries.map(entry => ({
    ...entry,
    recordName: nameById.get(getNamedRecord(entry).id) ?? '',
  }));
}

function matchCreatedUntil(date, timeZone) {
  return lt(
    auditEntries.createdAt,
    sql`(${date}::date + 1)::timestamp at time zone ${timeZone}`,
  );
}

export function matchAuditFilters(context) {
  const {recordId, tableName, action, userId, createdUntil} = context.query;
  return and(
    recordId &&
      or(
        eq(auditEntries.recordId, recordId),
        eq(auditEntries.parentId, recordId),
      ),
    matchFields(auditEntries, {tableName, action, userId}),
    createdUntil && matchCreatedUntil(createdUntil, context.company.timeZone),
  );
}

export function listAuditEntries(context) {
  return listRecords(context, auditEntries, {
    conditions: [matchAuditFilters(context)],
    formatRows: rows => addRecordNames(context, rows),
  });
}
