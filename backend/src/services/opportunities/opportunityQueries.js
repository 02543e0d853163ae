import {gte, inArray, or} from 'drizzle-orm';
import {opportunities} from '../../models/opportunities.js';
import {OPEN_OPPORTUNITY_STAGES} from '../../rules/enums.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {matchOwner} from '../customers/customerOwners.js';
import {getCustomerChildScope} from '../customers/customerScope.js';

export function getOpportunity(context, {lock} = {}) {
  return getRecord(context, opportunities, context.params.id, {
    scope: getCustomerChildScope(context, opportunities.customerId),
    lock,
  });
}

export function listOpportunities(context) {
  const {customerId, stage, ownerId, activeSince} = context.query;
  return listRecords(context, opportunities, {
    conditions: [
      getCustomerChildScope(context, opportunities.customerId),
      matchFields(opportunities, {customerId, stage}),
      matchOwner(context, opportunities.ownerId, ownerId),
      activeSince &&
        or(
          inArray(opportunities.stage, OPEN_OPPORTUNITY_STAGES),
          gte(opportunities.updatedAt, activeSince),
        ),
    ],
  });
}
