import {and, eq, gte, isNotNull, lt} from 'drizzle-orm';

import {orders} from '../../models/orders.js';
import {creditNotes} from '../../models/payments.js';
import {
  addMonths,
  getTrendMonths,
  summarizeSales,
} from '../../rules/monthlySales.js';
import {hasPermission} from '../../rules/permissions.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from '../orders/orderQueries.js';
import {selectTotal} from './totals.js';

const HIDDEN_FIGURES = {
  salesTotalFen: null,
  salesCreditFen: null,
  salesOrderCount: null,
  previousSalesTotalFen: null,
  salesTrend: null,
};

export function matchChargedSales(context) {
  return and(
    matchCompany(context, orders),
    getOrderScope(context),
    eq(orders.kind, 'sales'),
    eq(orders.isOpeningBalance, false),
    isNotNull(orders.approvedOn),
  );
}

function matchTrendPeriod(dateColumn, month) {
  const [firstMonth] = getTrendMonths(month);
  return and(
    gte(dateColumn, `${firstMonth}-01`),
    lt(dateColumn, `${addMonths(month, 1)}-01`),
  );
}

export async function getSalesFigures(context, month) {
  const {db, user, today} = context;
  if (!hasPermission(user, 'orders.read')) {
    return HIDDEN_FIGURES;
  }

  const charges = await db
    .select({date: orders.approvedOn, ...selectTotal(orders.totalFen)})
    .from(orders)
    .where(
      and(
        matchChargedSales(context),
        matchTrendPeriod(orders.approvedOn, month),
      ),
    )
    .groupBy(orders.approvedOn);
  const credits = await db
    .select({date: creditNotes.issuedOn, ...selectTotal(creditNotes.amountFen)})
    .from(creditNotes)
    .innerJoin(orders, eq(orders.id, creditNotes.orderId))
    .where(
      and(
        matchCompany(context, creditNotes),
        matchChargedSales(context),
        matchTrendPeriod(creditNotes.issuedOn, month),
      ),
    )
    .groupBy(creditNotes.issuedOn);
  return summarizeSales({charges, credits, month, today});
}
