import {and, between, gt, lt, ne, sql} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {addDays} from '../../rules/dates.js';
import {matchCompany} from '../common/records.js';

function countProducts(condition) {
  return sql`count(distinct ${batches.productId}) filter (where ${condition})`.mapWith(
    Number,
  );
}

/** The number of products that have stock in each state that needs attention. */
export async function countStockAlerts(context) {
  const {db, company, today} = context;
  const nearExpiryEndDate = addDays(today, company.nearExpiryDays);
  const [counts] = await db
    .select({
      nearExpiryCount: countProducts(
        between(batches.expiresOn, today, nearExpiryEndDate),
      ),
      expiredCount: countProducts(lt(batches.expiresOn, today)),
      heldCount: countProducts(ne(batches.holdStatus, 'none')),
      quarantinedCount: countProducts(gt(batches.quarantinedQty, 0)),
    })
    .from(batches)
    .where(and(matchCompany(context, batches), gt(batches.qtyOnHand, 0)));
  return counts;
}
