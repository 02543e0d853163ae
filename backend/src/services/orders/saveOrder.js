import {and, eq, sql} from 'drizzle-orm';
import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {groupBy, indexById, sumBy} from '../../rules/collections.js';
import {getAccountBalanceFen, getClaimedQty} from '../../rules/orderTotals.js';
import {
  matchCompany,
  matchRecord,
  updateDerivedValues,
  updateRecord,
} from '../common/records.js';
import {postSalesEntry} from '../reports/salesLedger.js';
import {getCounterpartyTable} from './counterparties.js';
import {formatOrder} from './orderQueries.js';

async function updateLineProgress(context, lines) {
  await context.db
    .update(orderLines)
    .set({
      fulfilledQty: sql`line."fulfilledQty"`,
      returnedQty: sql`line."returnedQty"`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(lines)})
        as line(id uuid, "fulfilledQty" int, "returnedQty" int)`,
    )
    .where(matchRecord(context, orderLines, sql`line.id`));
}

async function updateClaimedStock(context, previousOrder, order) {
  const previousLineById = indexById(previousOrder.lines);
  const claims = [...groupBy(order.lines, line => line.productId)]
    .map(([productId, lines]) => ({
      productId,
      delta: sumBy(
        lines,
        line =>
          getClaimedQty(order, line) -
          getClaimedQty(previousOrder, previousLineById.get(line.id)),
      ),
    }))
    .filter(claim => claim.delta !== 0);
  if (claims.length === 0) {
    return;
  }
  await context.db
    .update(products)
    .set({claimedQty: sql`${products.claimedQty} + claim.delta`})
    .from(
      sql`json_to_recordset(${JSON.stringify(claims)}) as claim("productId" uuid, delta int)`,
    )
    .where(
      and(
        matchCompany(context, products),
        eq(products.id, sql`claim."productId"`),
      ),
    );
}

async function updateCounterpartyBalance(context, previousOrder, order) {
  const deltaFen =
    getAccountBalanceFen(order) - getAccountBalanceFen(previousOrder);
  if (deltaFen === 0) {
    return;
  }
  const table = getCounterpartyTable(order.kind);
  await context.db
    .update(table)
    .set({balanceFen: sql`${table.balanceFen} + ${deltaFen}`})
    .where(matchRecord(context, table, order.counterpartyId));
}

/**
 * Applies `action` to a locked order, together with the values derived from it,
 * and returns its API form. `changes.lines` carries new fulfilled and returned
 * quantities. If the claimed stock changes, the caller has locked the products.
 */
export async function saveOrder(context, order, changes, action) {
  const {lines, ...values} = changes;
  if (lines) {
    await updateLineProgress(context, lines);
  }
  const row = await updateRecord(context, orders, order, values, action);
  const updatedOrder = {...row, lines: lines ?? order.lines};
  await updateClaimedStock(context, order, updatedOrder);
  await updateCounterpartyBalance(context, order, updatedOrder);
  await postSalesEntry(context, order, updatedOrder, action);
  return formatOrder(updatedOrder, context.user);
}

/** Adds the signed `amountFen` of a payment to a locked order. */
export async function addPaidAmount(context, order, amountFen) {
  const updatedOrder = await updateDerivedValues(context, orders, order.id, {
    paidFen: order.paidFen + amountFen,
  });
  await updateCounterpartyBalance(context, order, updatedOrder);
}
