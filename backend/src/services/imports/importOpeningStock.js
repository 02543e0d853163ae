import {and, eq, sum} from 'drizzle-orm';
import {splitIntoChunks} from '../../database/insertRows.js';
import {batches} from '../../models/batches.js';
import {stockMoves} from '../../models/stockMoves.js';
import {getUniqueValues, groupBy} from '../../rules/collections.js';
import {selectRegistration} from '../../rules/compliance.js';
import {getReceiptErrors} from '../../rules/receipts.js';
import {MAX_QTY} from '../../schemas/fields.js';
import {openingStockRowShape} from '../../schemas/importRows.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {openingStockLayout} from '../../spreadsheets/layouts/openingLayouts.js';
import {selectCertificatesInUse} from '../certificates/certificateQueries.js';
import {matchCompany, matchIds} from '../common/records.js';
import {attachBatches} from '../stock/attachBatches.js';
import {postStockDocument} from '../stock/postStockDocument.js';
import {
  indexProductCertificates,
  lockProductsBySku,
  reportProductChecks,
} from './productLookups.js';
import {runImport} from './runImport.js';

// Keeps each document small enough to open and print on a phone.
const LINES_PER_DOCUMENT = 200;

function getBatchKey({productId, batchNo, serialNo}) {
  return JSON.stringify(
    serialNo ? [productId, null, serialNo] : [productId, batchNo],
  );
}

function findDifferentDate(first, second) {
  return ['producedOn', 'expiresOn'].find(name => first[name] !== second[name]);
}

/** Returns the row as an entry of a receipt, or null after reporting its errors. */
function buildEntry({today}, row, product, report) {
  if (!product || product.archivedAt) {
    report.addError(row, 'sku', product ? 'record_archived' : 'unknown_sku');
    return null;
  }
  const {
    serialNo = null,
    batchNo = serialNo,
    producedOn = null,
    expiresOn = null,
    qty,
    unitCostFen,
  } = row.values;
  const entry = {
    row,
    product,
    productId: product.id,
    batchNo,
    serialNo,
    producedOn,
    expiresOn,
    qty,
    unitCostFen,
  };
  if (!batchNo) {
    report.addError(row, 'batchNo', 'required');
  }
  for (const [field, code] of Object.entries(getReceiptErrors(entry, today))) {
    report.addError(row, field, code);
  }
  return report.hasError(row) ? null : entry;
}

/** Rows of one batch, such as those of two shelves, add up. */
async function collectEntries(context, rows, report) {
  const findProduct = await lockProductsBySku(context, rows);
  const entryByKey = new Map();
  for await (const row of iterateWithYield(rows)) {
    const entry = buildEntry(context, row, findProduct(row.values.sku), report);
    if (!entry) {
      continue;
    }
    const firstEntry = entryByKey.get(getBatchKey(entry));
    const differentDate = firstEntry && findDifferentDate(firstEntry, entry);
    if (!firstEntry) {
      entryByKey.set(getBatchKey(entry), entry);
    } else if (entry.serialNo) {
      report.addError(row, 'serialNo', 'duplicate_row', firstEntry.row);
    } else if (differentDate) {
      report.addError(row, differentDate, 'conflicting_value', firstEntry.row);
    } else if (firstEntry.unitCostFen !== entry.unitCostFen) {
      report.addError(row, 'unitCostFen', 'conflicting_value', firstEntry.row);
    } else if (firstEntry.qty + entry.qty > MAX_QTY) {
      report.addError(row, 'qty', 'too_large');
    } else {
      firstEntry.qty += entry.qty;
    }
  }
  return [...entryByKey.values()];
}

async function loadBatchesByKey(context, entries) {
  const productIds = getUniqueValues(entries.map(entry => entry.productId));
  const rows = await context.db
    .select({batch: batches, openingQty: sum(stockMoves.delta).mapWith(Number)})
    .from(batches)
    .leftJoin(
      stockMoves,
      and(
        matchCompany(context, stockMoves),
        eq(stockMoves.batchId, batches.id),
        eq(stockMoves.reason, 'opening_stock'),
      ),
    )
    .where(
      and(
        matchCompany(context, batches),
        matchIds(batches.productId, productIds),
      ),
    )
    .groupBy(batches.companyId, batches.id);
  return new Map(
    rows.map(({batch, openingQty}) => [
      getBatchKey(batch),
      {...batch, openingQty},
    ]),
  );
}

// A batch that is on record changes only by a stock document, never by an import.
function checkStoredBatch(entry, batch, report) {
  const differentDate = findDifferentDate(entry, batch);
  if (entry.batchNo !== batch.batchNo) {
    report.addError(entry.row, 'serialNo', 'duplicate_serial_no');
  } else if (differentDate) {
    report.addError(entry.row, differentDate, 'batch_dates_mismatch');
  } else if (entry.qty !== batch.openingQty && entry.qty !== batch.qtyOnHand) {
    report.addError(entry.row, 'qty', 'batch_exists');
  }
}

function buildRegistrationCheck({today}, product, certificates) {
  const {status, certificate} = selectRegistration(
    product,
    certificates,
    today,
  );
  return {
    requirement: 'registration',
    ownerId: product.id,
    status,
    certificateNumber: certificate?.number,
  };
}

async function saveEntries(context, entries, getCertificates) {
  const batchEntries = await attachBatches(context, entries);
  for (const chunk of splitIntoChunks(batchEntries, LINES_PER_DOCUMENT)) {
    await postStockDocument(context, {
      reason: 'opening_stock',
      moves: chunk.map(({product, batch, qty, unitCostFen}) => ({
        product,
        batch,
        delta: qty,
        unitCostFen,
      })),
      checks: chunk.map(({product}) =>
        buildRegistrationCheck(context, product, getCertificates(product)),
      ),
    });
  }
}

async function planImport(context, rows, report) {
  for (const row of rows.filter(({values}) => values.qty === 0)) {
    report.addUnchanged(row);
  }
  const stockedRows = rows.filter(({values}) => values.qty > 0);
  const entries = await collectEntries(context, stockedRows, report);
  const batchByKey = await loadBatchesByKey(context, entries);

  const newEntries = [];
  for await (const entry of iterateWithYield(entries)) {
    const batch = batchByKey.get(getBatchKey(entry));
    if (batch) {
      checkStoredBatch(entry, batch, report);
    } else {
      newEntries.push(entry);
    }
    const name = `${entry.product.name} · ${entry.serialNo ?? entry.batchNo} × ${entry.qty}`;
    report.addOutcome(entry.row, {name, isNew: !batch});
  }

  const getCertificates = indexProductCertificates(
    await selectCertificatesInUse(context, 'product'),
  );
  const entriesByProduct = groupBy(entries, entry => entry.product);
  for await (const [product, [{row}]] of iterateWithYield(entriesByProduct)) {
    reportProductChecks(context, report, row, {
      product,
      certificates: getCertificates(product),
    });
  }
  return () => saveEntries(context, newEntries, getCertificates);
}

export function importOpeningStock(context) {
  return runImport(context, {
    layout: openingStockLayout,
    rowShape: openingStockRowShape,
    planImport,
  });
}
