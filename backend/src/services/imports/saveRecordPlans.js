import {v7 as createAscendingId} from 'uuid';
import {
  insertRows,
  refreshStatistics,
  ROWS_PER_STATEMENT,
  splitIntoChunks,
  updateRows,
} from '../../database/insertRows.js';
import {waitForAll} from '../../database/waitForAll.js';
import {groupBy} from '../../rules/collections.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {addAuditEntry, saveAuditEntries} from '../common/audit.js';

function createEmptyWrites() {
  return {newRows: [], changedRows: [], auditEntries: []};
}

async function buildWrites(context, table, plans, buildSearchKey) {
  const companyId = context.company.id;
  // As text, because JSON.stringify converts a Date anew for every row.
  const createdAt = context.now.toISOString();
  const writes = createEmptyWrites();
  const auditContext = {
    ...context,
    now: createdAt,
    auditEntries: writes.auditEntries,
  };
  for await (const plan of iterateWithYield(plans)) {
    const {id, isNew, previous} = plan;
    const values = plan.getChanges();
    const searchKey = buildSearchKey(isNew ? values : plan.getRecord());
    if (isNew) {
      writes.newRows.push({id, searchKey, companyId, createdAt, ...values});
    } else {
      const version = previous.version + 1;
      writes.changedRows.push({id, searchKey, version, ...values});
    }
    addAuditEntry(auditContext, {
      table,
      recordId: id,
      action: isNew ? 'create' : 'update',
      previousValues: previous,
      values,
    });
  }
  for (const entry of writes.auditEntries) {
    entry.id = createAscendingId();
  }
  return writes;
}

async function saveWrites(
  {db, company},
  table,
  {newRows, changedRows, auditEntries},
) {
  await insertRows(db, table, newRows);
  const rowsByKeys = groupBy(changedRows, row => Object.keys(row).join());
  for (const rows of rowsByKeys.values()) {
    await updateRows(db, table, company.id, rows);
  }
  await saveAuditEntries({db, auditEntries});
}

/** Inserts and updates in bulk, with the versions and audit entries of a form's save. */
export async function saveRecordPlans(context, table, plans, buildSearchKey) {
  const changedPlans = plans.filter(plan => plan.hasChanges());
  let writes = createEmptyWrites();
  for (const chunk of splitIntoChunks(changedPlans, ROWS_PER_STATEMENT)) {
    // The next chunk is built while the database saves the previous one.
    [writes] = await waitForAll([
      buildWrites(context, table, chunk, buildSearchKey),
      saveWrites(context, table, writes),
    ]);
  }
  await saveWrites(context, table, writes);
  if (changedPlans.length > ROWS_PER_STATEMENT) {
    await refreshStatistics(context.db, table);
  }
}
