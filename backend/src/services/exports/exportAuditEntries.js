import {desc} from 'drizzle-orm';
import {auditEntries} from '../../models/auditEntries.js';
import {getUniqueValues} from '../../rules/collections.js';
import {getLocalDateTime} from '../../rules/dates.js';
import {auditLayout} from '../../spreadsheets/layouts/auditLayout.js';
import {
  addRecordNames,
  matchAuditFilters,
  selectRecordNames,
} from '../audit/auditQueries.js';
import {createExportFile} from './createExportFile.js';
import {describeChanges, listReferencedIds} from './describeChanges.js';
import {
  loadUserNamesById,
  matchInstantPeriod,
  selectInChunks,
  selectRows,
} from './exportQueries.js';

const REFERENCED_TABLE_NAMES = [
  'batches',
  'certificates',
  'customers',
  'opportunities',
  'orders',
  'partners',
  'products',
];

/** The names of the users, the company and the records that `entries` refer to. */
async function loadNamesById(context, entries) {
  const namesById = await loadUserNamesById(context);
  namesById.set(context.company.id, context.company.name);
  const ids = getUniqueValues(entries.flatMap(listReferencedIds));
  for (const tableName of REFERENCED_TABLE_NAMES) {
    const records = await selectInChunks(
      ids.filter(id => !namesById.has(id)),
      chunk => selectRecordNames(context, tableName, chunk),
    );
    for (const {id, name} of records) {
      namesById.set(id, name);
    }
  }
  return namesById;
}

async function describeEntries(context, rows) {
  const {timeZone} = context.company;
  const {language} = context.query;
  const namesById = await loadNamesById(context, rows);
  const entries = await addRecordNames(context, rows);
  return entries.map(entry => ({
    ...entry,
    createdAt: getLocalDateTime(entry.createdAt, timeZone),
    userName: namesById.get(entry.userId),
    changes: describeChanges(entry, {language, timeZone, namesById}),
  }));
}

export async function exportAuditEntries(context) {
  const rows = await selectRows(context, auditEntries, {
    conditions: [
      matchAuditFilters(context),
      matchInstantPeriod(context, auditEntries.createdAt),
    ],
    orderBy: [desc(auditEntries.createdAt)],
  });
  const records = await selectInChunks(rows, chunk =>
    describeEntries(context, chunk),
  );
  return createExportFile(context, auditLayout, records);
}
