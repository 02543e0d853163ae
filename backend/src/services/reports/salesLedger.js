import {randomUUID} from 'node:crypto';
import {and, sql} from 'drizzle-orm';
import {insertRows} from '../../database/insertRows.js';
import {salesLines} from '../../models/salesLines.js';
import {getSalesChanges} from '../../rules/salesLines.js';
import {matchCompany} from '../common/records.js';
import {getCustomerChildScope} from '../customers/customerScope.js';
import {matchMonths} from './periodConditions.js';

/** Writes the entry of an order's `action`, if it changes sales. */
export async function postSalesEntry(context, previousOrder, order, action) {
  const changes = getSalesChanges(previousOrder, order);
  if (changes.length === 0) {
    return;
  }
  const entry = {
    companyId: context.company.id,
    entryId: randomUUID(),
    kind: action === 'approve' ? 'order' : action,
    createdAt: context.now,
    postedOn: context.today,
    orderId: order.id,
    customerId: order.counterpartyId,
  };
  await insertRows(
    context.db,
    salesLines,
    changes.map((change, lineIndex) => ({...entry, ...change, lineIndex})),
  );
}

/** The sales lines that the user may read. */
export function matchReadableSales(context) {
  return and(
    matchCompany(context, salesLines),
    getCustomerChildScope(context, salesLines.customerId),
  );
}

export function sumSalesFen() {
  return sql`coalesce(sum(${salesLines.amountFen}), 0)`.mapWith(Number);
}

/** `{date, kind, amountFen, count}` for each day and entry kind in `months`. */
export function selectDailySales(context, months) {
  return context.db
    .select({
      date: salesLines.postedOn,
      kind: salesLines.kind,
      amountFen: sumSalesFen(),
      count: sql`count(*) filter (where ${salesLines.lineIndex} = 0)`.mapWith(
        Number,
      ),
    })
    .from(salesLines)
    .where(
      and(
        matchReadableSales(context),
        matchMonths(salesLines.postedOn, months),
      ),
    )
    .groupBy(salesLines.postedOn, salesLines.kind);
}
