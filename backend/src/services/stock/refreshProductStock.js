import {sql} from 'drizzle-orm';
import {prepareStatement} from '../../database/statements.js';
import {products} from '../../models/products.js';
import {COMPANY_ID, matchKeys} from '../common/records.js';

const updateStockValues = prepareStatement(sql`
  update ${products}
  set (qty_on_hand, saleable_by_expiry) = (
    select
      coalesce(sum(stocked_qty), 0),
      coalesce(
        jsonb_agg(jsonb_build_object('expiresOn', expires_on, 'qty', saleable_qty) order by expires_on)
          filter (where saleable_qty is not null),
        '[]'
      )
    from (
      select expires_on, sum(qty_on_hand) as stocked_qty,
        sum(qty_on_hand - quarantined_qty) filter (where hold_status = 'none') as saleable_qty
      from batches
      where (company_id, product_id) = (products.company_id, products.id) and qty_on_hand > 0
      group by expires_on
    ) expiry_dates
  )
  where company_id = ${COMPANY_ID} and ${matchKeys(products.id, 'productIds')}`);

/** Recomputes the stock values of locked products from their batches. */
export function refreshProductStock({db, company}, productIds) {
  return updateStockValues(db, {companyId: company.id, productIds});
}
