import {isSelectablePeriod, shiftPeriod} from './periods';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-Q1', -1, '2026-Q4'],
  ['2027', -1, '2026'],
])('%s shifted by %i is %s', (period, offset, expected) => {
  expect(shiftPeriod(period, offset)).toBe(expected);
});

test.each([
  ['2027-04', true],
  ['2027-Q2', true],
  ['2027', true],
  ['2027-05', false],
  ['2027-Q3', false],
  ['2026-13', false],
  [undefined, false],
])('on 2027-04-01, whether %s is selectable is %s', (period, expected) => {
  expect(isSelectablePeriod(period, '2027-04-01')).toBe(expected);
});
