// A period is a year (2027), a quarter (2027-Q1) or a month (2027-01).

const PERIOD_PATTERN = /^20\d\d(-(0[1-9]|1[0-2]|Q[1-4]))?$/;

/** `number` counts the year's months or quarters from 1. */
export function parsePeriod(period) {
  const [yearText, part] = period.split('-');
  const year = Number(yearText);
  if (!part) {
    return {unit: 'year', year, number: 1, monthCount: 12};
  }
  return part.startsWith('Q')
    ? {unit: 'quarter', year, number: Number(part[1]), monthCount: 3}
    : {unit: 'month', year, number: Number(part), monthCount: 1};
}

export function buildPeriod(unit, year, number) {
  return {
    year: String(year),
    quarter: `${year}-Q${number}`,
    month: `${year}-${String(number).padStart(2, '0')}`,
  }[unit];
}

/** The period of the same length that is `offset` periods later. */
export function shiftPeriod(period, offset) {
  const {unit, year, number, monthCount} = parsePeriod(period);
  const periodsPerYear = 12 / monthCount;
  const index = year * periodsPerYear + number - 1 + offset;
  return buildPeriod(
    unit,
    Math.floor(index / periodsPerYear),
    (index % periodsPerYear) + 1,
  );
}

/** Whether `text` is a period that has started by `today`. */
export function isSelectablePeriod(text, today) {
  if (!PERIOD_PATTERN.test(text)) {
    return false;
  }
  const {year, number, monthCount} = parsePeriod(text);
  return buildPeriod('month', year, (number - 1) * monthCount + 1) <= today;
}
