import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

let manager;
let serviceUser;
let customer;
let product;

beforeEach(async () => {
  manager = await createManager();
  serviceUser = await createColleague(manager, 'service');
  customer = await createLicensedCustomer(manager);
  product = await createRegisteredProduct(manager);
});

function postTicket(fields) {
  return serviceUser.post('/service-tickets', {
    customerId: customer.id,
    productId: product.id,
    issue: 'The seal is broken',
    ...fields,
  });
}

function patchTicket({id, version}, fields) {
  return serviceUser.patch(`/service-tickets/${id}`, {version, ...fields});
}

test('a new ticket is numbered, open and assigned to its author', async () => {
  const {body} = await postTicket();

  expect(body).toMatchObject({
    ticketNo: 'ST-2027-0001',
    status: 'open',
    assigneeId: serviceUser.user.id,
  });
});

test('a batch of another product is refused', async () => {
  const batch = await receiveBatch(
    manager,
    await createRegisteredProduct(manager),
  );

  const {body} = await postTicket({batchId: batch.id});

  expect(body.error.details.fields).toEqual({batchId: 'invalid'});
});

test('an assignee whose role cannot work on tickets is refused', async () => {
  const {user} = await createColleague(manager, 'finance');

  const {body} = await postTicket({assigneeId: user.id});

  expect(body.error.details.fields).toEqual({assigneeId: 'invalid'});
});

test.for(['quality_complaint', 'adverse_event'])(
  'closing a ticket of category %s needs a resolution',
  async category => {
    const {body: ticket} = await postTicket({category});

    const {body} = await patchTicket(ticket, {status: 'closed'});

    expect(body.error.details.fields).toEqual({resolution: 'required'});
  },
);

test('closing a ticket sets closedAt', async () => {
  const {body: ticket} = await postTicket();

  const {body} = await patchTicket(ticket, {status: 'closed'});

  expect(body.closedAt).toBe('2027-01-10T02:00:00.000Z');
});

test('reopening a ticket clears closedAt', async () => {
  const {body: ticket} = await postTicket({status: 'closed'});

  const {body} = await patchTicket(ticket, {status: 'open'});

  expect(body.closedAt).toBeNull();
});

test('the list filters by batch and embeds the batch number', async () => {
  const batch = await receiveBatch(manager, product, {batchNo: 'M26'});
  await postTicket({batchId: batch.id});
  await postTicket();

  const {items} = await serviceUser.read('/service-tickets', {
    batchId: batch.id,
  });

  expect(items).toMatchObject([{batch: {batchNo: 'M26'}}]);
});

test('shipped batches are those that the customer received, latest first', async () => {
  const firstBatch = await receiveBatch(manager, product, {batchNo: 'A'});
  const secondBatch = await receiveBatch(manager, product, {batchNo: 'B'});
  await shipBatch(
    manager,
    await receiveBatch(manager, product, {batchNo: 'C'}),
  );
  await shipBatch(manager, firstBatch, {counterparty: customer});
  setNow('2027-01-11T02:00:00Z');
  await shipBatch(manager, secondBatch, {counterparty: customer});

  const {items} = await serviceUser.read('/shipped-batches', {
    customerId: customer.id,
    productId: product.id,
  });

  expect(items.map(batch => batch.batchNo)).toEqual(['B', 'A']);
});
