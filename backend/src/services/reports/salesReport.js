import {and, eq, sum} from 'drizzle-orm';
import {customers} from '../../models/customers.js';
import {products} from '../../models/products.js';
import {salesLines} from '../../models/salesLines.js';
import {users} from '../../models/users.js';
import {
  yearlyCustomerSales,
  yearlyProductSales,
} from '../../models/yearlySales.js';
import {sumSales} from '../../rules/monthlySales.js';
import {
  getChartMonths,
  getPeriodMonths,
  isWholeYear,
} from '../../rules/periods.js';
import {isLimitedToOwnCustomers} from '../../rules/permissions.js';
import {matchCompany, matchRecord} from '../common/records.js';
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

const YEARLY_TABLE_BY_FIELD = {
  customerId: yearlyCustomerSales,
  productId: yearlyProductSales,
};

/**
 * The `table` and `condition` of the sales to group by `field`. The yearly sums
 * cover the whole company, so a sales user's year is summed from its lines.
 */
function getSalesSource(context, field) {
  const period = getRequestedPeriod(context);
  if (isWholeYear(period) && !isLimitedToOwnCustomers(context.user)) {
    const table = YEARLY_TABLE_BY_FIELD[field];
    return {
      table,
      condition: and(
        matchCompany(context, table),
        eq(table.year, Number(period)),
      ),
    };
  }
  return {
    table: salesLines,
    condition: and(
      matchReadableSales(context),
      matchRequestedPeriod(context, salesLines.postedOn),
    ),
  };
}

function groupSales({db}, {table, condition}, column, qty) {
  return db
    .select(
      selectRankedFields({id: column, amountFen: sum(table.amountFen), qty}),
    )
    .from(table)
    .where(condition)
    .groupBy(column);
}

/** A customer's sales count for its current owner. */
export async function rankSalesByRep(context) {
  const source = getSalesSource(context, 'customerId');
  const page = await selectRankingPage(
    context,
    groupSales(context, source, customers.ownerId).innerJoin(
      customers,
      matchRecord(context, customers, source.table.customerId),
    ),
  );
  return attachRecordFields(context, page, users, {name: users.displayName});
}

export async function rankSalesByCustomer(context) {
  const source = getSalesSource(context, 'customerId');
  const page = await selectRankingPage(
    context,
    groupSales(context, source, source.table.customerId),
  );
  return attachRecordFields(context, page, customers, {name: customers.name});
}

export async function rankSalesByProduct(context) {
  const source = getSalesSource(context, 'productId');
  const {productId, qty} = source.table;
  const page = await selectRankingPage(
    context,
    groupSales(context, source, productId, sum(qty)),
  );
  return attachProductFields(context, page);
}

export function rankSalesBySpecialty(context) {
  const source = getSalesSource(context, 'productId');
  return selectRankingPage(
    context,
    groupSales(context, source, products.specialty).innerJoin(
      products,
      matchRecord(context, products, source.table.productId),
    ),
  );
}
