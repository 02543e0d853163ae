import {isDeepStrictEqual} from 'node:util';
import {getTableName} from 'drizzle-orm';
import {insertRows} from '../../database/insertRows.js';
import {auditEntries} from '../../models/auditEntries.js';
import {findAuditedTable, UNAUDITED_FIELDS} from '../audit/auditedTables.js';

function getFieldChanges(previousValues, values) {
  const changes = {};
  for (const [name, value] of Object.entries(values)) {
    const previousValue = previousValues[name] ?? null;
    const isChanged =
      value !== undefined && !isDeepStrictEqual(previousValue, value);
    if (isChanged && !UNAUDITED_FIELDS.has(name)) {
      changes[name] = {from: previousValue, to: value};
    }
  }
  return changes;
}

function getParentId(tableName, record) {
  const parent = findAuditedTable(tableName)?.parent;
  return parent ? record[parent.field] : null;
}

/** Adds an entry that is saved with the command's transaction. */
export function addAuditEntry(
  context,
  {table, recordId, action, previousValues = {}, values = {}},
) {
  const tableName = getTableName(table);
  context.auditEntries.push({
    companyId: context.company.id,
    userId: context.user.id,
    createdAt: context.now,
    tableName,
    recordId,
    parentId: getParentId(tableName, {...previousValues, ...values}),
    action,
    changes: getFieldChanges(previousValues, values),
  });
}

/** Saves the entries that were added since the last call. */
export function saveAuditEntries(context) {
  return insertRows(context.db, auditEntries, context.auditEntries.splice(0));
}
