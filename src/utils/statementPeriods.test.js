import {getPeriod} from './statementPeriods';

test.each([
  ['thisMonth', '2028-03-15', '2028-03-01', '2028-03-15'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2028-01-01', '2027-12-01', '2027-12-31'],
  ['thisYear', '2028-03-15', '2028-01-01', '2028-03-15'],
  ['lastYear', '2028-03-15', '2027-01-01', '2027-12-31'],
])('%s on %s is %s to %s', (name, today, startOn, endOn) => {
  expect(getPeriod(name, today)).toEqual({startOn, endOn});
});
