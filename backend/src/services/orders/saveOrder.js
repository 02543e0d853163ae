import {incrementBy, updateRows} from '../../database/insertRows.js';
import {waitForAll} from '../../database/waitForAll.js';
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
  const rows = [...groupBy(order.lines, line => line.productId)]
    .map(([id, lines]) => ({
      id,
      deltaQty: sumBy(
        lines,
        line =>
          getClaimedQty(order, line) -
          getClaimedQty(previousOrder, previousLineById.get(line.id)),
      ),
    }))
    .filter(change => change.deltaQty !== 0)
    .map(({id, deltaQty}) => ({id, claimedQty: incrementBy(deltaQty)}));
  return updateRows(db, products, company.id, rows);
}

async function updateCounterparty({db, company}, previousOrder, order) {
  const deltaFen =
    getAccountBalanceFen(order) - getAccountBalanceFen(previousOrder);
  const isNewSale =
    order.kind === 'sales' && order.approvedAt && !previousOrder.approvedAt;
  if (deltaFen === 0 && !isNewSale) {
    return;
  }
  await updateRows(db, getCounterpartyTable(order.kind), company.id, [
    {
      id: order.counterpartyId,
      balanceFen: incrementBy(deltaFen),
      lastOrderAt: isNewSale ? order.approvedAt : undefined,
    },
  ]);
}

/**
 * Applies `action` to a locked order, together with the values derived from it,
 * and returns its API form. `changes.lines` carries new fulfilled and returned
 * quantities. If the claimed stock changes, the caller has locked the products.
 */
export async function saveOrder(context, order, changes, action) {
  const {lines, ...values} = changes;
  const [row] = await waitForAll([
    updateRecord(context, orders, order, values, action),
    updateLineProgress(context, lines ?? []),
  ]);
  const updatedOrder = {...row, lines: lines ?? order.lines};
  await waitForAll([
    updateClaimedStock(context, order, updatedOrder),
    updateCounterparty(context, order, updatedOrder),
    postSalesEntry(context, order, updatedOrder, action),
  ]);
  return formatOrder(updatedOrder, context.user);
}

/** Adds the signed `amountFen` of a payment to a locked order. */
export async function addPaidAmount(context, order, amountFen) {
  const updatedOrder = await updateDerivedValues(context, orders, order.id, {
    paidFen: order.paidFen + amountFen,
  });
  await updateCounterparty(context, order, updatedOrder);
}
