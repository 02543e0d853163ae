// Calendar dates are YYYY-MM-DD strings, so `<` and `>` compare them.

export const MS_PER_DAY = 86_400_000;

/** Sorts after every date. */
export const NO_EXPIRY_SORT_KEY = '9999-12-32';

const formatterByTimeZone = new Map();
const dateTimeFormatterByTimeZone = new Map();

/** The calendar date of `instant` in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    // The sv-SE locale formats dates as YYYY-MM-DD.
    const formatter = new Intl.DateTimeFormat('sv-SE', {timeZone});
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone).format(instant);
}

/** `instant` as YYYY-MM-DD HH:mm in `timeZone`. */
export function getLocalDateTime(instant, timeZone) {
  if (!dateTimeFormatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    dateTimeFormatterByTimeZone.set(timeZone, formatter);
  }
  return dateTimeFormatterByTimeZone.get(timeZone).format(instant);
}

export function addDays(date, dayCount) {
  const timestamp = Date.parse(date) + dayCount * MS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** `lastValidDate` is inclusive; null means no expiry. */
export function isExpired(lastValidDate, today) {
  return lastValidDate !== null && lastValidDate < today;
}
