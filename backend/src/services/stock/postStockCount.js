import {createFieldError} from '../../errors/ApiError.js';
import {batches} from '../../models/batches.js';
import {stockCounts} from '../../models/stockCounts.js';
import {getUniqueValues} from '../../rules/collections.js';
import {
  assertCountLine,
  assertCurrentCount,
  buildAdjustmentMove,
  hasDifference,
} from '../../rules/stockCounts.js';
import {getRecords} from '../common/records.js';
import {lockDescribedBatches} from './lockDescribedBatches.js';
import {postStockDocument} from './postStockDocument.js';
import {formatStockCount} from './stockCountQueries.js';
import {lockBatches, lockProducts} from './stockLocks.js';
import {auditBatchMove} from './updateBatches.js';

/** The counted lines and found batches of the request, as count lines. */
async function lockCountLines(context) {
  const {lines, foundBatches} = context.body;
  const countedLines = lines
    .map((line, index) => ({...line, path: `lines.${index}`}))
    .filter(line => line.countedQty !== null);
  const batchIds = countedLines.map(line => line.batchId);

  const unlockedBatchById = await getRecords(context, batches, batchIds);
  const productById = await lockProducts(
    context,
    [...unlockedBatchById.values(), ...foundBatches].map(
      batch => batch.productId,
    ),
  );
  const batchById = await lockBatches(context, batchIds);
  const foundEntries = await lockDescribedBatches(
    context,
    foundBatches.map(entry => ({
      ...entry,
      product: productById.get(entry.productId),
    })),
    index => `foundBatches.${index}.`,
  );

  return [
    ...countedLines.map(line => {
      const batch = batchById.get(line.batchId);
      return {...line, batch, product: productById.get(batch.productId)};
    }),
    ...foundEntries.map(({product, batch, qty, reason}, index) => ({
      product,
      batch,
      expectedQty: 0,
      countedQty: qty,
      reason,
      path: `foundBatches.${index}`,
    })),
  ];
}

function assertDistinctBatches(lines) {
  const batchCount = getUniqueValues(lines.map(line => line.batch.id)).length;
  if (batchCount === 0) {
    throw createFieldError('lines', 'required', 'no line has a countedQty');
  }
  if (batchCount < lines.length) {
    throw createFieldError(
      'lines',
      'invalid',
      `${lines.length} counted lines name only ${batchCount} distinct batches`,
    );
  }
}

function buildStoredLine({product, batch, expectedQty, countedQty, reason}) {
  const {sku, name, spec, unit} = product;
  const {id: batchId, productId, batchNo, serialNo} = batch;
  return {
    productId,
    sku,
    name,
    spec,
    unit,
    batchId,
    batchNo,
    serialNo,
    expectedQty,
    countedQty,
    reason,
  };
}

export async function postStockCount(context) {
  const {db, company, user, now} = context;
  const lines = await lockCountLines(context);
  assertDistinctBatches(lines);
  assertCurrentCount(lines);
  lines.forEach(assertCountLine);

  const moves = lines.filter(hasDifference).map(buildAdjustmentMove);
  const {id, documentNo} = await postStockDocument(context, {
    reason: 'adjust',
    moves,
  });
  moves.forEach(move => auditBatchMove(context, 'adjust', move));
  const [stockCount] = await db
    .insert(stockCounts)
    .values({
      id,
      companyId: company.id,
      createdAt: now,
      userId: user.id,
      documentNo,
      lines: lines.map(buildStoredLine),
    })
    .returning();
  return formatStockCount(stockCount);
}
