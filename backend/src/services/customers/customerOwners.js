import {and, eq, inArray, isNull, notInArray, or, sql} from 'drizzle-orm';
import {createFieldError} from '../../errors/ApiError.js';
import {customers} from '../../models/customers.js';
import {opportunities} from '../../models/opportunities.js';
import {users} from '../../models/users.js';
import {OPEN_OPPORTUNITY_STAGES} from '../../rules/enums.js';
import {
  assertPermission,
  canOwnCustomers,
  getRolesWithPermission,
} from '../../rules/permissions.js';
import {addAuditEntry} from '../common/audit.js';
import {getRecord, getRecords, matchCompany} from '../common/records.js';
import {incrementScopeVersions} from './customerScope.js';

/** The condition on `users` for those who can own a customer. */
export function matchAssignableOwners(context) {
  return and(
    matchCompany(context, users),
    eq(users.active, true),
    inArray(users.role, getRolesWithPermission('customers.write')),
  );
}

/** Applies the list filter `ownerId`: a user's id, `unassigned` or undefined. */
export function matchOwner(context, ownerColumn, ownerId) {
  if (ownerId !== 'unassigned') {
    return ownerId && eq(ownerColumn, ownerId);
  }
  const ownerIds = context.db
    .select({id: users.id})
    .from(users)
    .where(matchAssignableOwners(context));
  return or(isNull(ownerColumn), notInArray(ownerColumn, ownerIds));
}

export async function assertAssignableOwner(context, ownerId) {
  assertPermission(context.user, 'customers.reassign');
  if (ownerId === null) {
    return;
  }
  const owner = await getRecord(context, users, ownerId);
  if (!canOwnCustomers(owner)) {
    throw createFieldError(
      'ownerId',
      'invalid',
      `ownerId ${ownerId} is not an active manager or sales user`,
    );
  }
}

/** Applies `values`, which include the new `ownerId`, to locked `records`. */
async function saveOwner(context, table, records, values) {
  const ids = records.map(record => record.id);
  await context.db
    .update(table)
    .set(values)
    .where(and(matchCompany(context, table), inArray(table.id, ids)));
  for (const record of records) {
    addAuditEntry(context, {
      table,
      recordId: record.id,
      action: 'reassign',
      previousValues: record,
      values: {ownerId: values.ownerId},
    });
  }
}

function lockOpenOpportunities(context, customerIds) {
  return context.db
    .select()
    .from(opportunities)
    .where(
      and(
        matchCompany(context, opportunities),
        inArray(opportunities.customerId, customerIds),
        inArray(opportunities.stage, OPEN_OPPORTUNITY_STAGES),
      ),
    )
    .orderBy(opportunities.id)
    .for('no key update');
}

/**
 * Gives customers and their open opportunities to `ownerId`. Contacts,
 * touchpoints and follow-ups are reached through the customer, so they follow.
 * `version` stays, so an edit that is queued on a device does not conflict.
 */
export async function reassignCustomers(context, {customerIds, ownerId}) {
  await assertAssignableOwner(context, ownerId);
  const customerById = await getRecords(context, customers, customerIds, {
    lock: true,
  });
  const movedCustomers = [...customerById.values()].filter(
    customer => customer.ownerId !== ownerId,
  );
  const openOpportunities = await lockOpenOpportunities(context, customerIds);
  const movedOpportunities = openOpportunities.filter(
    opportunity => opportunity.ownerId !== ownerId,
  );

  const ownerChange = JSON.stringify({at: context.now, toOwnerId: ownerId});
  await saveOwner(context, customers, movedCustomers, {
    ownerId,
    ownerChanges: sql`${customers.ownerChanges}
      || (${ownerChange}::jsonb || jsonb_build_object('fromOwnerId', ${customers.ownerId}))`,
  });
  await saveOwner(context, opportunities, movedOpportunities, {ownerId});

  const affectedUserIds = new Set(
    movedCustomers.flatMap(customer => [customer.ownerId, ownerId]),
  );
  await incrementScopeVersions(context, [...affectedUserIds].filter(Boolean));
  return {
    customerCount: movedCustomers.length,
    opportunityCount: movedOpportunities.length,
  };
}
