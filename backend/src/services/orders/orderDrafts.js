import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {insertRows} from '../../database/insertRows.js';
import {waitForAll} from '../../database/waitForAll.js';
import {opportunities} from '../../models/opportunities.js';
import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {getOrderWritePermission} from '../../rules/orderActions.js';
import {getTotalFen} from '../../rules/orderTotals.js';
import {assertPermission} from '../../rules/permissions.js';
import {allocateDocumentNo} from '../common/documentNumbers.js';
import {
  assertNotArchived,
  getRecord,
  getRecords,
  insertRecord,
  matchCompany,
  updateRecord,
} from '../common/records.js';
import {
  buildOrderSearchKey,
  getCounterpartyProfile,
  loadCounterparty,
} from './counterparties.js';
import {
  formatOrder,
  formatOrderLine,
  lockOrderForAction,
} from './orderQueries.js';

const NUMBER_PREFIX_BY_KIND = {sales: 'SO', purchase: 'PO'};

/**
 * Checks every record that a draft refers to, and returns its counterparty. The
 * lock keeps a concurrent `copyProfileToOrders` from missing the draft.
 */
async function validateDraft(
  context,
  {kind, counterpartyId, opportunityId, lines},
) {
  const [counterparty, productById] = await waitForAll([
    loadCounterparty(context, kind, counterpartyId, {lock: true}),
    getRecords(
      context,
      products,
      lines.map(line => line.productId),
    ),
  ]);
  [counterparty, ...productById.values()].forEach(assertNotArchived);
  if (opportunityId) {
    const scope = eq(opportunities.customerId, counterpartyId);
    await getRecord(context, opportunities, opportunityId, {scope});
  }
  return counterparty;
}

function getCounterpartyValues({kind, orderNo}, counterparty) {
  return {
    customerId: kind === 'sales' ? counterparty.id : null,
    partnerId: kind === 'purchase' ? counterparty.id : null,
    counterparty: getCounterpartyProfile(counterparty),
    searchKey: buildOrderSearchKey(orderNo, counterparty),
  };
}

async function insertLines(context, orderId, lines) {
  const rows = lines.map(({id = randomUUID(), ...line}, lineIndex) => ({
    ...line,
    companyId: context.company.id,
    id,
    orderId,
    lineIndex,
    fulfilledQty: 0,
    returnedQty: 0,
  }));
  await insertRows(context.db, orderLines, rows);
  return rows.map(formatOrderLine);
}

async function replaceLines(context, orderId, lines) {
  await context.db
    .delete(orderLines)
    .where(
      and(matchCompany(context, orderLines), eq(orderLines.orderId, orderId)),
    );
  return insertLines(context, orderId, lines);
}

export async function createOrder(context) {
  const {
    id = randomUUID(),
    counterpartyId,
    lines = [],
    ...fields
  } = context.body;
  const {kind} = fields;
  assertPermission(context.user, getOrderWritePermission({kind}));
  const counterparty = await validateDraft(context, {...context.body, lines});

  const orderNo = await allocateDocumentNo(
    context,
    NUMBER_PREFIX_BY_KIND[kind],
  );
  const [row, insertedLines] = await waitForAll([
    insertRecord(context, orders, {
      ...fields,
      ...getCounterpartyValues({kind, orderNo}, counterparty),
      id,
      orderNo,
      lines,
      totalFen: getTotalFen(lines),
      createdBy: context.user.id,
    }),
    insertLines(context, id, lines),
  ]);
  return formatOrder({...row, lines: insertedLines}, context.user);
}

export async function updateOrder(context) {
  const {version, counterpartyId, ...changes} = context.body;
  const order = await lockOrderForAction(context, 'edit');
  const counterparty = await validateDraft(context, {
    ...order,
    ...context.body,
  });

  const lines = changes.lines
    ? await replaceLines(context, order.id, changes.lines)
    : order.lines;
  const row = await updateRecord(context, orders, order, {
    ...changes,
    ...getCounterpartyValues(order, counterparty),
    totalFen: getTotalFen(lines),
  });
  return formatOrder({...row, lines}, context.user);
}
