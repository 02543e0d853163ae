import {and, or, sql} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {formatCounterparty} from '../orders/counterparties.js';
import {matchOwner} from './customerOwners.js';
import {getCustomerScope} from './customerScope.js';

const MAX_DUPLICATES = 5;

export function loadCustomer(context, id, {lock} = {}) {
  return getRecord(context, customers, id, {
    scope: getCustomerScope(context),
    lock,
  });
}

/** The list's filters, within the user's scope. */
export function matchCustomerFilters(context) {
  const {type, stage, region, ownerId} = context.query;
  return and(
    getCustomerScope(context),
    matchFields(customers, {type, stage, region}),
    matchOwner(context, customers.ownerId, ownerId),
  );
}

export function listCustomers(context) {
  return listRecords(context, customers, {
    conditions: [matchCustomerFilters(context)],
    formatRows: rows => rows.map(row => formatCounterparty(row, context.user)),
  });
}

export async function getCustomer(context) {
  return formatCounterparty(
    await loadCustomer(context, context.params.id),
    context.user,
  );
}

/** Looks past the user's scope, so it returns no id and no other detail. */
export async function findDuplicateCustomers(context) {
  const {name, socialCreditCode} = context.query;
  const matchText = (column, text) =>
    text ? sql`lower(${column}) = lower(${text})` : undefined;
  const items = await context.db
    .select({
      name: customers.name,
      ownerId: customers.ownerId,
      archivedAt: customers.archivedAt,
    })
    .from(customers)
    .where(
      and(
        matchCompany(context, customers),
        or(
          matchText(customers.name, name),
          matchText(customers.socialCreditCode, socialCreditCode),
        ),
      ),
    )
    .orderBy(customers.createdAt)
    .limit(MAX_DUPLICATES);
  return {items};
}
