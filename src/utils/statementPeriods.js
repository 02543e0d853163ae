import {addDays} from './dates';

export const PERIOD_NAMES = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'];

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

function getYearStart(date) {
  return `${date.slice(0, 4)}-01-01`;
}

/** `{startOn, endOn}`, both inclusive. A current period ends today. */
export function getPeriod(name, today) {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const lastYearEnd = addDays(getYearStart(today), -1);
  return {
    thisMonth: {startOn: getMonthStart(today), endOn: today},
    lastMonth: {startOn: getMonthStart(lastMonthEnd), endOn: lastMonthEnd},
    thisYear: {startOn: getYearStart(today), endOn: today},
    lastYear: {startOn: getYearStart(lastYearEnd), endOn: lastYearEnd},
  }[name];
}
