import {createFieldError} from '../../errors/ApiError.js';
import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {serviceTickets} from '../../models/serviceTickets.js';
import {users} from '../../models/users.js';
import {hasPermission} from '../../rules/permissions.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {assertResolution} from '../../rules/tickets.js';
import {allocateDocumentNo} from '../common/documentNumbers.js';
import {
  assertVersion,
  getRecord,
  getRecords,
  insertRecord,
  updateRecord,
} from '../common/records.js';
import {loadCustomer} from '../customers/customerQueries.js';
import {formatTicket} from './ticketQueries.js';

async function assertEligibleAssignee(context, assigneeId) {
  const assignee = await getRecord(context, users, assigneeId);
  if (!assignee.active || !hasPermission(assignee, 'tickets.write')) {
    throw createFieldError(
      'assigneeId',
      'invalid',
      `assigneeId ${assigneeId} is not an active manager or service user`,
    );
  }
}

// An archived product is accepted: complaints continue after sales end.
async function assertProductAndBatch(context, {productId, batchId}) {
  await getRecord(context, products, productId);
  const batch = batchId && (await getRecord(context, batches, batchId));
  if (batch && batch.productId !== productId) {
    throw createFieldError(
      'batchId',
      'invalid',
      `batchId ${batchId} is not a batch of productId ${productId}`,
    );
  }
}

function getDerivedValues({ticketNo, issue, status, closedAt}, now) {
  return {
    closedAt: status === 'closed' ? (closedAt ?? now) : null,
    searchKey: normalizeSearchText(`${ticketNo} ${issue}`),
  };
}

export async function createTicket(context) {
  const {user, body, now} = context;
  const values = {
    category: 'general',
    status: 'open',
    assigneeId: user.id,
    ...body,
    createdBy: user.id,
  };
  await loadCustomer(context, values.customerId);
  await assertProductAndBatch(context, values);
  if (values.assigneeId) {
    await assertEligibleAssignee(context, values.assigneeId);
  }
  assertResolution(values);

  const ticketNo = await allocateDocumentNo(context, 'ST');
  const ticket = await insertRecord(context, serviceTickets, {
    ...values,
    ticketNo,
    ...getDerivedValues({...values, ticketNo}, now),
  });
  return formatTicket(context, ticket);
}

export async function updateTicket(context) {
  const {version, ...changes} = context.body;
  const ticket = await getRecord(context, serviceTickets, context.params.id, {
    lock: true,
  });
  assertVersion(await formatTicket(context, ticket), version);
  const values = {...ticket, ...changes};
  await assertProductAndBatch(context, values);
  if (values.assigneeId && values.assigneeId !== ticket.assigneeId) {
    await assertEligibleAssignee(context, values.assigneeId);
  }
  assertResolution(values);

  const updatedTicket = await updateRecord(context, serviceTickets, ticket, {
    ...changes,
    ...getDerivedValues(values, context.now),
  });
  return formatTicket(context, updatedTicket);
}

export async function reassignTickets(context, {ticketIds, assigneeId}) {
  const ticketById = await getRecords(context, serviceTickets, ticketIds, {
    lock: true,
  });
  await assertEligibleAssignee(context, assigneeId);
  for (const ticket of ticketById.values()) {
    await updateRecord(
      context,
      serviceTickets,
      ticket,
      {assigneeId},
      'reassign',
    );
  }
}
