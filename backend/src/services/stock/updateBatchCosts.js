import {and, desc, eq, gt, inArray, isNull, sql} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {getUniqueValues, groupBy, sumBy} from '../../rules/collections.js';
import {matchCompany, matchRecord} from '../common/records.js';

/** Averages the cost of the units on hand with that of `moves`, by quantity. */
async function averageCosts(context, moves) {
  const purchases = [...groupBy(moves, move => move.batch.id)].map(
    ([id, batchMoves]) => ({
      id,
      qty: sumBy(batchMoves, move => move.delta),
      fen: sumBy(batchMoves, move => move.delta * move.unitCostFen),
    }),
  );
  const {qtyOnHand, unitCostFen} = batches;
  await context.db
    .update(batches)
    .set({
      unitCostFen: sql`round(coalesce(
        (${qtyOnHand} * ${unitCostFen} + purchase.fen) / (${qtyOnHand} + purchase.qty),
        purchase.fen / purchase.qty
      ))`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(purchases)})
        as purchase(id uuid, qty bigint, fen numeric)`,
    )
    .where(matchRecord(context, batches, sql`purchase.id`));
}

async function copyNewestCosts(context, productIds) {
  const isProductBatch = and(
    matchCompany(context, batches),
    inArray(batches.productId, productIds),
  );
  const newestCosts = context.db
    .selectDistinctOn([batches.productId], {
      productId: batches.productId,
      unitCostFen: batches.unitCostFen,
    })
    .from(batches)
    .where(and(isProductBatch, gt(batches.unitCostFen, 0)))
    .orderBy(batches.productId, desc(batches.createdAt))
    .as('newest_costs');
  await context.db
    .update(batches)
    .set({unitCostFen: sql`${newestCosts.unitCostFen}`})
    .from(newestCosts)
    .where(
      and(
        isProductBatch,
        eq(batches.productId, newestCosts.productId),
        isNull(batches.unitCostFen),
      ),
    );
}

/**
 * Keeps each batch's moving average cost; runs before its quantity changes.
 * A batch that arrives without a price (counted, returned or opening stock)
 * takes the cost of its product's newest batch that was paid for. Without such
 * a batch, its cost stays null until the product's first receipt.
 */
export async function updateBatchCosts(context, reason, moves) {
  const incomingMoves = moves
    .filter(move => move.delta > 0)
    .map(move =>
      reason === 'receive'
        ? {...move, unitCostFen: move.orderLine.unitPriceFen}
        : move,
    );
  const pricedMoves = incomingMoves.filter(
    move => move.unitCostFen !== undefined,
  );
  if (pricedMoves.length > 0) {
    await averageCosts(context, pricedMoves);
  }
  if (incomingMoves.length > 0) {
    await copyNewestCosts(
      context,
      getUniqueValues(incomingMoves.map(move => move.product.id)),
    );
  }
}
