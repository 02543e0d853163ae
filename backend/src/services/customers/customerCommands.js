import {customers} from '../../models/customers.js';
import {buildSearchKey} from '../../rules/searchKey.js';
import {
  assertVersion,
  insertRecord,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {
  copyProfileToOrders,
  formatCounterparty,
} from '../orders/counterparties.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {assertAssignableOwner, reassignCustomers} from './customerOwners.js';
import {loadCustomer} from './customerQueries.js';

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
  const {version, archivedAt, ownerId, ...changes} = context.body;
  const customer = await loadCustomer(context, params.id, {lock: true});
  assertVersion(formatCounterparty(customer, user), version);
  if (ownerId !== undefined && ownerId !== customer.ownerId) {
    await reassignCustomers(context, {customerIds: [customer.id], ownerId});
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

export function reassignRequestedCustomers(context) {
  return reassignCustomers(context, context.body);
}
