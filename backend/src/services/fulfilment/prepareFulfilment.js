import {indexById} from '../../rules/collections.js';
import {checkCompliance} from '../../rules/compliance.js';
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

  const movesGoods = entries.length > 0;
  const lines = movesGoods
    ? entries.map(entry => entry.orderLine)
    : order.lines;
  const trade = await loadTrade(
    context,
    {...order, lines},
    {lockProducts: true},
  );
  // A wholly refused delivery is recorded even if a certificate is invalid.
  const checks = movesGoods
    ? assertCompliance(trade, {requiresVerification: true})
    : checkCompliance(trade);

  const productById = indexById(trade.products);
  return {
    order,
    checks,
    counterparty: trade.counterparty,
    entries: entries.map(entry => {
      const {productId} = entry.orderLine;
      return {...entry, productId, product: productById.get(productId)};
    }),
  };
}
