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

/** Matches the rows whose `customerIdColumn` is a customer that the user owns. */
export function matchOwnCustomers(context, customerIdColumn) {
  return sql`${customerIdColumn} in (
    select ${customers.id} from ${customers}
    where ${matchCompany(context, customers)} and ${customers.ownerId} = ${context.user.id}
  )`;
}

/** `getCustomerScope` for a table that refers to customers by `customerIdColumn`. */
export function getCustomerChildScope(context, customerIdColumn) {
  return isLimitedToOwnCustomers(context.user)
    ? matchOwnCustomers(context, customerIdColumn)
    : undefined;
}

/**
 * `getCustomerChildScope` for a page, which may skip thousands of other reps' rows.
 * PostgreSQL plans the scope as a join, with an index lookup for each row. With
 * `is true`, it first tests each row against a hash table of the user's customers.
 */
export function getCustomerPageScope(context, customerIdColumn) {
  const scope = getCustomerChildScope(context, customerIdColumn);
  return scope && and(scope, sql`(${scope}) is true`);
}

/** Makes the devices of `userIds` replace their caches at the next pull. */
export async function incrementScopeVersions(context, userIds) {
  await context.db
    .update(users)
    .set({scopeVersion: sql`${users.scopeVersion} + 1`})
    .where(and(matchCompany(context, users), inArray(users.id, userIds)));
}
