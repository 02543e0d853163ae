import {and, eq, isNull, sql} from 'drizzle-orm';
import {prepareStatement} from '../../database/statements.js';
import {contacts} from '../../models/contacts.js';
import {orders} from '../../models/orders.js';
import {stockDocuments} from '../../models/stockMoves.js';
import {COMPANY_ID, prepareLookup} from '../common/records.js';

// Bounds the search for a customer with years of orders.
const RECENT_SHIPMENT_COUNT = 20;

const selectLastShipment = prepareStatement(sql`
  select snapshot -> 'delivery' as delivery
  from (
    select snapshot
    from (
      select snapshot, stock_documents.created_at
      from ${orders}
      join ${stockDocuments} on stock_documents.company_id = orders.company_id and order_id = orders.id
      where orders.company_id = ${COMPANY_ID} and counterparty_id = ${sql.placeholder('customerId')}
        and reason = 'ship'
      order by orders.created_at desc, stock_documents.created_at desc
      limit ${sql.raw(String(RECENT_SHIPMENT_COUNT))}
    ) recent_shipments
    order by created_at desc
    limit 1
  ) last_shipment`);

async function findLastDelivery({db, company}, customerId) {
  const [shipment] = await selectLastShipment(db, {
    companyId: company.id,
    customerId,
  });
  return shipment?.delivery;
}

const selectContacts = prepareLookup(
  contacts,
  and(
    eq(contacts.customerId, sql.placeholder('customerId')),
    isNull(contacts.archivedAt),
  ),
  sql`order by created_at`,
);

async function findFirstContact(context, customerId) {
  const [contact] = await selectContacts(context, {customerId});
  return contact && {contactName: contact.name, contactPhone: contact.phone};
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
