import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';

let rep;
let opportunity;
let opportunityUrl;

beforeEach(async () => {
  const manager = await createManager();
  rep = await createColleague(manager, 'sales');
  const customer = await rep.create('/customers', {name: 'Xihu Clinic'});
  opportunity = await manager.create('/opportunities', {
    customerId: customer.id,
    title: 'Trauma plates',
  });
  opportunityUrl = `/opportunities/${opportunity.id}`;
});

test("starts as a lead of the customer's owner", () => {
  expect(opportunity).toMatchObject({stage: 'lead', ownerId: rep.user.id});
});

test.for([undefined, null, '  '])(
  'refuses lost with lostReason %j',
  async lostReason => {
    const {body} = await rep.patch(opportunityUrl, {
      version: 1,
      stage: 'lost',
      lostReason,
    });

    expect(body.error.details.fields).toEqual({lostReason: 'required'});
  },
);

test('keeps the closing date through a later edit', async () => {
  await rep.update(opportunityUrl, {version: 1, stage: 'won'});
  setNow('2027-02-01T02:00:00Z');

  const {closedOn} = await rep.update(opportunityUrl, {
    version: 2,
    amountFen: 500,
  });

  expect(closedOn).toBe('2027-01-10');
});

test('clears the reason and the closing date on reopening', async () => {
  await rep.update(opportunityUrl, {
    version: 1,
    stage: 'lost',
    lostReason: 'Price',
  });

  const reopened = await rep.update(opportunityUrl, {
    version: 2,
    stage: 'quoted',
  });

  expect(reopened).toMatchObject({lostReason: null, closedOn: null});
});

test('refuses an owner change by a rep', async () => {
  const response = await rep.patch(opportunityUrl, {version: 1, ownerId: null});

  expect(response.status).toBe(403);
});

test('activeSince omits only closed opportunities', async () => {
  await rep.create('/opportunities', {
    customerId: opportunity.customerId,
    title: 'Gloves',
    stage: 'won',
  });

  const {items} = await rep.read('/opportunities', {
    activeSince: '2999-01-01T00:00:00Z',
  });

  expect(items).toMatchObject([{title: 'Trauma plates'}]);
});
