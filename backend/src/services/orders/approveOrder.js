import {customers} from '../../models/customers.js';
import {assertExcessConfirmed, getCreditPosition} from '../../rules/credit.js';
import {assertCompliance, loadTrade} from '../certificates/orderCompliance.js';
import {updateDerivedValues} from '../common/records.js';
import {lockOrderForAction} from './orderQueries.js';
import {saveOrder} from './saveOrder.js';

async function activateProspect(context, {id, stage}) {
  if (stage === 'prospect') {
    await updateDerivedValues(context, customers, id, {stage: 'active'});
  }
}

export async function approveOrder(context) {
  const {user, body, now, today} = context;
  const order = await lockOrderForAction(context, 'approve');
  // The counterparty's lock keeps concurrent approvals from sharing the same credit.
  const trade = await loadTrade(context, order, {
    lockProducts: true,
    lockCounterparty: true,
  });
  assertCompliance(trade, {requiresVerification: true});

  const changes = {
    status: 'approved',
    approvedBy: user.id,
    approvedAt: now,
    approvedOn: today,
  };
  if (order.kind === 'sales') {
    const position = getCreditPosition(trade.counterparty, order);
    assertExcessConfirmed(position, body.confirmedExcessFen);
    changes.creditExcessFen = position.excessFen;
    await activateProspect(context, trade.counterparty);
  }
  return saveOrder(context, order, changes, 'approve');
}
