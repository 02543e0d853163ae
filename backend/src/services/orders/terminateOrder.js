import {sumBy} from '../../rules/collections.js';
import {getOpenQty} from '../../rules/orderTotals.js';
import {issueCreditNote} from '../finance/issueCreditNote.js';
import {lockProducts} from '../stock/stockLocks.js';
import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

/** Credits the goods that will never move, and releases their claim on stock. */
async function terminateOrder(context, action, stateChanges) {
  const {reason} = context.body;
  const order = await lockOrderForAction(context, action);
  await lockProducts(
    context,
    order.lines.map(line => line.productId),
  );

  const amountFen = sumBy(
    order.lines,
    line => getOpenQty(line) * line.unitPriceFen,
  );
  const creditChanges = await issueCreditNote(context, order, {
    kind: action,
    amountFen,
    reason,
  });
  return saveOrder(
    context,
    order,
    {...stateChanges, ...creditChanges, terminationReason: reason},
    action,
  );
}

export function cancelOrder(context) {
  return terminateOrder(context, 'cancel', {status: 'cancelled'});
}

export function closeOrder(context) {
  return terminateOrder(context, 'close', {closedAt: context.now});
}
