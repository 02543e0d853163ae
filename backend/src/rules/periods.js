import {addMonths, getMonth, getTrendMonths} from './monthlySales.js';

// A period is a year (2027), a quarter (2027-Q1) or a month (2027-01).

function listMonths(firstMonth, monthCount) {
  return Array.from({length: monthCount}, (_, index) =>
    addMonths(firstMonth, index),
  );
}

export function isWholeYear(period) {
  return !period.includes('-');
}

export function getPeriodMonths(period) {
  const [year, part] = period.split('-');
  if (isWholeYear(period)) {
    return listMonths(`${year}-01`, 12);
  }
  if (part.startsWith('Q')) {
    return listMonths(addMonths(`${year}-01`, 3 * (Number(part[1]) - 1)), 3);
  }
  return [period];
}

/** The months that a chart shows for `period`; they include all of its own. */
export function getChartMonths(period, today) {
  const months = getPeriodMonths(period);
  if (months.length === 1) {
    return getTrendMonths(period, getMonth(today));
  }
  return months.length === 3 ? listMonths(addMonths(months[0], -3), 6) : months;
}
