import {addDays as addDaysToDate} from 'date-fns/addDays';
import {millisecondsInDay} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// Calendar dates are YYYY-MM-DD strings. parseISO reads one as local midnight,
// so it is the same day in every time zone.

const PATTERNS = {
  en: {
    date: 'd MMM yyyy',
    shortDate: 'd MMM',
    month: 'MMM yyyy',
    shortMonth: 'MMM',
    time: 'HH:mm',
  },
  'zh-CN': {
    date: 'yyyy年M月d日',
    shortDate: 'M月d日',
    month: 'yyyy年M月',
    shortMonth: 'M月',
    time: 'HH:mm',
  },
};

/** `value` is a calendar date, a YYYY-MM month or an ISO time. */
export function formatDateValue(value, patternName, language) {
  return format(parseISO(value), PATTERNS[language][patternName]);
}

/** The calendar date of a Date in the device's time zone. */
export function getLocalDate(date) {
  return format(date, 'yyyy-MM-dd');
}

// Creating a formatter takes far longer than using one.
const dateFormatterByTimeZone = {};

/** The calendar date of a Date in `timeZone`. */
export function getCalendarDate(date, timeZone) {
  const options = {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'};
  dateFormatterByTimeZone[timeZone] ??= new Intl.DateTimeFormat(
    'en-US',
    options,
  );
  const [month, day, year] = dateFormatterByTimeZone[timeZone]
    .format(date)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
  return getLocalDate(addDaysToDate(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. Date.parse reads both as UTC midnight. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** `lastValidDate` is inclusive; null means no expiry. */
export function isExpired(lastValidDate, today) {
  return lastValidDate !== null && lastValidDate < today;
}

/** Sorts a missing date after every other. */
export function getDateSortKey(date) {
  return date ?? '9999-12-32';
}
