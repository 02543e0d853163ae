import {and, count, eq, gte, inArray, sql} from 'drizzle-orm';
import {opportunities} from '../../models/opportunities.js';
import {touchpoints} from '../../models/touchpoints.js';
import {users} from '../../models/users.js';
import {indexById} from '../../rules/collections.js';
import {OPEN_OPPORTUNITY_STAGES} from '../../rules/enums.js';
import {getMonth} from '../../rules/monthlySales.js';
import {matchCompany} from '../common/records.js';
import {matchAssignableOwners} from '../customers/customerOwners.js';
import {rankSalesByRep} from './salesReport.js';
import {selectTotal} from './totals.js';

async function countVisitsByUser(context, startDate) {
  const startTime = sql`${startDate}::timestamp at time zone ${context.company.timeZone}`;
  const rows = await context.db
    .select({id: touchpoints.userId, count: count()})
    .from(touchpoints)
    .where(
      and(
        matchCompany(context, touchpoints),
        eq(touchpoints.type, 'visit'),
        gte(touchpoints.at, startTime),
      ),
    )
    .groupBy(touchpoints.userId);
  return indexById(rows);
}

async function sumPipelineByOwner(context) {
  const rows = await context.db
    .select({
      id: opportunities.ownerId,
      ...selectTotal(opportunities.amountFen),
    })
    .from(opportunities)
    .where(
      and(
        matchCompany(context, opportunities),
        inArray(opportunities.stage, OPEN_OPPORTUNITY_STAGES),
      ),
    )
    .groupBy(opportunities.ownerId);
  return indexById(rows);
}

/** This month's figures of each active rep, and of each manager who has any. */
export async function getRepActivity(context) {
  const startDate = `${getMonth(context.today)}-01`;
  const visits = await countVisitsByUser(context, startDate);
  const pipeline = await sumPipelineByOwner(context);
  const salesRanking = await rankSalesByRep({...context, query: {}});
  const sales = indexById(salesRanking.items);
  const owners = await context.db
    .select()
    .from(users)
    .where(matchAssignableOwners(context))
    .orderBy(users.displayName);

  const items = owners
    .filter(
      ({id, role}) =>
        role === 'sales' ||
        [visits, pipeline, sales].some(totals => totals.has(id)),
    )
    .map(({id, displayName}) => ({
      userId: id,
      displayName,
      visitCount: visits.get(id)?.count ?? 0,
      pipelineFen: pipeline.get(id)?.amountFen ?? 0,
      salesFen: sales.get(id)?.amountFen ?? 0,
    }))
    .sort((first, second) => second.salesFen - first.salesFen);
  return {items};
}
