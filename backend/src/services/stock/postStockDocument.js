import {randomUUID} from 'node:crypto';
import {and, sql} from 'drizzle-orm';
import {incrementRows, insertRows} from '../../database/insertRows.js';
import {runPreparedStatement} from '../../database/statements.js';
import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {stockDocuments, stockMoves} from '../../models/stockMoves.js';
import {getUniqueValues, groupBy, sumBy} from '../../rules/collections.js';
import {addAuditEntry} from '../common/audit.js';
import {allocateDocumentNo} from '../common/documentNumbers.js';
import {matchCompany, matchIds} from '../common/records.js';
import {buildDocumentSnapshot} from './documentSnapshot.js';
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
      qtyOnHand: sumBy(batchMoves, move => move.delta),
      quarantinedQty: sumBy(batchMoves, move => move.quarantineDelta ?? 0),
    }),
  );
  return incrementRows(db, batches, company.id, changes);
}

/** Recomputes the stock values of locked products from their batches. */
export async function refreshProductStock(context, productIds) {
  const fromStockedBatches = sql`from batches
    where (company_id, product_id) = (products.company_id, products.id)
      and qty_on_hand > 0`;
  const statement = context.db
    .update(products)
    .set({
      qtyOnHand: sql`(select coalesce(sum(qty_on_hand), 0) ${fromStockedBatches})`,
      saleableByExpiry: sql`(
        select coalesce(jsonb_agg(entry), '[]')
        from (
          select expires_on as "expiresOn", sum(qty_on_hand - quarantined_qty) as qty
          ${fromStockedBatches} and hold_status = 'none'
          group by expires_on
          order by expires_on
        ) entry
      )`,
    })
    .where(
      and(matchCompany(context, products), matchIds(products.id, productIds)),
    );
  await runPreparedStatement(context.db, statement);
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

  await updateBatchCosts(context, reason, moves);
  await updateBatchQuantities(context, moves);
  await refreshProductStock(
    context,
    getUniqueValues(moves.map(move => move.product.id)),
  );

  const documentNo = await allocateDocumentNo(
    context,
    NUMBER_PREFIX_BY_REASON[reason],
  );
  const snapshot = await buildDocumentSnapshot(context, {
    moves,
    order,
    ...details,
  });
  await insertRows(db, stockDocuments, [
    {...sharedValues, id, documentNo, postedOn: today, snapshot},
  ]);
  await insertRows(
    db,
    stockMoves,
    moves.map(move => ({
      ...sharedValues,
      documentId: id,
      batchId: move.batch.id,
      productId: move.product.id,
      orderLineId: move.orderLine?.id,
      delta: move.delta,
      note: move.note,
    })),
  );
  addAuditEntry(context, {
    table: stockDocuments,
    recordId: id,
    action: 'create',
    values: {documentNo, reason},
  });
  return {id, documentNo};
}
