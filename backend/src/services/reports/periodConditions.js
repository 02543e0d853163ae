import {and, gte, lt} from 'drizzle-orm';
import {addMonths, getMonth} from '../../rules/monthlySales.js';
import {getPeriodMonths} from '../../rules/periods.js';

export function getRequestedPeriod({query, today}) {
  return query.period ?? getMonth(today);
}

/** `months` are consecutive, oldest first. */
export function matchMonths(dateColumn, months) {
  return and(
    gte(dateColumn, `${months[0]}-01`),
    lt(dateColumn, `${addMonths(months.at(-1), 1)}-01`),
  );
}

export function matchRequestedPeriod(context, dateColumn) {
  return matchMonths(dateColumn, getPeriodMonths(getRequestedPeriod(context)));
}
