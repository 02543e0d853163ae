import {and, inArray, sql, sum} from 'drizzle-orm';
import {opportunities} from '../../models/opportunities.js';
import {OPEN_OPPORTUNITY_STAGES} from '../../rules/enums.js';
import {matchFields} from '../common/lists.js';
import {matchCompany} from '../common/records.js';
import {getCustomerChildScope} from '../customers/customerScope.js';
import {getRequestedPeriod, matchRequestedPeriod} from './periodConditions.js';
import {
  attachRecordFields,
  selectRankedFields,
  selectRankingPage,
} from './rankings.js';
import {selectTotal} from './totals.js';

const STAGES_BY_GROUP = {
  open: OPEN_OPPORTUNITY_STAGES,
  closed: ['won', 'lost'],
};

/**
 * `stage` is a stage or a key of STAGES_BY_GROUP. Open opportunities are those
 * of today, and closed ones those that closed in the requested period.
 */
function matchStage(context, stage) {
  const stages = STAGES_BY_GROUP[stage] ?? [stage];
  const isOpen = OPEN_OPPORTUNITY_STAGES.includes(stages[0]);
  return and(
    matchCompany(context, opportunities),
    getCustomerChildScope(context, opportunities.customerId),
    inArray(opportunities.stage, stages),
    isOpen ? undefined : matchRequestedPeriod(context, opportunities.closedOn),
  );
}

async function sumStages(context, group) {
  const totals = await context.db
    .select({
      stage: opportunities.stage,
      ...selectTotal(opportunities.amountFen),
    })
    .from(opportunities)
    .where(matchStage(context, group))
    .groupBy(opportunities.stage);
  return STAGES_BY_GROUP[group].map(stage => ({
    stage,
    count: 0,
    amountFen: 0,
    ...totals.find(total => total.stage === stage),
  }));
}

export function sumOpenOpportunities(context) {
  return sumStages(context, 'open');
}

export async function getPipelineReport(context) {
  const [won, lost] = await sumStages(context, 'closed');
  const closedCount = won.count + lost.count;
  return {
    period: getRequestedPeriod(context),
    openStages: await sumOpenOpportunities(context),
    closedStages: [won, lost],
    winPercent:
      closedCount === 0 ? null : Math.round((100 * won.count) / closedCount),
  };
}

export function rankLostReasons(context) {
  return selectRankingPage(
    context,
    context.db
      .select(
        selectRankedFields({
          id: opportunities.lostReason,
          amountFen: sum(opportunities.amountFen),
          qty: sql`count(*)`,
        }),
      )
      .from(opportunities)
      .where(matchStage(context, 'lost'))
      .groupBy(opportunities.lostReason),
  );
}

export async function rankOpportunities(context) {
  const {stage, lostReason} = context.query;
  const {id, amountFen} = opportunities;
  const page = await selectRankingPage(
    context,
    context.db
      .select(selectRankedFields({id, amountFen}))
      .from(opportunities)
      .where(
        and(
          matchStage(context, stage),
          matchFields(opportunities, {lostReason}),
        ),
      ),
  );
  return attachRecordFields(context, page, opportunities, {
    name: opportunities.title,
    stage: opportunities.stage,
    lostReason: opportunities.lostReason,
    customerName: sql`(select name from customers
      where (company_id, id) = (opportunities.company_id, opportunities.customer_id))`,
  });
}
