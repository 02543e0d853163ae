import {buildTimeline} from './timeline';

function listKinds({ownerChanges = [], ...records}) {
  const customer = {
    id: 'customer',
    createdAt: '2027-01-01T12:00:00.000Z',
    ownerChanges,
  };
  const entries = buildTimeline({
    customer,
    touchpoints: [],
    orders: [],
    payments: [],
    ...records,
  });
  return entries.map(entry => entry.kind);
}

test('merges every kind of record, newest first', () => {
  const kinds = listKinds({
    touchpoints: [{at: '2027-01-05T12:00:00.000Z'}],
    orders: [{createdAt: '2027-01-10T12:00:00.000Z'}],
    ownerChanges: [{at: '2027-01-15T12:00:00.000Z'}],
    payments: [{paidOn: '2027-01-20', createdAt: '2027-01-20T12:00:00.000Z'}],
  });

  expect(kinds).toEqual([
    'payment',
    'ownerChange',
    'order',
    'touchpoint',
    'creation',
  ]);
});

test('sorts a backdated payment by the day it was paid', () => {
  const kinds = listKinds({
    touchpoints: [{at: '2027-01-10T12:00:00.000Z'}],
    payments: [{paidOn: '2027-01-05', createdAt: '2027-01-20T12:00:00.000Z'}],
  });

  expect(kinds).toEqual(['touchpoint', 'payment', 'creation']);
});
