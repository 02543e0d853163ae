import {sumBy} from './collections.js';

// Months are YYYY-MM strings. `dailySales` are `{date, kind, amountFen, count}`
// totals, in which credit notes are negative.

const TREND_MONTH_COUNT = 6;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/**
 * The six months around `month`, oldest first. They are counted back from
 * `currentMonth`, so that selecting another of them shows the same six.
 */
export function getTrendMonths(month, currentMonth) {
  let lastMonth = month > currentMonth ? month : currentMonth;
  while (addMonths(lastMonth, -TREND_MONTH_COUNT) >= month) {
    lastMonth = addMonths(lastMonth, -TREND_MONTH_COUNT);
  }
  return Array.from({length: TREND_MONTH_COUNT}, (_, index) =>
    addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

/** The totals of `months`, each up to its day `lastDay`. */
export function sumSales(dailySales, months, lastDay = '31') {
  const totals = dailySales.filter(
    ({date}) => months.includes(getMonth(date)) && date.slice(8) <= lastDay,
  );
  const charges = totals.filter(total => total.kind === 'order');
  const totalFen = sumBy(totals, total => total.amountFen);
  const chargedFen = sumBy(charges, charge => charge.amountFen);
  return {
    totalFen,
    chargedFen,
    creditFen: chargedFen - totalFen,
    orderCount: sumBy(charges, charge => charge.count),
  };
}

export function summarizeSales({dailySales, month, today}) {
  const {totalFen, creditFen, orderCount} = sumSales(dailySales, [month]);
  const lastComparedDay =
    month === getMonth(today) ? today.slice(8) : undefined;
  const previousSales = sumSales(
    dailySales,
    [addMonths(month, -1)],
    lastComparedDay,
  );

  return {
    salesTotalFen: totalFen,
    salesCreditFen: creditFen,
    salesOrderCount: orderCount,
    previousSalesTotalFen: previousSales.totalFen,
    salesTrend: getTrendMonths(month, getMonth(today)).map(trendMonth => ({
      month: trendMonth,
      totalFen: sumSales(dailySales, [trendMonth]).totalFen,
    })),
  };
}
