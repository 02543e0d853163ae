import {getFollowUpPeriod, needsAttention} from './followUps';

test.each([
  [null, null],
  ['2027-01-09', 'overdue'],
  ['2027-01-10', 'today'],
  ['2027-01-17', 'week'],
  ['2027-01-18', 'later'],
])(
  'on 2027-01-10, the period of follow-up %s is %s',
  (date, expectedPeriod) => {
    expect(getFollowUpPeriod(date, '2027-01-10')).toBe(expectedPeriod);
  },
);

describe('needsAttention', () => {
  const OLD_TIME = '2026-06-01T00:00:00.000Z';
  const CUTOFF_TIME = '2026-10-12T00:00:00.000Z';
  const RECENT_TIME = '2026-12-01T00:00:00.000Z';
  const customer = {stage: 'active', createdAt: OLD_TIME, lastOrderAt: null};

  test('is true after only old activity', () => {
    expect(needsAttention(customer, {at: OLD_TIME}, CUTOFF_TIME)).toBe(true);
  });

  test('is false after a recent touchpoint', () => {
    expect(needsAttention(customer, {at: RECENT_TIME}, CUTOFF_TIME)).toBe(
      false,
    );
  });

  test.each([
    {lastOrderAt: RECENT_TIME},
    {createdAt: RECENT_TIME},
    {stage: 'dormant'},
  ])('is false with %j', fields => {
    expect(needsAttention({...customer, ...fields}, null, CUTOFF_TIME)).toBe(
      false,
    );
  });
});
