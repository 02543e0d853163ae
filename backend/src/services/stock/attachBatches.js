import {randomUUID} from 'node:crypto';
import {and, gt, or} from 'drizzle-orm';
import {insertRows} from '../../database/insertRows.js';
import {ApiError} from '../../errors/ApiError.js';
import {batches} from '../../models/batches.js';
import {getLinePathPrefix} from '../../rules/batchFields.js';
import {getInheritedHold} from '../../rules/batchHolds.js';
import {getUniqueValues, groupBy} from '../../rules/collections.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {addAuditEntry} from '../common/audit.js';
import {matchCompany, matchIds} from '../common/records.js';

function getBatchKey({productId, batchNo, serialNo}) {
  return JSON.stringify([productId, batchNo, serialNo]);
}

function getBatchNoKey({productId, batchNo}) {
  return JSON.stringify([productId, batchNo]);
}

function getSerialKey({productId, serialNo}) {
  return JSON.stringify([productId, serialNo]);
}

function selectRelatedBatches(context, entries) {
  const getValues = name =>
    getUniqueValues(entries.map(entry => entry[name])).filter(Boolean);
  return context.db
    .select()
    .from(batches)
    .where(
      and(
        matchCompany(context, batches),
        matchIds(batches.productId, getValues('productId')),
        or(
          matchIds(batches.batchNo, getValues('batchNo')),
          and(
            matchIds(batches.serialNo, getValues('serialNo')),
            gt(batches.qtyOnHand, 0),
          ),
        ),
      ),
    );
}

function assertUniqueSerials(entries, existingBatches, getPathPrefix) {
  const serialKeys = new Set(
    existingBatches.filter(batch => batch.qtyOnHand > 0).map(getSerialKey),
  );
  for (const [index, entry] of entries.entries()) {
    if (entry.serialNo && serialKeys.has(getSerialKey(entry))) {
      throw new ApiError(
        'duplicate_serial_no',
        `serialNo ${entry.serialNo} is already in stock`,
        {
          serialNo: entry.serialNo,
          fields: {[`${getPathPrefix(index)}serialNo`]: 'duplicate_serial_no'},
        },
      );
    }
    serialKeys.add(getSerialKey(entry));
  }
}

function assertSameDates({batchNo, producedOn, expiresOn}, entry, pathPrefix) {
  if (producedOn !== entry.producedOn || expiresOn !== entry.expiresOn) {
    throw new ApiError(
      'batch_dates_mismatch',
      `batch ${batchNo} has producedOn ${producedOn} and expiresOn ${expiresOn}, not ${entry.producedOn} and ${entry.expiresOn}`,
      {
        batchNo,
        producedOn,
        expiresOn,
        fields: {[`${pathPrefix}batchNo`]: 'batch_dates_mismatch'},
      },
    );
  }
}

function buildBatch(
  context,
  {productId, batchNo, serialNo, producedOn, expiresOn},
  siblings,
) {
  const id = randomUUID();
  const values = {
    productId,
    batchNo,
    serialNo,
    producedOn,
    expiresOn,
    ...getInheritedHold(siblings),
  };
  addAuditEntry(context, {
    table: batches,
    recordId: id,
    action: 'create',
    values,
  });
  return {
    ...values,
    id,
    companyId: context.company.id,
    createdAt: context.now,
    searchKey: normalizeSearchText(`${batchNo} ${serialNo ?? ''}`.trim()),
  };
}

/**
 * Adds `batch` to each entry of incoming goods, creating the new ones empty.
 * The caller has locked the products. `getPathPrefix(index)` locates an entry
 * in the request.
 */
export async function attachBatches(
  context,
  entries,
  getPathPrefix = getLinePathPrefix,
) {
  const existingBatches = await selectRelatedBatches(context, entries);
  assertUniqueSerials(entries, existingBatches, getPathPrefix);

  const batchByKey = new Map(
    existingBatches.map(batch => [getBatchKey(batch), batch]),
  );
  const siblingsByKey = groupBy(existingBatches, getBatchNoKey);
  const newBatches = [];
  for (const [index, entry] of entries.entries()) {
    const key = getBatchKey(entry);
    if (batchByKey.has(key)) {
      assertSameDates(batchByKey.get(key), entry, getPathPrefix(index));
    } else {
      const batch = buildBatch(
        context,
        entry,
        siblingsByKey.get(getBatchNoKey(entry)),
      );
      batchByKey.set(key, batch);
      newBatches.push(batch);
    }
  }
  await insertRows(context.db, batches, newBatches);
  return entries.map(entry => ({
    ...entry,
    batch: batchByKey.get(getBatchKey(entry)),
  }));
}
