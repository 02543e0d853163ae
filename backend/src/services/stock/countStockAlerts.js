import {and, between, gt, lt, ne, or, sql} from 'drizzle-orm';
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
  const isNearExpiry = between(batches.expiresOn, today, nearExpiryEndDate);
  const isExpired = lt(batches.expiresOn, today);
  const isHeld = ne(batches.holdStatus, 'none');
  const isQuarantined = gt(batches.quarantinedQty, 0);
  const [counts] = await db
    .select({
      nearExpiryCount: countProducts(isNearExpiry),
      expiredCount: countProducts(isExpired),
      heldCount: countProducts(isHeld),
      quarantinedCount: countProducts(isQuarantined),
    })
    .from(batches)
    .where(
      and(
        matchCompany(context, batches),
        gt(batches.qtyOnHand, 0),
        or(isNearExpiry, isExpired, isHeld, isQuarantined),
      ),
    );
  return counts;
}
