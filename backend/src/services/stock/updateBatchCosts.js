import {and, inArray, isNull, sql} from 'drizzle-orm';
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
  const newestCostFen = sql`(
    select source.unit_cost_fen from batches source
    where (source.company_id, source.product_id) = (batches.company_id, batches.product_id)
      and source.unit_cost_fen > 0
    order by source.created_at desc
    limit 1
  )`;
  await context.db
    .update(batches)
    .set({unitCostFen: newestCostFen})
    .where(
      and(
        isProductBatch,
        isNull(batches.unitCostFen),
        sql`${newestCostFen} is not null`,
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
