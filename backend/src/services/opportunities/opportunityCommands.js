import {opportunities} from '../../models/opportunities.js';
import {isReopened, resolveStageFields} from '../../rules/opportunities.js';
import {assertVersion, insertRecord, updateRecord} from '../common/records.js';
import {assertAssignableOwner} from '../customers/customerOwners.js';
import {loadCustomer} from '../customers/customerQueries.js';
import {getOpportunity} from './opportunityQueries.js';

export async function createOpportunity(context) {
  const {body, today} = context;
  // The lock keeps a concurrent reassignment from leaving this opportunity behind.
  const customer = await loadCustomer(context, body.customerId, {lock: true});
  const {ownerId = customer.ownerId} = body;
  if (ownerId !== customer.ownerId) {
    await assertAssignableOwner(context, ownerId);
  }
  return insertRecord(context, opportunities, {
    ...body,
    ...resolveStageFields({}, body, today),
    ownerId,
  });
}

export async function updateOpportunity(context) {
  const {version, ...changes} = context.body;
  const opportunity = await getOpportunity(context, {lock: true});
  assertVersion(opportunity, version);
  const {ownerId = opportunity.ownerId} = changes;
  if (ownerId !== opportunity.ownerId) {
    await assertAssignableOwner(context, ownerId);
  }
  if (changes.ownerId === undefined && isReopened(opportunity, changes)) {
    // A closed opportunity stayed with its owner when the customer moved.
    const customer = await loadCustomer(context, opportunity.customerId);
    changes.ownerId = customer.ownerId;
  }
  return updateRecord(context, opportunities, opportunity, {
    ...changes,
    ...resolveStageFields(opportunity, changes, context.today),
  });
}
