import {and, inArray, isNull, ne} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {contacts} from '../../models/contacts.js';
import {orders} from '../../models/orders.js';
import {stockDocuments, stockMoves} from '../../models/stockMoves.js';
import {getTraceTotals, groupByCounterparty} from '../../rules/batchTrace.js';
import {sumBy} from '../../rules/collections.js';
import {hasPermission} from '../../rules/permissions.js';
import {
  getRecord,
  getRecords,
  matchCompany,
  matchRecord,
} from '../common/records.js';
import {
  getCounterpartyProfile,
  getCounterpartyTable,
} from '../orders/counterparties.js';
import {selectAffectedBatches} from './stockQueries.js';

function selectTracedMoves(context, batchIds) {
  return context.db
    .select({
      reason: stockMoves.reason,
      delta: stockMoves.delta,
      serialNo: batches.serialNo,
      postedOn: stockDocuments.postedOn,
      orderId: orders.id,
      orderNo: orders.orderNo,
      orderKind: orders.kind,
      counterpartyId: orders.counterpartyId,
    })
    .from(stockMoves)
    .innerJoin(batches, matchRecord(context, batches, stockMoves.batchId))
    .innerJoin(
      stockDocuments,
      matchRecord(context, stockDocuments, stockMoves.documentId),
    )
    .leftJoin(orders, matchRecord(context, orders, stockMoves.orderId))
    .where(
      and(
        matchCompany(context, stockMoves),
        inArray(stockMoves.batchId, batchIds),
      ),
    )
    .orderBy(stockMoves.createdAt, orders.orderNo, batches.serialNo);
}

async function listCounterparties(context, moves, orderKind) {
  const entries = groupByCounterparty(moves, orderKind);
  const counterpartyById = await getRecords(
    context,
    getCounterpartyTable(orderKind),
    entries.map(entry => entry.counterpartyId),
  );
  return entries.map(entry => {
    const counterparty = counterpartyById.get(entry.counterpartyId);
    const {name, type, address, phone} = getCounterpartyProfile(counterparty);
    return {
      ...entry,
      name,
      type,
      address,
      phone,
      contactName: counterparty.contactName ?? '',
    };
  });
}

/** Gives a customer without a phone number that of its first contact who has one. */
async function addContactPhones(context, recipients) {
  const customerIds = recipients
    .filter(recipient => !recipient.phone)
    .map(recipient => recipient.counterpartyId);
  const firstContacts = await context.db
    .selectDistinctOn([contacts.customerId])
    .from(contacts)
    .where(
      and(
        matchCompany(context, contacts),
        inArray(contacts.customerId, customerIds),
        ne(contacts.phone, ''),
        isNull(contacts.archivedAt),
      ),
    )
    .orderBy(contacts.customerId, contacts.createdAt, contacts.id);
  const fieldsByCustomerId = new Map(
    firstContacts.map(({customerId, name, phone}) => [
      customerId,
      {contactName: name, phone},
    ]),
  );
  return recipients.map(recipient => ({
    ...recipient,
    ...fieldsByCustomerId.get(recipient.counterpartyId),
  }));
}

function omitQuantities(recipient) {
  return {...recipient, qty: null, returnedQty: null, orders: []};
}

export async function traceBatch(context) {
  const batch = await getRecord(context, batches, context.params.id);
  const tracedBatches = await selectAffectedBatches(context, batch);
  const moves = await selectTracedMoves(
    context,
    tracedBatches.map(({id}) => id),
  );
  const batchCount = tracedBatches.length;
  const recipients = await addContactPhones(
    context,
    await listCounterparties(context, moves, 'sales'),
  );

  if (!hasPermission(context.user, 'stock.read')) {
    return {
      batchCount,
      sources: [],
      recipients: recipients.map(omitQuantities),
      totals: null,
    };
  }
  return {
    batchCount,
    sources: await listCounterparties(context, moves, 'purchase'),
    recipients,
    totals: {
      ...getTraceTotals(moves),
      qtyOnHand: sumBy(tracedBatches, ({qtyOnHand}) => qtyOnHand),
      unrecoveredQty: sumBy(
        recipients,
        ({qty, returnedQty}) => qty - returnedQty,
      ),
    },
  };
}
