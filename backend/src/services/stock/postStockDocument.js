import {randomUUID} from 'node:crypto';
import {
  incrementBy,
  insertRows,
  updateRows,
} from '../../database/insertRows.js';
import {waitForAll} from '../../database/waitForAll.js';
import {batches} from '../../models/batches.js';
import {stockDocuments, stockMoves} from '../../models/stockMoves.js';
import {getUniqueValues, groupBy, sumBy} from '../../rules/collections.js';
import {addAuditEntry} from '../common/audit.js';
import {allocateDocumentNo} from '../common/documentNumbers.js';
import {buildDocumentSnapshot} from './documentSnapshot.js';
import {refreshProductStock} from './refreshProductStock.js';
import {updateBatchCosts} from './updateBatchCosts.js';

const NUMBER_PREFIX_BY_REASON = {
  receive: 'GR',
  ship: 'DN',
  adjust: 'SC',
  customer_return: 'CR',
  supplier_return: 'SR',
  dispose: 'DS',
  opening_stock: 'OS',
  correction: 'RC',
};

function updateBatchQuantities({db, company}, moves) {
  const changes = [...groupBy(moves, move => move.batch.id)].map(
    ([id, batchMoves]) => ({
      id,
      qtyOnHand: incrementBy(sumBy(batchMoves, move => move.delta)),
      quarantinedQty: incrementBy(
        sumBy(batchMoves, move => move.quarantineDelta ?? 0),
      ),
    }),
  );
  return updateRows(db, batches, company.id, changes);
}

/**
 * The only way that stock changes: writes a numbered document and its moves,
 * and updates the locked batches and products.
 *
 * A move is `{product, batch, delta, quarantineDelta?, orderLine?, note?}`,
 * with `unitCostFen` if opening stock has a known cost.
 * `details` go into the snapshot: the compliance `checks`, `counterparty`, a
 * receipt's `refusals` and `transport`, and a shipment's `delivery`.
 */
export async function postStockDocument(
  context,
  {reason, moves, order, ...details},
) {
  const {db, company, user, now, today} = context;
  const id = randomUUID();
  const sharedValues = {
    companyId: company.id,
    createdAt: now,
    userId: user.id,
    orderId: order?.id,
    reason,
  };

  const snapshot = await buildDocumentSnapshot(context, {
    moves,
    order,
    ...details,
  });
  await updateBatchCosts(context, reason, moves);
  const [, documentNo] = await waitForAll([
    updateBatchQuantities(context, moves),
    allocateDocumentNo(context, NUMBER_PREFIX_BY_REASON[reason]),
  ]);

  const document = {
    ...sharedValues,
    id,
    documentNo,
    postedOn: today,
    customerId: order?.customerId,
    snapshot,
  };
  const moveRows = moves.map(move => ({
    ...sharedValues,
    documentId: id,
    batchId: move.batch.id,
    productId: move.product.id,
    orderLineId: move.orderLine?.id,
    delta: move.delta,
    note: move.note,
  }));
  const productIds = getUniqueValues(moves.map(move => move.product.id));
  await waitForAll([
    insertRows(db, stockDocuments, [document]),
    insertRows(db, stockMoves, moveRows),
    refreshProductStock(context, productIds),
  ]);
  addAuditEntry(context, {
    table: stockDocuments,
    recordId: id,
    action: 'create',
    values: {documentNo, reason},
  });
  return {id, documentNo};
}
