import {createFieldError} from '../../errors/ApiError.js';
import {assertCompliance, loadTrade} from '../certificates/orderCompliance.js';
import {assertNotArchived} from '../common/records.js';
import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

export async function submitOrder(context) {
  const order = await lockOrderForAction(context, 'submit');
  if (order.lines.length === 0) {
    throw createFieldError(
      'lines',
      'required',
      `order ${order.orderNo} has no lines`,
    );
  }
  const trade = await loadTrade(context, order);
  [trade.counterparty, ...trade.products].forEach(assertNotArchived);
  assertCompliance(trade, {requiresVerification: false});
  return saveOrder(context, order, {status: 'submitted'}, 'submit');
}
