import {and, desc, eq, isNull, sql} from 'drizzle-orm';
import {contacts} from '../../models/contacts.js';
import {orders} from '../../models/orders.js';
import {stockDocuments} from '../../models/stockMoves.js';
import {matchCompany, matchRecord} from '../common/records.js';

async function findLastDelivery(context, customerId) {
  const [shipment] = await context.db
    .select({delivery: sql`${stockDocuments.snapshot} -> 'delivery'`})
    .from(stockDocuments)
    .innerJoin(orders, matchRecord(context, orders, stockDocuments.orderId))
    .where(
      and(
        matchCompany(context, stockDocuments),
        eq(stockDocuments.reason, 'ship'),
        eq(orders.counterpartyId, customerId),
      ),
    )
    .orderBy(desc(stockDocuments.createdAt))
    .limit(1);
  return shipment?.delivery;
}

async function findFirstContact(context, customerId) {
  const [contact] = await context.db
    .select({contactName: contacts.name, contactPhone: contacts.phone})
    .from(contacts)
    .where(
      and(
        matchCompany(context, contacts),
        eq(contacts.customerId, customerId),
        isNull(contacts.archivedAt),
      ),
    )
    .orderBy(contacts.createdAt)
    .limit(1);
  return contact;
}

/** The carrier and consignee of the customer's last shipment, or else its first contact. */
export async function proposeDelivery(context, order) {
  const lastDelivery = await findLastDelivery(context, order.counterpartyId);
  const consignee = lastDelivery?.contactName
    ? lastDelivery
    : await findFirstContact(context, order.counterpartyId);
  return {
    carrier: lastDelivery?.carrier ?? '',
    transportConditions: '',
    contactName: consignee?.contactName ?? '',
    contactPhone: consignee?.contactPhone || order.counterparty.phone,
    address: order.counterparty.address || (lastDelivery?.address ?? ''),
  };
}
