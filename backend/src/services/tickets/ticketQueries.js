import {and, desc, eq, inArray, max, ne, notExists} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {orders} from '../../models/orders.js';
import {serviceTickets} from '../../models/serviceTickets.js';
import {stockMoves} from '../../models/stockMoves.js';
import {users} from '../../models/users.js';
import {indexById} from '../../rules/collections.js';
import {getRolesWithPermission} from '../../rules/permissions.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany, matchRecord} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

const MAX_SHIPPED_BATCH_COUNT = 500;

const BATCH_SUMMARY_COLUMNS = {
  id: batches.id,
  batchNo: batches.batchNo,
  serialNo: batches.serialNo,
  expiresOn: batches.expiresOn,
};

export function getTicketScope(context) {
  return getCustomerChildScope(context, serviceTickets.customerId);
}

function matchUnassignedTickets(context) {
  const eligibleAssignee = context.db
    .select({id: users.id})
    .from(users)
    .where(
      and(
        matchRecord(context, users, serviceTickets.assigneeId),
        eq(users.active, true),
        inArray(users.role, getRolesWithPermission('tickets.write')),
      ),
    );
  return and(ne(serviceTickets.status, 'closed'), notExists(eligibleAssignee));
}

/** Embeds each ticket's batch, because a sales user cannot read batches. */
async function formatTickets(context, tickets) {
  const batchIds = tickets.map(ticket => ticket.batchId).filter(Boolean);
  const batchById = indexById(
    await context.db
      .select(BATCH_SUMMARY_COLUMNS)
      .from(batches)
      .where(
        and(matchCompany(context, batches), inArray(batches.id, batchIds)),
      ),
  );
  return tickets.map(({searchKey, ...ticket}) => ({
    ...ticket,
    batch: batchById.get(ticket.batchId) ?? null,
  }));
}

export async function formatTicket(context, ticket) {
  const [formattedTicket] = await formatTickets(context, [ticket]);
  return formattedTicket;
}

export function listTickets(context) {
  const {customerId, productId, batchId, status, category, assigneeId} =
    context.query;
  return listRecords(context, serviceTickets, {
    conditions: [
      getCustomerPageScope(context, serviceTickets.customerId),
      matchFields(serviceTickets, {
        customerId,
        productId,
        batchId,
        status,
        category,
      }),
      assigneeId === 'unassigned'
        ? matchUnassignedTickets(context)
        : matchFields(serviceTickets, {assigneeId}),
    ],
    formatRows: rows => formatTickets(context, rows),
  });
}

export async function getTicket(context) {
  const ticket = await getRecord(context, serviceTickets, context.params.id, {
    scope: getTicketScope(context),
  });
  return formatTicket(context, ticket);
}

/** The batches of a product that a customer received, latest shipment first. */
export async function listShippedBatches(context) {
  const {customerId, productId} = context.query;
  const lastShippedAt = max(stockMoves.createdAt);
  const items = await context.db
    .select({...BATCH_SUMMARY_COLUMNS, lastShippedAt})
    .from(stockMoves)
    .innerJoin(orders, matchRecord(context, orders, stockMoves.orderId))
    .innerJoin(batches, matchRecord(context, batches, stockMoves.batchId))
    .where(
      and(
        matchCompany(context, stockMoves),
        eq(stockMoves.productId, productId),
        eq(stockMoves.reason, 'ship'),
        eq(orders.counterpartyId, customerId),
      ),
    )
    .groupBy(batches.companyId, batches.id)
    .orderBy(desc(lastShippedAt), batches.batchNo)
    .limit(MAX_SHIPPED_BATCH_COUNT);
  return {items};
}
