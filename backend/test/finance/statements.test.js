import {beforeEach, expect, test} from 'vitest';
import {buildStatement} from '../../src/rules/statements.js';
import {describeClosingBalance} from '../../src/services/finance/statementPdf.js';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createLicensedSupplier,
  createSubmittedOrder,
} from '../support/trading.js';

const JANUARY = {startOn: '2027-01-01', endOn: '2027-01-31'};
const FEBRUARY = {startOn: '2027-02-01', endOn: '2027-02-28'};
const FEBRUARY_START_TIME = '2027-01-31T16:00:00Z';

let manager;
let customer;

beforeEach(async () => {
  manager = await createManager();
  customer = await createLicensedCustomer(manager);
});

async function createPaidSale(totalFen, amountFen) {
  const order = await createApprovedOrder(manager, {
    counterparty: customer,
    qty: 1,
    unitPriceFen: totalFen,
  });
  return manager.create('/payments', {orderId: order.id, amountFen});
}

function readStatement(period) {
  return manager.read(`/statements/${customer.id}`, period);
}

test("a month opens with the previous month's balance", async () => {
  await createPaidSale(100_000, 40_000);
  setNow(FEBRUARY_START_TIME);
  await createPaidSale(50_000, 30_000);

  expect(await readStatement(FEBRUARY)).toMatchObject({
    openingBalanceFen: 60_000,
    chargedFen: 50_000,
    paidFen: 30_000,
    closingBalanceFen: 80_000,
    entries: [
      {kind: 'order', postedOn: '2027-02-01', balanceFen: 110_000},
      {kind: 'payment', postedOn: '2027-02-01', balanceFen: 80_000},
    ],
  });
  expect(await manager.read(`/customers/${customer.id}`)).toMatchObject({
    balanceFen: 80_000,
  });
});

test('a later reversal and cancellation leave a past month unchanged', async () => {
  const payment = await createPaidSale(100_000, 40_000);
  const expectedStatement = await readStatement(JANUARY);
  setNow(FEBRUARY_START_TIME);

  await manager.create(`/payments/${payment.id}/reverse`, {
    reason: 'Wrong order',
  });
  await manager.create(`/orders/${payment.orderId}/cancel`, {
    reason: 'Ordered twice',
  });

  expect(await readStatement(JANUARY)).toEqual(expectedStatement);
  expect(await readStatement(FEBRUARY)).toMatchObject({
    creditedFen: 100_000,
    paidFen: -40_000,
    closingBalanceFen: 0,
  });
});

test('an order cancelled before approval shows only its deposit', async () => {
  const {id} = await createSubmittedOrder(manager, {counterparty: customer});
  await manager.create('/payments', {orderId: id, amountFen: 30_000});
  await manager.create(`/orders/${id}/cancel`, {reason: 'Ordered twice'});

  expect(await readStatement(JANUARY)).toMatchObject({
    closingBalanceFen: -30_000,
    entries: [{kind: 'payment'}],
  });
});

test("a supplier's statement holds its purchases", async () => {
  const {counterpartyId} = await createApprovedOrder(manager, {
    kind: 'purchase',
  });

  const statement = await manager.read(
    `/statements/${counterpartyId}`,
    JANUARY,
  );

  expect(statement).toMatchObject({
    kind: 'purchase',
    closingBalanceFen: 100_000,
  });
});

test("hides a supplier's statement from a sales user", async () => {
  const supplier = await createLicensedSupplier(manager);
  const salesUser = await createColleague(manager, 'sales');

  const response = await salesUser.get(`/statements/${supplier.id}`, JANUARY);

  expect(response.status).toBe(404);
});

test('refuses an endOn before startOn', async () => {
  const response = await manager.get(`/statements/${customer.id}`, {
    startOn: '2027-01-02',
    endOn: '2027-01-01',
  });

  expect(response.body.error.details.fields).toEqual({
    endOn: 'not_after_start',
  });
});

test('refuses a period with more than 2,000 entries', () => {
  const ledger = Array(2001).fill({
    kind: 'order',
    postedOn: '2027-01-05',
    amountFen: 1,
  });

  expect(() => buildStatement(ledger, '2027-01-01')).toThrow(
    'entryCount 2001 exceeds maxEntryCount 2000',
  );
});

test('prints the statement as a PDF', async () => {
  await createPaidSale(100_000, 40_000);

  const response = await manager.get(`/statements/${customer.id}/pdf`, JANUARY);

  expect(response.type).toBe('application/pdf');
  expect(response.body.subarray(0, 5).toString()).toBe('%PDF-');
});

test.each([
  ['sales', 123_405, 'you owe us ¥1,234.05'],
  ['sales', -5, 'we owe you ¥0.05'],
  ['purchase', 123_405, 'we owe you ¥1,234.05'],
  ['purchase', -5, 'you owe us ¥0.05'],
])(
  'a %s statement that closes at %i prints "%s"',
  (kind, closingBalanceFen, expectedText) => {
    expect(
      describeClosingBalance({kind, closingBalanceFen, ...JANUARY}),
    ).toContain(expectedText);
  },
);
