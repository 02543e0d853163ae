import {isOpenOpportunity, opportunities} from '../../models/opportunities.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {matchOwner} from '../customers/customerOwners.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

export function getOpportunity(context, {lock} = {}) {
  return getRecord(context, opportunities, context.params.id, {
    scope: getCustomerChildScope(context, opportunities.customerId),
    lock,
  });
}

export function listOpportunities(context) {
  const {customerId, stage, ownerId} = context.query;
  return listRecords(context, opportunities, {
    conditions: [
      getCustomerPageScope(context, opportunities.customerId),
      matchFields(opportunities, {customerId, stage}),
      matchOwner(context, opportunities.ownerId, ownerId),
    ],
    isRetained: isOpenOpportunity,
  });
}
