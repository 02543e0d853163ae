import {sql} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {assertCompliance, loadTrade} from '../certificates/orderCompliance.js';
import {matchRecord} from '../common/records.js';
import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

async function recordCustomerOrder(context, customerId) {
  await context.db
    .update(customers)
    .set({
      lastOrderAt: context.now,
      stage: sql`case stage when 'prospect' then 'active' else stage end`,
    })
    .where(matchRecord(context, customers, customerId));
}

export async function approveOrder(context) {
  const {user, now, today} = context;
  const order = await lockOrderForAction(context, 'approve');
  const trade = await loadTrade(context, order, {lockProducts: true});
  assertCompliance(trade, {requiresVerification: true});

  if (order.kind === 'sales') {
    await recordCustomerOrder(context, order.counterpartyId);
  }
  const changes = {
    status: 'approved',
    approvedBy: user.id,
    approvedAt: now,
    approvedOn: today,
  };
  return saveOrder(context, order, changes, 'approve');
}
