import {randomUUID} from 'node:crypto';
import {
  insertRows,
  refreshStatistics,
  ROWS_PER_STATEMENT,
  splitIntoChunks,
  updateRows,
} from '../../database/insertRows.js';
import {getUniqueValues, groupBy} from '../../rules/collections.js';
import {normalizeText} from '../../spreadsheets/cellText.js';
import {addAuditEntry, saveAuditEntries} from '../common/audit.js';
import {iterateWithYield} from './iterateWithYield.js';

function getComparableValue(value) {
  if (Array.isArray(value)) {
    return getUniqueValues(value).sort().join();
  }
  return typeof value === 'string' ? normalizeText(value) : value;
}

function isSameValue(first, second) {
  return (
    first === second || getComparableValue(first) === getComparableValue(second)
  );
}

export function hasSameValues(record, values) {
  return Object.entries(values).every(([name, value]) =>
    isSameValue(record[name], value),
  );
}

/** What a file says about one record, which `previous` holds unless it is new. */
export class RecordPlan {
  values = {};

  /** `row` is the first row that names the record. */
  constructor(row, previous) {
    this.row = row;
    this.previous = previous;
    this.isNew = !previous;
    this.id = previous?.id ?? randomUUID();
  }

  /** Adds defined `values`, and returns the names of those that contradict an earlier row. */
  mergeValues(values) {
    const conflictingNames = [];
    for (const [name, value] of Object.entries(values)) {
      if (value === undefined) {
        continue;
      }
      if (this.values[name] === undefined) {
        this.values[name] = value;
      } else if (!isSameValue(this.values[name], value)) {
        conflictingNames.push(name);
      }
    }
    return conflictingNames;
  }

  getChanges() {
    return Object.fromEntries(
      Object.entries(this.values).filter(
        ([name, value]) => !isSameValue(this.previous?.[name], value),
      ),
    );
  }

  getChangedNames() {
    return Object.keys(this.isNew ? this.values : this.getChanges());
  }

  /** The record as it will be, without the defaults of a new one. */
  getRecord() {
    return {...this.previous, ...this.values, id: this.id};
  }
}

async function buildWrites(context, table, plans, buildSearchKey) {
  const companyId = context.company.id;
  // As text, because JSON.stringify converts a Date anew for every row.
  const createdAt = context.now.toISOString();
  const writes = {newRows: [], changedRows: [], auditEntries: []};
  const auditContext = {
    ...context,
    now: createdAt,
    auditEntries: writes.auditEntries,
  };
  for await (const plan of iterateWithYield(plans)) {
    const {id, isNew, previous} = plan;
    const values = isNew ? plan.values : plan.getChanges();
    if (Object.keys(values).length === 0) {
      continue;
    }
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

// Promise.all alone would let a write continue after the transaction's rollback.
async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Inserts and updates in bulk, with the versions and audit entries of a form's save. */
export async function saveRecordPlans(context, table, plans, buildSearchKey) {
  let writes = {newRows: [], changedRows: [], auditEntries: []};
  for (const chunk of splitIntoChunks(plans, ROWS_PER_STATEMENT)) {
    // The next chunk is built while the database saves the previous one.
    [writes] = await waitForAll([
      buildWrites(context, table, chunk, buildSearchKey),
      saveWrites(context, table, writes),
    ]);
  }
  await saveWrites(context, table, writes);
  if (plans.length > ROWS_PER_STATEMENT) {
    await refreshStatistics(context.db, table);
  }
}
