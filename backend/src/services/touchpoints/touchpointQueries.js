import {and, eq, gte, inArray, or} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {touchpoints} from '../../models/touchpoints.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {getCustomerChildScope} from '../customers/customerScope.js';

/** A device keeps the whole history of its user's own customers. */
function matchActiveTouchpoints(context, activeSince) {
  const ownCustomerIds = context.db
    .select({id: customers.id})
    .from(customers)
    .where(
      and(
        matchCompany(context, customers),
        eq(customers.ownerId, context.user.id),
      ),
    );
  return or(
    gte(touchpoints.updatedAt, activeSince),
    inArray(touchpoints.customerId, ownCustomerIds),
  );
}

export function getTouchpoint(context, {lock} = {}) {
  return getRecord(context, touchpoints, context.params.id, {
    scope: getCustomerChildScope(context, touchpoints.customerId),
    lock,
  });
}

export function listTouchpoints(context) {
  const {customerId, userId, type, activeSince} = context.query;
  return listRecords(context, touchpoints, {
    conditions: [
      getCustomerChildScope(context, touchpoints.customerId),
      matchFields(touchpoints, {customerId, userId, type}),
      activeSince && matchActiveTouchpoints(context, activeSince),
    ],
  });
}
