import {isDeepStrictEqual} from 'node:util';
import {and, eq, sql} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {orders} from '../../models/orders.js';
import {partners} from '../../models/partners.js';
import {hasPermission} from '../../rules/permissions.js';
import {getRecord, matchCompany} from '../common/records.js';
import {getCustomerScope} from '../customers/customerScope.js';

export function getCounterpartyTable(orderKind) {
  return orderKind === 'sales' ? customers : partners;
}

export function loadCounterparty(context, orderKind, id, {lock} = {}) {
  const scope = orderKind === 'sales' ? getCustomerScope(context) : undefined;
  return getRecord(context, getCounterpartyTable(orderKind), id, {scope, lock});
}

export function formatCounterparty(counterparty, reader) {
  return hasPermission(reader, 'payments.read')
    ? counterparty
    : {...counterparty, balanceFen: null};
}

/** The part of a customer or partner that every reader of its orders may see. */
export function getCounterpartyProfile(counterparty) {
  const {
    name,
    type = 'supplier',
    region,
    address,
    phone,
    paymentTermDays,
  } = counterparty;
  return {name, type, region, address, phone, paymentTermDays};
}

export function buildOrderSearchKey(orderNo, counterparty) {
  return `${orderNo.toLowerCase()} ${counterparty.searchKey}`;
}

export async function copyProfileToOrders(
  context,
  previousCounterparty,
  counterparty,
) {
  const profile = getCounterpartyProfile(counterparty);
  if (
    isDeepStrictEqual(profile, getCounterpartyProfile(previousCounterparty))
  ) {
    return;
  }
  await context.db
    .update(orders)
    .set({
      counterparty: profile,
      searchKey: sql`lower(${orders.orderNo}) || ' ' || ${counterparty.searchKey}`,
    })
    .where(
      and(
        matchCompany(context, orders),
        eq(orders.counterpartyId, counterparty.id),
      ),
    );
}
