import {and, desc, eq, inArray, isNull, ne, sql} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {salesLines} from '../../models/salesLines.js';
import {assertPermission} from '../../rules/permissions.js';
import {matchFields, matchFlag} from '../common/lists.js';
import {getRecords, matchCompany} from '../common/records.js';
import {matchRequestedPeriod} from './periodConditions.js';
import {matchReadableSales, sumSalesFen} from './salesLedger.js';

function matchReferences(context, idColumn, table, condition) {
  if (!condition) {
    return undefined;
  }
  const ids = context.db
    .select({id: table.id})
    .from(table)
    .where(and(matchCompany(context, table), condition));
  return inArray(idColumn, ids);
}

function matchEntryFilters(context) {
  const {customerId, productId, ownerId, specialty, blankField, isCredit} =
    context.query;
  const ownerCondition =
    blankField === 'ownerId'
      ? isNull(customers.ownerId)
      : matchFields(customers, {ownerId});
  const specialtyCondition =
    blankField === 'specialty'
      ? eq(products.specialty, '')
      : matchFields(products, {specialty});
  if (ownerCondition) {
    assertPermission(context.user, 'repSales.read');
  }
  return and(
    matchReadableSales(context),
    matchRequestedPeriod(context, salesLines.postedOn),
    matchFields(salesLines, {customerId, productId}),
    matchFlag(isCredit, ne(salesLines.kind, 'order')),
    matchReferences(context, salesLines.customerId, customers, ownerCondition),
    matchReferences(
      context,
      salesLines.productId,
      products,
      specialtyCondition,
    ),
  );
}

/**
 * The approvals and credit notes behind a sales figure, newest first. An entry's
 * amount is that of its lines that match the filters.
 */
export async function listSalesEntries(context) {
  const {db, query} = context;
  const {entryId, kind, orderId, postedOn, createdAt} = salesLines;
  const condition = matchEntryFilters(context);
  const [{totalFen}] = await db
    .select({totalFen: sumSalesFen()})
    .from(salesLines)
    .where(condition);
  const rows = await db
    .select({
      id: entryId,
      kind,
      orderId,
      postedOn,
      createdAt,
      amountFen: sumSalesFen(),
    })
    .from(salesLines)
    .where(
      and(
        condition,
        query.cursor && sql`${[createdAt, entryId]} < ${query.cursor}`,
      ),
    )
    .groupBy(postedOn, createdAt, entryId, kind, orderId)
    .orderBy(desc(postedOn), desc(createdAt), desc(entryId))
    .limit(query.limit + 1);

  const entries = rows.slice(0, query.limit);
  const lastEntry = entries.at(-1);
  const orderById = await getRecords(
    context,
    orders,
    entries.map(entry => entry.orderId),
  );
  return {
    totalFen,
    items: entries.map(entry => {
      const {orderNo, counterparty} = orderById.get(entry.orderId);
      return {...entry, orderNo, customerName: counterparty.name};
    }),
    nextCursor:
      rows.length > query.limit
        ? `${lastEntry.createdAt.toISOString()}_${lastEntry.id}`
        : null,
  };
}
