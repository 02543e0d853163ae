import {sql} from 'drizzle-orm';
import {runPreparedStatement} from '../../database/statements.js';
import {customers} from '../../models/customers.js';
import {assertExcessConfirmed, getCreditPosition} from '../../rules/credit.js';
import {assertCompliance, loadTrade} from '../certificates/orderCompliance.js';
import {getRecord, matchRecord} from '../common/records.js';
import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

/** Returns the confirmed excess. The lock keeps concurrent approvals from sharing the same credit. */
async function checkCreditLimit(context, order) {
  const customer = await getRecord(context, customers, order.counterpartyId, {
    lock: true,
  });
  const position = getCreditPosition(customer, order);
  assertExcessConfirmed(position, context.body.confirmedExcessFen);
  return position.excessFen;
}

async function recordCustomerOrder(context, customerId) {
  await runPreparedStatement(
    context.db,
    context.db
      .update(customers)
      .set({
        lastOrderAt: context.now,
        stage: sql`case stage when 'prospect' then 'active' else stage end`,
      })
      .where(matchRecord(context, customers, customerId)),
  );
}

export async function approveOrder(context) {
  const {user, now, today} = context;
  const order = await lockOrderForAction(context, 'approve');
  const trade = await loadTrade(context, order, {lockProducts: true});
  assertCompliance(trade, {requiresVerification: true});

  const changes = {
    status: 'approved',
    approvedBy: user.id,
    approvedAt: now,
    approvedOn: today,
  };
  if (order.kind === 'sales') {
    changes.creditExcessFen = await checkCreditLimit(context, order);
    await recordCustomerOrder(context, order.counterpartyId);
  }
  return saveOrder(context, order, changes, 'approve');
}
