import {OPEN_OPPORTUNITY_STAGES, OPPORTUNITY_STAGES} from '../constants/enums';
import {groupBy, sortBy, sumBy} from './collections';
import {addDays, getDateSortKey} from './dates';

export const CLOSED_COLUMN_DAYS = 90;

export function isOpenStage(stage) {
  return OPEN_OPPORTUNITY_STAGES.includes(stage);
}

/** Open opportunities by expected close date, then closed ones from the latest. */
export function sortOpportunities(opportunities) {
  const byCreation = sortBy(opportunities, ({createdAt}) => createdAt);
  const open = byCreation.filter(({stage}) => isOpenStage(stage));
  const closed = byCreation.filter(({stage}) => !isOpenStage(stage));
  return [
    ...sortBy(open, ({expectedClose}) => getDateSortKey(expectedClose)),
    ...sortBy(closed, ({closedOn}) => getDateSortKey(closedOn), 'descending'),
  ];
}

/** Returns `{stage, opportunities, totalFen}` for each stage. */
export function buildBoardColumns(opportunities, today) {
  const firstClosedOn = addDays(today, -CLOSED_COLUMN_DAYS);
  const recentOpportunities = opportunities.filter(
    ({stage, closedOn}) =>
      isOpenStage(stage) || (closedOn ?? today) >= firstClosedOn,
  );
  const opportunitiesByStage = groupBy(
    sortOpportunities(recentOpportunities),
    ({stage}) => stage,
  );
  return OPPORTUNITY_STAGES.map(stage => {
    const stageOpportunities = opportunitiesByStage.get(stage) ?? [];
    return {
      stage,
      opportunities: stageOpportunities,
      totalFen: sumBy(stageOpportunities, ({amountFen}) => amountFen),
    };
  });
}
