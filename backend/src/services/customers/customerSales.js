import {and, eq, gte} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {orders} from '../../models/orders.js';
import {creditNotes} from '../../models/payments.js';
import {addDays} from '../../rules/dates.js';
import {matchCompany, matchRecord} from '../common/records.js';
import {matchChargedSales} from '../dashboard/salesFigures.js';
import {selectTotal} from '../dashboard/totals.js';
import {loadCustomer} from './customerQueries.js';

const YEAR_DAYS = 365;

/**
 * Approved sales less credit notes since `startDate`, as a Map by the customer's
 * current owner. `condition` narrows the orders.
 */
export async function sumSalesByOwner(context, startDate, condition) {
  const {db} = context;
  const isSale = and(matchChargedSales(context), condition);
  const isOrderCustomer = matchRecord(context, customers, orders.customerId);
  const charges = await db
    .select({ownerId: customers.ownerId, ...selectTotal(orders.totalFen)})
    .from(orders)
    .innerJoin(customers, isOrderCustomer)
    .where(and(isSale, gte(orders.approvedOn, startDate)))
    .groupBy(customers.ownerId);
  const credits = await db
    .select({ownerId: customers.ownerId, ...selectTotal(creditNotes.amountFen)})
    .from(creditNotes)
    .innerJoin(orders, matchRecord(context, orders, creditNotes.orderId))
    .innerJoin(customers, isOrderCustomer)
    .where(
      and(
        matchCompany(context, creditNotes),
        isSale,
        gte(creditNotes.issuedOn, startDate),
      ),
    )
    .groupBy(customers.ownerId);

  const salesByOwnerId = new Map(
    charges.map(({ownerId, amountFen}) => [ownerId, amountFen]),
  );
  for (const {ownerId, amountFen} of credits) {
    salesByOwnerId.set(ownerId, (salesByOwnerId.get(ownerId) ?? 0) - amountFen);
  }
  return salesByOwnerId;
}

export async function getCustomerSales(context) {
  const customer = await loadCustomer(context, context.params.id);
  const salesByOwnerId = await sumSalesByOwner(
    context,
    addDays(context.today, 1 - YEAR_DAYS),
    eq(orders.counterpartyId, customer.id),
  );
  return {annualSalesFen: salesByOwnerId.get(customer.ownerId) ?? 0};
}
