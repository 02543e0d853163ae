import {and, eq} from 'drizzle-orm';
import {batches, isStockedOrHeld} from '../../models/batches.js';
import {stockMoves} from '../../models/stockMoves.js';
import {getAllowedBatchActions} from '../../rules/batchActions.js';
import {hasPermission} from '../../rules/permissions.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {formatStockMoves} from './formatStockMoves.js';

export function formatBatch(batch, reader) {
  const allowedActions = getAllowedBatchActions(batch, reader);
  return hasPermission(reader, 'stock.read')
    ? {...batch, allowedActions}
    : {
        ...batch,
        allowedActions,
        qtyOnHand: null,
        quarantinedQty: null,
        unitCostFen: null,
      };
}

/** A batch and the other serial numbers of its batch number. */
export function selectSiblingBatches(context, {productId, batchNo}) {
  return context.db
    .select()
    .from(batches)
    .where(
      and(
        matchCompany(context, batches),
        eq(batches.productId, productId),
        eq(batches.batchNo, batchNo),
      ),
    );
}

/** The batches that are released and traced with `batch`: its siblings in a recall. */
export async function selectAffectedBatches(context, batch) {
  return batch.holdStatus === 'recalled'
    ? selectSiblingBatches(context, batch)
    : [batch];
}

export function listBatches(context) {
  const {productId, batchNo, serialNo, holdStatus} = context.query;
  return listRecords(context, batches, {
    conditions: [
      matchFields(batches, {productId, batchNo, serialNo, holdStatus}),
    ],
    isRetained: isStockedOrHeld,
    formatRows: rows => rows.map(row => formatBatch(row, context.user)),
  });
}

export async function getBatch(context) {
  return formatBatch(
    await getRecord(context, batches, context.params.id),
    context.user,
  );
}

export function listStockMoves(context) {
  const {productId, batchId, orderId, userId, reason} = context.query;
  return listRecords(context, stockMoves, {
    conditions: [
      matchFields(stockMoves, {productId, batchId, orderId, userId, reason}),
    ],
    formatRows: rows => formatStockMoves(context, rows),
  });
}

export async function getStockMove(context) {
  const row = await getRecord(context, stockMoves, context.params.id);
  const [move] = await formatStockMoves(context, [row]);
  return move;
}
