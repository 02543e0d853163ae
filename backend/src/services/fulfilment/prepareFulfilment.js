import {indexById} from '../../rules/collections.js';
import {assertWithinOpenQty, attachOrderLines} from '../../rules/fulfilment.js';
import {assertCompliance, loadTrade} from '../certificates/orderCompliance.js';
import {lockOrderForAction} from '../orders/orderQueries.js';

/**
 * The steps that receive and ship share: locks the order and the products in
 * `body.lines`, and checks their quantities and certificates.
 */
export async function prepareFulfilment(context, action) {
  const order = await lockOrderForAction(context, action);
  const entries = attachOrderLines(order, context.body.lines);
  assertWithinOpenQty(order, entries);

  const lines = entries.map(entry => entry.orderLine);
  const trade = await loadTrade(
    context,
    {...order, lines},
    {lockProducts: true},
  );
  const checks = assertCompliance(trade, {requiresVerification: true});

  const productById = indexById(trade.products);
  return {
    order,
    checks,
    entries: entries.map(entry => {
      const {productId} = entry.orderLine;
      return {...entry, productId, product: productById.get(productId)};
    }),
  };
}
