import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

export async function updateBilling(context) {
  const {dueOn, invoiceNo} = context.body;
  const order = await lockOrderForAction(context, 'editBilling');
  return saveOrder(context, order, {dueOn, invoiceNo}, 'update');
}
