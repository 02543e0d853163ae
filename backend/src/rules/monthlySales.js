import {sumBy} from './collections.js';

// Months are YYYY-MM strings.

const TREND_MONTH_COUNT = 6;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** The months that end with `month`, oldest first. */
export function getTrendMonths(month) {
  return Array.from({length: TREND_MONTH_COUNT}, (_, index) =>
    addMonths(month, index + 1 - TREND_MONTH_COUNT),
  );
}

function sumMonth(entries, month, lastDay = '31') {
  return sumBy(entries, ({date, amountFen}) =>
    date >= `${month}-01` && date <= `${month}-${lastDay}` ? amountFen : 0,
  );
}

/** `charges` and `credits` are daily `{date, amountFen, count}` totals. */
export function summarizeSales({charges, credits, month, today}) {
  const getNetFen = (salesMonth, lastDay) =>
    sumMonth(charges, salesMonth, lastDay) -
    sumMonth(credits, salesMonth, lastDay);
  const lastComparedDay =
    month === getMonth(today) ? today.slice(8) : undefined;

  return {
    salesTotalFen: getNetFen(month),
    salesCreditFen: sumMonth(credits, month),
    salesOrderCount: sumBy(charges, ({date, count}) =>
      getMonth(date) === month ? count : 0,
    ),
    previousSalesTotalFen: getNetFen(addMonths(month, -1), lastComparedDay),
    salesTrend: getTrendMonths(month).map(trendMonth => ({
      month: trendMonth,
      totalFen: getNetFen(trendMonth),
    })),
  };
}
