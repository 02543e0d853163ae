import {incrementRows, updateRows} from '../../database/insertRows.js';
import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {groupBy, indexById, sumBy} from '../../rules/collections.js';
import {getAccountBalanceFen, getClaimedQty} from '../../rules/orderTotals.js';
import {updateDerivedValues, updateRecord} from '../common/records.js';
import {postSalesEntry} from '../reports/salesLedger.js';
import {getCounterpartyTable} from './counterparties.js';
import {formatOrder} from './orderQueries.js';

function updateLineProgress({db, company}, lines) {
  const rows = lines.map(({id, fulfilledQty, returnedQty}) => ({
    id,
    fulfilledQty,
    returnedQty,
  }));
  return updateRows(db, orderLines, company.id, rows);
}

function updateClaimedStock({db, company}, previousOrder, order) {
  const previousLineById = indexById(previousOrder.lines);
  const changes = [...groupBy(order.lines, line => line.productId)]
    .map(([id, lines]) => ({
      id,
      claimedQty: sumBy(
        lines,
        line =>
          getClaimedQty(order, line) -
          getClaimedQty(previousOrder, previousLineById.get(line.id)),
      ),
    }))
    .filter(change => change.claimedQty !== 0);
  return incrementRows(db, products, company.id, changes);
}

async function updateCounterpartyBalance({db, company}, previousOrder, order) {
  const deltaFen =
    getAccountBalanceFen(order) - getAccountBalanceFen(previousOrder);
  if (deltaFen === 0) {
    return;
  }
  await incrementRows(db, getCounterpartyTable(order.kind), company.id, [
    {id: order.counterpartyId, balanceFen: deltaFen},
  ]);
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
