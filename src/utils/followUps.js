import {addDays} from './dates';

export const FOLLOW_UP_VIEWS = ['overdue', 'today', 'week', 'attention'];
export const ATTENTION_DAYS = 90;
const WEEK_DAYS = 7;

/** `overdue`, `today`, `week` for the next seven days, `later`, or null without a date. */
export function getFollowUpPeriod(nextFollowUp, today) {
  if (!nextFollowUp) {
    return null;
  }
  if (nextFollowUp <= today) {
    return nextFollowUp === today ? 'today' : 'overdue';
  }
  return nextFollowUp <= addDays(today, WEEK_DAYS) ? 'week' : 'later';
}

/** Whether an active customer has had no touchpoint or order since the ISO time `cutoffTime`. */
export function needsAttention(
  {stage, createdAt, lastOrderAt},
  latestTouchpoint,
  cutoffTime,
) {
  const activityTimes = [lastOrderAt, latestTouchpoint?.at].filter(Boolean);
  const lastActivityTime = activityTimes.sort().at(-1) ?? createdAt;
  return stage === 'active' && lastActivityTime <= cutoffTime;
}
