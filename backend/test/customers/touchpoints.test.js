import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';

let manager;
let customerId;

beforeEach(async () => {
  manager = await createManager();
  customerId = (await manager.create('/customers', {name: 'Xihu Clinic'})).id;
});

function createTouchpoint(fields) {
  return manager.create('/touchpoints', {customerId, type: 'visit', ...fields});
}

function getCustomer() {
  return manager.read(`/customers/${customerId}`);
}

test('sets the author and the time of a minimal touchpoint', async () => {
  expect(await createTouchpoint()).toMatchObject({
    userId: manager.user.id,
    at: '2027-01-10T02:00:00.000Z',
  });
});

test("sets the customer's follow-up without changing its version", async () => {
  await createTouchpoint({nextFollowUp: '2027-01-17'});

  expect(await getCustomer()).toMatchObject({
    nextFollowUp: '2027-01-17',
    lastTouchpointType: 'visit',
    version: 1,
  });
});

test('clears the follow-up when the latest touchpoint has none', async () => {
  await createTouchpoint({
    at: '2027-01-05T02:00:00Z',
    nextFollowUp: '2027-01-09',
  });

  await createTouchpoint();

  expect((await getCustomer()).nextFollowUp).toBeNull();
});

test('keeps the follow-up when an earlier touchpoint arrives late', async () => {
  await createTouchpoint({nextFollowUp: '2027-01-17'});

  await createTouchpoint({
    at: '2027-01-05T02:00:00Z',
    nextFollowUp: '2027-01-09',
  });

  expect((await getCustomer()).nextFollowUp).toBe('2027-01-17');
});

test('updates the follow-up when the latest touchpoint is edited', async () => {
  const {id} = await createTouchpoint({nextFollowUp: '2027-01-17'});

  await manager.update(`/touchpoints/${id}`, {
    version: 1,
    nextFollowUp: '2027-02-01',
  });

  expect((await getCustomer()).nextFollowUp).toBe('2027-02-01');
});

test.for([
  [{lat: 30.2}, {lng: 'required'}],
  [{lat: 91, lng: 120}, {lat: 'too_large'}],
  [{at: '2027-01-12T02:00:00Z'}, {at: 'in_future'}],
])('refuses %j', async ([fields, expectedErrors]) => {
  const {body} = await manager.post('/touchpoints', {
    customerId,
    type: 'visit',
    ...fields,
  });

  expect(body.error.details.fields).toEqual(expectedErrors);
});

test("activeSince keeps the old touchpoints of only the user's own customers", async () => {
  const otherCustomer = await manager.create('/customers', {
    name: 'Nanhu Hospital',
    ownerId: null,
  });
  await createTouchpoint({notes: 'own'});
  await createTouchpoint({customerId: otherCustomer.id, notes: 'other'});

  const {items} = await manager.read('/touchpoints', {
    activeSince: '2999-01-01T00:00:00Z',
  });

  expect(items).toMatchObject([{notes: 'own'}]);
});
