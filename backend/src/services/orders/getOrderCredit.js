import {getAgeing} from '../../rules/ageing.js';
import {getCreditPosition} from '../../rules/credit.js';
import {selectOwedOrders} from '../finance/owedOrders.js';
import {loadCounterparty} from './counterparties.js';
import {loadOrder} from './orderQueries.js';

export async function getOrderCredit(context) {
  const order = await loadOrder(context, context.params.id);
  const {kind, counterpartyId} = order;
  const counterparty = await loadCounterparty(context, kind, counterpartyId);
  const owedOrders = await selectOwedOrders(context, {counterpartyId});
  const {totalFen, fenByBucket} = getAgeing(owedOrders, context.today);
  return {
    ...getCreditPosition(counterparty, order),
    overdueFen: totalFen - fenByBucket.notDue,
  };
}
