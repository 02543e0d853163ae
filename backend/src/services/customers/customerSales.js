import {and, eq, gte} from 'drizzle-orm';
import {salesLines} from '../../models/salesLines.js';
import {addDays} from '../../rules/dates.js';
import {matchCompany} from '../common/records.js';
import {sumSalesFen} from '../reports/salesLedger.js';
import {loadCustomer} from './customerQueries.js';

const YEAR_DAYS = 365;

export async function getCustomerSales(context) {
  const customer = await loadCustomer(context, context.params.id);
  const [sales] = await context.db
    .select({annualSalesFen: sumSalesFen()})
    .from(salesLines)
    .where(
      and(
        matchCompany(context, salesLines),
        eq(salesLines.customerId, customer.id),
        gte(salesLines.postedOn, addDays(context.today, 1 - YEAR_DAYS)),
      ),
    );
  return sales;
}
