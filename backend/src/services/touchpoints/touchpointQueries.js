import {sql} from 'drizzle-orm';
import {touchpoints} from '../../models/touchpoints.js';
import {isLimitedToOwnCustomers} from '../../rules/permissions.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
  matchOwnCustomers,
} from '../customers/customerScope.js';

/** A device keeps the whole history of its user's own customers, which is a sales user's scope. */
function matchRetainedTouchpoints(context) {
  return isLimitedToOwnCustomers(context.user)
    ? sql`true`
    : matchOwnCustomers(context, touchpoints.customerId);
}

export function getTouchpoint(context, {lock} = {}) {
  return getRecord(context, touchpoints, context.params.id, {
    scope: getCustomerChildScope(context, touchpoints.customerId),
    lock,
  });
}

export function listTouchpoints(context) {
  const {customerId, userId, type} = context.query;
  return listRecords(context, touchpoints, {
    conditions: [
      getCustomerPageScope(context, touchpoints.customerId),
      matchFields(touchpoints, {customerId, userId, type}),
    ],
    isRetained: matchRetainedTouchpoints(context),
  });
}
