import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';

let manager;
let oldRep;
let newRep;
let customer;

beforeEach(async () => {
  manager = await createManager();
  oldRep = await createColleague(manager, 'sales');
  newRep = await createColleague(manager, 'sales');
  customer = await oldRep.create('/customers', {name: 'Binjiang Hospital'});
});

function reassignCustomer() {
  return manager.create('/customers/reassign', {
    customerIds: [customer.id],
    ownerId: newRep.user.id,
  });
}

function patchOwner(ownerId = newRep.user.id) {
  return manager.update(`/customers/${customer.id}`, {version: 1, ownerId});
}

function createOpportunity(stage) {
  return oldRep.create('/opportunities', {
    customerId: customer.id,
    title: 'Trauma plates',
    stage,
  });
}

async function getOpportunityOwnerId({id}) {
  return (await manager.read(`/opportunities/${id}`)).ownerId;
}

describe.for([
  ['POST /customers/reassign', reassignCustomer],
  ['PATCH ownerId', patchOwner],
])('%s', ([, changeOwner]) => {
  test('moves an open opportunity', async () => {
    const opportunity = await createOpportunity('quoted');

    await changeOwner();

    expect(await getOpportunityOwnerId(opportunity)).toBe(newRep.user.id);
  });

  test('keeps the owner of a won opportunity', async () => {
    const opportunity = await createOpportunity('won');

    await changeOwner();

    expect(await getOpportunityOwnerId(opportunity)).toBe(oldRep.user.id);
  });

  test('records the owner change on the customer', async () => {
    await changeOwner();

    const {ownerChanges} = await newRep.read(`/customers/${customer.id}`);
    expect(ownerChanges).toEqual([
      {
        at: '2027-01-10T02:00:00.000Z',
        fromOwnerId: oldRep.user.id,
        toOwnerId: newRep.user.id,
      },
    ]);
  });
});

test.for([
  ['/contacts', {name: 'Dr Zhou'}],
  ['/touchpoints', {type: 'visit'}],
])('only the new rep lists %s of a moved customer', async ([path, fields]) => {
  const record = await oldRep.create(path, {
    customerId: customer.id,
    ...fields,
  });

  await reassignCustomer();

  expect((await newRep.read(path)).items).toEqual([record]);
  expect((await oldRep.read(path)).items).toEqual([]);
});

test("gives a reopened opportunity to the customer's current owner", async () => {
  const {id} = await createOpportunity('won');
  await reassignCustomer();

  const opportunity = await newRep.update(`/opportunities/${id}`, {
    version: 1,
    stage: 'quoted',
  });

  expect(opportunity.ownerId).toBe(newRep.user.id);
});

test('does not count a customer that the owner already has', async () => {
  await reassignCustomer();

  expect(await reassignCustomer()).toEqual({
    customerCount: 0,
    opportunityCount: 0,
  });
});

test('moves no customer if one id is unknown', async () => {
  const response = await manager.post('/customers/reassign', {
    customerIds: [customer.id, randomUUID()],
    ownerId: newRep.user.id,
  });

  expect(response.status).toBe(404);
  expect((await newRep.read('/customers')).items).toEqual([]);
});

describe('ownerId=unassigned', () => {
  async function listUnassignedNames() {
    const {items} = await manager.read('/customers', {ownerId: 'unassigned'});
    return items.map(({name}) => name);
  }

  test("omits an active rep's customer", async () => {
    expect(await listUnassignedNames()).toEqual([]);
  });

  test('lists a customer without an owner', async () => {
    await patchOwner(null);

    expect(await listUnassignedNames()).toEqual(['Binjiang Hospital']);
  });

  test("lists a deactivated rep's customer", async () => {
    await manager.create(`/users/${oldRep.user.id}/deactivate`);

    expect(await listUnassignedNames()).toEqual(['Binjiang Hospital']);
  });

  test('lists the customer of a rep who moved to finance', async () => {
    await manager.update(`/users/${oldRep.user.id}`, {
      version: 1,
      role: 'finance',
    });

    expect(await listUnassignedNames()).toEqual(['Binjiang Hospital']);
  });
});
