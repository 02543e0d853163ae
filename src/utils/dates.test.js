import {addDays, countDays, formatDateValue, getCalendarDate} from './dates';

test.each([
  ['2027-06-30T15:59:59Z', '2027-06-30'],
  ['2027-06-30T16:00:00Z', '2027-07-01'],
])('at %s the date in Shanghai is %s', (time, expectedDate) => {
  expect(getCalendarDate(new Date(time), 'Asia/Shanghai')).toBe(expectedDate);
});

test.each([
  ['en', '30 Jun 2027'],
  ['zh-CN', '2027年6月30日'],
])('formats a calendar date in %s as %s', (language, expectedText) => {
  expect(formatDateValue('2027-06-30', 'date', language)).toBe(expectedText);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts days backwards as negative', () => {
  expect(countDays('2027-03-12', '2027-03-08')).toBe(-4);
});
