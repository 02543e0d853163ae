import {createFieldError} from '../../errors/ApiError.js';
import {customers} from '../../models/customers.js';
import {users} from '../../models/users.js';
import {assertPermission, hasPermission} from '../../rules/permissions.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {
  assertVersion,
  getRecord,
  insertRecord,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {
  copyProfileToOrders,
  formatCounterparty,
} from '../orders/counterparties.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {loadCustomer} from './customerQueries.js';
import {incrementScopeVersions} from './customerScope.js';

async function assertAssignableOwner(context, ownerId) {
  assertPermission(context.user, 'customers.reassign');
  if (ownerId === null) {
    return;
  }
  const owner = await getRecord(context, users, ownerId);
  if (!owner.active || !hasPermission(owner, 'customers.write')) {
    throw createFieldError(
      'ownerId',
      'invalid',
      `ownerId ${ownerId} is not an active manager or sales user`,
    );
  }
}

export async function createCustomer(context) {
  const {user, body} = context;
  const {ownerId = user.id} = body;
  if (ownerId !== user.id) {
    await assertAssignableOwner(context, ownerId);
  }
  const customer = await insertRecord(context, customers, {
    ...body,
    ownerId,
    searchKey: buildSearchKey(body.name),
  });
  return formatCounterparty(customer, user);
}

export async function updateCustomer(context) {
  const {user, params} = context;
  const {version, archivedAt, ...changes} = context.body;
  const customer = await loadCustomer(context, params.id, {lock: true});
  assertVersion(formatCounterparty(customer, user), version);
  if (changes.ownerId !== undefined && changes.ownerId !== customer.ownerId) {
    await assertAssignableOwner(context, changes.ownerId);
    await incrementScopeVersions(
      context,
      [customer.ownerId, changes.ownerId].filter(Boolean),
    );
  }

  const updatedCustomer = await updateRecord(context, customers, customer, {
    ...changes,
    archivedAt: resolveArchivedAt(context, customer, archivedAt),
    searchKey: buildSearchKey(changes.name ?? customer.name),
  });
  await copyProfileToOrders(context, customer, updatedCustomer);
  if (archivedAt !== undefined) {
    await refreshCurrentCertificates(context, {ownerId: customer.id});
  }
  return formatCounterparty(updatedCustomer, user);
}
