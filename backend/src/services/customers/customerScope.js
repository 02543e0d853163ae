import {and, eq, inArray, sql} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {users} from '../../models/users.js';
import {isLimitedToOwnCustomers} from '../../rules/permissions.js';
import {matchCompany} from '../common/records.js';

/** The condition on `customers` for the rows that the user may reach. */
export function getCustomerScope({user}) {
  return isLimitedToOwnCustomers(user)
    ? eq(customers.ownerId, user.id)
    : undefined;
}

/** The same condition for a table that refers to customers by `customerIdColumn`. */
export function getCustomerChildScope(context, customerIdColumn) {
  const scope = getCustomerScope(context);
  if (!scope) {
    return undefined;
  }
  const customerIds = context.db
    .select({id: customers.id})
    .from(customers)
    .where(and(matchCompany(context, customers), scope));
  return inArray(customerIdColumn, customerIds);
}

/** Makes the devices of `userIds` replace their caches at the next pull. */
export async function incrementScopeVersions(context, userIds) {
  await context.db
    .update(users)
    .set({scopeVersion: sql`${users.scopeVersion} + 1`})
    .where(and(matchCompany(context, users), inArray(users.id, userIds)));
}
