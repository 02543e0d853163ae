import {readSheet} from 'read-excel-file/node';
import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';
import {postBatchAction, receiveSerials} from './batchActions.js';

let manager;
let product;
let batch;
let hospital;

function readTrace({id}, client = manager) {
  return client.read(`/batches/${id}/trace`);
}

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {qty: 100});
  hospital = await createLicensedCustomer(manager, {phone: '0571-88001234'});
});

test('names the supplier and the purchase order', async () => {
  const {sources} = await readTrace(batch);

  expect(sources).toMatchObject([
    {
      name: 'Anjie Medical',
      qty: 100,
      returnedQty: 0,
      orders: [{orderNo: 'PO-2027-0001', postedOn: '2027-01-10'}],
    },
  ]);
});

test('adds up the orders of one customer', async () => {
  await shipBatch(manager, batch, {counterparty: hospital, qty: 10});
  await shipBatch(manager, batch, {counterparty: hospital, qty: 5});

  const {recipients} = await readTrace(batch);

  expect(recipients).toMatchObject([
    {
      counterpartyId: hospital.id,
      phone: '0571-88001234',
      qty: 15,
      orders: [{qty: 10}, {qty: 5}],
    },
  ]);
});

test('subtracts a return from what is still to recover', async () => {
  const order = await shipBatch(manager, batch, {qty: 10});
  await manager.create(`/orders/${order.id}/return`, {
    reason: 'Recall',
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty: 3}],
  });

  expect(await readTrace(batch)).toMatchObject({
    recipients: [{qty: 10, returnedQty: 3}],
    totals: {shippedQty: 10, returnedQty: 3, qtyOnHand: 93, unrecoveredQty: 7},
  });
});

test("gives a contact's phone number for a customer that has none", async () => {
  const {counterpartyId: customerId} = await shipBatch(manager, batch);
  await manager.create('/contacts', {customerId, name: 'Dr Wu'});
  await manager.create('/contacts', {
    customerId,
    name: 'Dr Li',
    phone: '13900001111',
  });

  const {recipients} = await readTrace(batch);

  expect(recipients).toMatchObject([
    {contactName: 'Dr Li', phone: '13900001111'},
  ]);
});

test('omits the customers of another batch', async () => {
  const otherBatch = await receiveBatch(manager, product, {batchNo: 'L02'});
  await shipBatch(manager, otherBatch, {counterparty: hospital});

  expect(await readTrace(batch)).toMatchObject({recipients: []});
});

test('covers every serial number of a recalled batch number', async () => {
  const serials = await receiveSerials(manager, product, 'E01', ['SN1', 'SN2']);
  await shipBatch(manager, serials[1], {counterparty: hospital, qty: 1});

  await postBatchAction(manager, serials[0], 'recall');

  expect(await readTrace(serials[0])).toMatchObject({
    batchCount: 2,
    recipients: [{serialNumbers: ['SN2']}],
    totals: {receivedQty: 2, qtyOnHand: 1, unrecoveredQty: 1},
  });
});

test('shows a service user the customers, without suppliers or quantities', async () => {
  await shipBatch(manager, batch, {counterparty: hospital});
  const serviceUser = await createColleague(manager, 'service');

  expect(await readTrace(batch, serviceUser)).toMatchObject({
    sources: [],
    recipients: [{counterpartyId: hospital.id, qty: null, orders: []}],
    totals: null,
  });
});

test('exports a row for each customer', async () => {
  await shipBatch(manager, batch, {counterparty: hospital, qty: 10});

  const {body} = await manager
    .buildRequest('get', `/batches/${batch.id}/trace-export?language=en`)
    .responseType('blob');

  const [headers, row] = await readSheet(body);
  const valueByHeader = Object.fromEntries(
    headers.map((header, index) => [header, row[index]]),
  );
  expect(valueByHeader).toMatchObject({
    Customer: 'Binjiang Hospital',
    Phone: '0571-88001234',
    'Not returned': 10,
  });
});
