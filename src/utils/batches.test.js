import {getExpiryStatus} from './batches';

const dates = {today: '2027-01-10', nearExpiryEndDate: '2027-07-09'};

test.each([
  ['2027-01-09', 'expired'],
  ['2027-01-10', 'nearExpiry'],
  ['2027-07-09', 'nearExpiry'],
  ['2027-07-10', null],
  [null, null],
])('expiresOn %s has the expiry status %s', (expiresOn, expected) => {
  expect(getExpiryStatus({expiresOn, qtyOnHand: 1}, dates)).toBe(expected);
});

test('an empty batch has no expiry status', () => {
  const batch = {expiresOn: '2027-01-10', qtyOnHand: 0};

  expect(getExpiryStatus(batch, dates)).toBeNull();
});
