import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {createRegisteredProduct} from '../support/trading.js';

let manager;
let rep;
let serviceUser;
let customer;
let opportunity;
let ticket;

beforeEach(async () => {
  manager = await createManager();
  rep = await createColleague(manager, 'sales');
  serviceUser = await createColleague(manager, 'service');
  customer = await rep.create('/customers', {name: 'Lakeside Clinic'});
  opportunity = await rep.create('/opportunities', {
    customerId: customer.id,
    title: 'Monitors',
  });
  ticket = await serviceUser.create('/service-tickets', {
    customerId: customer.id,
    productId: (await createRegisteredProduct(manager)).id,
    issue: 'No display',
  });
});

async function countUnassigned() {
  const countItems = async (path, query) =>
    (await manager.read(path, query)).items.length;
  return {
    customers: await countItems('/customers', {ownerId: 'unassigned'}),
    tickets: await countItems('/service-tickets', {assigneeId: 'unassigned'}),
  };
}

async function deactivateStaff() {
  await manager.create(`/users/${rep.user.id}/deactivate`);
  await manager.create(`/users/${serviceUser.user.id}/deactivate`);
}

function handOverAll(recipients) {
  return manager.post('/hand-overs', {
    customerIds: [customer.id],
    ticketIds: [ticket.id],
    ...recipients,
  });
}

test('the records of deactivated users are unassigned', async () => {
  await deactivateStaff();

  expect(await countUnassigned()).toEqual({customers: 1, tickets: 1});
});

test('records that a new role cannot hold are unassigned', async () => {
  await manager.update(`/users/${rep.user.id}`, {version: 1, role: 'service'});
  await manager.update(`/users/${serviceUser.user.id}`, {
    version: 1,
    role: 'sales',
  });

  expect(await countUnassigned()).toEqual({customers: 1, tickets: 1});
});

test('a closed ticket is not unassigned', async () => {
  await manager.update(`/service-tickets/${ticket.id}`, {
    version: 1,
    status: 'closed',
  });

  await deactivateStaff();

  expect((await countUnassigned()).tickets).toBe(0);
});

test('one hand-over moves customers and tickets', async () => {
  await deactivateStaff();

  await handOverAll({ownerId: manager.user.id, assigneeId: manager.user.id});

  expect(await countUnassigned()).toEqual({customers: 0, tickets: 0});
});

test('a hand-over with an ineligible assignee moves nothing', async () => {
  const otherRep = await createColleague(manager, 'sales');
  await deactivateStaff();

  const response = await handOverAll({
    ownerId: otherRep.user.id,
    assigneeId: otherRep.user.id,
  });

  expect(response.body.error.details.fields).toEqual({assigneeId: 'invalid'});
  expect(await countUnassigned()).toEqual({customers: 1, tickets: 1});
});

test('a hand-over of customers needs ownerId', async () => {
  const response = await handOverAll({assigneeId: manager.user.id});

  expect(response.body.error.details.fields).toEqual({ownerId: 'required'});
});

test('an opportunity moves without its customer', async () => {
  await manager.create('/hand-overs', {
    opportunityIds: [opportunity.id],
    ownerId: manager.user.id,
  });

  const {ownerId} = await rep.read(`/opportunities/${opportunity.id}`);
  expect(ownerId).toBe(manager.user.id);
});
