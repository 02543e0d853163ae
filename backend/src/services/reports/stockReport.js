import {and, between, gt, isNull, lt, sql, sum} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {products} from '../../models/products.js';
import {addDays} from '../../rules/dates.js';
import {STOCK_VALUE_VIEWS} from '../../rules/enums.js';
import {matchFields} from '../common/lists.js';
import {getRecords, matchCompany} from '../common/records.js';
import {
  attachProductFields,
  attachRecordFields,
  selectRankedFields,
  selectRankingPage,
} from './rankings.js';

// A batch without a cost counts as 0; see updateBatchCosts.
const valueFen = sql`${batches.qtyOnHand} * coalesce(${batches.unitCostFen}, 0)`;

function matchStockedBatches(context) {
  return and(matchCompany(context, batches), sql`${batches.qtyOnHand} > 0`);
}

/** The condition of one of STOCK_VALUE_VIEWS on the columns `expiresOn` and `isUncosted`. */
function matchView({today, company}, view, {expiresOn, isUncosted}) {
  const matchDays = (firstDay, lastDay) =>
    between(expiresOn, addDays(today, firstDay), addDays(today, lastDay));
  return {
    all: sql`true`,
    expired: lt(expiresOn, today),
    days0To30: matchDays(0, 30),
    days31To90: matchDays(31, 90),
    days91To180: matchDays(91, 180),
    daysOver180: gt(expiresOn, addDays(today, 180)),
    noExpiry: isNull(expiresOn),
    nearExpiry: matchDays(0, company.nearExpiryDays),
    uncosted: isUncosted,
  }[view];
}

/** The number and value of the stocked batches in each view. */
export async function getStockReport(context) {
  // Summing by date first tests each view once for a date, not for each batch.
  const dates = context.db
    .select({
      expiresOn: batches.expiresOn,
      isUncosted: isNull(batches.unitCostFen).as('is_uncosted'),
      count: sql`count(*)`.as('batch_count'),
      amountFen: sum(valueFen).as('value_fen'),
    })
    .from(batches)
    .where(matchStockedBatches(context))
    .groupBy(batches.expiresOn, isNull(batches.unitCostFen))
    .as('dates');
  const sumView = (view, column) =>
    sql`coalesce(sum(${column}) filter (where ${matchView(context, view, dates)}), 0)`.mapWith(
      Number,
    );
  const selections = STOCK_VALUE_VIEWS.map(view => [
    view,
    {
      count: sumView(view, dates.count),
      amountFen: sumView(view, dates.amountFen),
    },
  ]);
  const [totalByView] = await context.db
    .select(Object.fromEntries(selections))
    .from(dates);
  return totalByView;
}

export async function rankStockByProduct(context) {
  const page = await selectRankingPage(
    context,
    context.db
      .select(
        selectRankedFields({
          id: batches.productId,
          amountFen: sum(valueFen),
          qty: sum(batches.qtyOnHand),
        }),
      )
      .from(batches)
      .where(matchStockedBatches(context))
      .groupBy(batches.productId),
  );
  return attachProductFields(context, page);
}

export async function rankBatches(context) {
  const {db, query} = context;
  const {id, productId, batchNo, serialNo, expiresOn, unitCostFen} = batches;
  const rankedPage = await selectRankingPage(
    context,
    db
      .select(
        selectRankedFields({id, amountFen: valueFen, qty: batches.qtyOnHand}),
      )
      .from(batches)
      .where(
        and(
          matchStockedBatches(context),
          matchFields(batches, {productId: query.productId}),
          matchView(context, query.view, {
            expiresOn,
            isUncosted: isNull(unitCostFen),
          }),
        ),
      ),
  );
  const page = await attachRecordFields(context, rankedPage, batches, {
    productId,
    batchNo,
    serialNo,
    expiresOn,
    unitCostFen,
  });
  const productById = await getRecords(
    context,
    products,
    page.items.map(batch => batch.productId),
  );
  const items = page.items.map(batch => {
    const {name, sku, spec, unit} = productById.get(batch.productId);
    return {...batch, name, sku, spec, unit};
  });
  return {...page, items};
}
