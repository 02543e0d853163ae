import {and, sum} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {products} from '../../models/products.js';
import {salesLines} from '../../models/salesLines.js';
import {users} from '../../models/users.js';
import {sumSales} from '../../rules/monthlySales.js';
import {getChartMonths, getPeriodMonths} from '../../rules/periods.js';
import {matchRecord} from '../common/records.js';
import {getRequestedPeriod, matchRequestedPeriod} from './periodConditions.js';
import {
  attachProductFields,
  attachRecordFields,
  selectRankedFields,
  selectRankingPage,
} from './rankings.js';
import {matchReadableSales, selectDailySales} from './salesLedger.js';

export async function getSalesReport(context) {
  const period = getRequestedPeriod(context);
  const periodMonths = getPeriodMonths(period);
  const chartMonths = getChartMonths(period, context.today);
  const dailySales = await selectDailySales(context, chartMonths);
  return {
    period,
    ...sumSales(dailySales, periodMonths),
    months: chartMonths.map(month => ({
      month,
      isInPeriod: periodMonths.includes(month),
      ...sumSales(dailySales, [month]),
    })),
  };
}

function groupSales(context, column, qty) {
  return context.db
    .select(
      selectRankedFields({
        id: column,
        amountFen: sum(salesLines.amountFen),
        qty,
      }),
    )
    .from(salesLines)
    .where(
      and(
        matchReadableSales(context),
        matchRequestedPeriod(context, salesLines.postedOn),
      ),
    )
    .groupBy(column);
}

/** A customer's sales count for its current owner. */
export async function rankSalesByRep(context) {
  const page = await selectRankingPage(
    context,
    groupSales(context, customers.ownerId).innerJoin(
      customers,
      matchRecord(context, customers, salesLines.customerId),
    ),
  );
  return attachRecordFields(context, page, users, {name: users.displayName});
}

export async function rankSalesByCustomer(context) {
  const page = await selectRankingPage(
    context,
    groupSales(context, salesLines.customerId),
  );
  return attachRecordFields(context, page, customers, {name: customers.name});
}

export async function rankSalesByProduct(context) {
  const page = await selectRankingPage(
    context,
    groupSales(context, salesLines.productId, sum(salesLines.qty)),
  );
  return attachProductFields(context, page);
}

export function rankSalesBySpecialty(context) {
  return selectRankingPage(
    context,
    groupSales(context, products.specialty).innerJoin(
      products,
      matchRecord(context, products, salesLines.productId),
    ),
  );
}
