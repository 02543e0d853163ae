import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';
import {exportQuery} from './exportActions.js';

const FEBRUARY = {startOn: '2027-02-01', endOn: '2027-02-28'};
const MARCH = {startOn: '2027-03-01', endOn: '2027-03-31'};

let manager;
let batch;
let order;

beforeEach(async () => {
  setNow('2027-01-15T04:00:00Z');
  manager = await createManager();
  batch = await receiveBatch(manager, await createRegisteredProduct(manager), {
    qty: 100,
  });
  // The first moment of March in Shanghai.
  setNow('2027-02-28T16:00:00Z');
  order = await shipBatch(manager, batch, {qty: 10, unitPriceFen: 10_000});
  await manager.create('/payments', {
    orderId: order.id,
    amountFen: 25_050,
    reference: '0042',
  });
  await manager.create('/touchpoints', {
    customerId: order.counterpartyId,
    type: 'call',
    at: '2027-02-28T16:00:00Z',
  });
});

test.for(['orders', 'stock-moves', 'payments', 'touchpoints'])(
  "a period of %s starts at the company's midnight",
  async name => {
    const [februaryRows] = await exportQuery(manager, name, FEBRUARY);
    const [marchRows] = await exportQuery(manager, name, MARCH);

    expect([februaryRows.length, marchRows.length]).toEqual([0, 1]);
  },
);

test.for(['orders', 'payments', 'touchpoints'])(
  "a rep exports no %s of a colleague's customer",
  async name => {
    const rep = await createColleague(manager, 'sales');

    const sheets = await exportQuery(rep, name, MARCH);

    expect(sheets.flat()).toEqual([]);
  },
);

test('a rep exports no purchase order', async () => {
  const rep = await createColleague(manager, 'sales');

  const sheets = await exportQuery(rep, 'orders', {
    startOn: '2027-01-01',
    endOn: '2027-01-31',
  });

  expect(sheets.flat()).toEqual([]);
});

test('a payment has its amount in yuan and its reference as text', async () => {
  const [rows] = await exportQuery(manager, 'payments', MARCH);

  expect(rows).toMatchObject([
    {
      Date: new Date('2027-03-01'),
      Amount: 250.5,
      Method: 'Bank',
      Reference: '0042',
    },
  ]);
});

test("a batch's moves leave out other batches", async () => {
  await receiveBatch(manager, {id: batch.productId}, {batchNo: 'L02'});

  const [rows] = await exportQuery(manager, 'stock-moves', {batchId: batch.id});

  expect(rows).toMatchObject([
    {Type: 'Shipped', Quantity: -10},
    {Type: 'Received', Quantity: 100},
  ]);
});

test('a statement runs from the opening to the closing balance', async () => {
  const [rows] = await exportQuery(
    manager,
    `statements/${order.counterpartyId}`,
    MARCH,
  );

  expect(rows.map(row => [row.Entry, row.Amount, row.Balance])).toEqual([
    ['Opening balance', null, 0],
    ['Order', 1000, 1000],
    ['Payment', -250.5, 749.5],
    ['Closing balance', null, 749.5],
  ]);
});
