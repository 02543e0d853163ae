import {getAgeing} from '../../rules/ageing.js';
import {groupBy} from '../../rules/collections.js';
import {selectOwedOrders} from './owedOrders.js';

export async function getAgeingReport(context) {
  const {today, query} = context;
  const orders = await selectOwedOrders(context, {kind: query.kind});
  const counterparties = [...groupBy(orders, order => order.counterpartyId)]
    .map(([counterpartyId, counterpartyOrders]) => ({
      counterpartyId,
      name: counterpartyOrders[0].counterpartyName,
      ...getAgeing(counterpartyOrders, today),
    }))
    .sort((first, second) => second.totalFen - first.totalFen);
  return {...getAgeing(orders, today), counterparties};
}
