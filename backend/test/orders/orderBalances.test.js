import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {creditNotes} from '../../src/models/payments.js';
import {createManager} from '../support/accounts.js';
import {database, setNow} from '../support/testServer.js';
import {createLicensedCustomer} from '../support/trading.js';
import {createOrderInState, sendOrderAction} from './orderStates.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

function getCustomer(order) {
  return manager.read(`/customers/${order.counterpartyId}`);
}

function getProduct(order) {
  return manager.read(`/products/${order.lines[0].productId}`);
}

function payOrder(order, amountFen) {
  return manager.create('/payments', {
    orderId: order.id,
    amountFen,
    paidOn: '2027-01-10',
    method: 'bank',
  });
}

test.each([
  ['submitted', 0],
  ['cancelled', 0],
  ['approved', 100_000],
  ['closed', 60_000],
])(
  "an order in state %s adds %i to the customer's balanceFen",
  async (state, balanceFen) => {
    const order = await createOrderInState(manager, state);

    expect(await getCustomer(order)).toMatchObject({balanceFen});
  },
);

test.each([
  ['submitted', 0],
  ['approved', 10],
  ['partFilled', 4],
  ['closed', 0],
])('an order in state %s claims %i units', async (state, claimedQty) => {
  const order = await createOrderInState(manager, state);

  expect(await getProduct(order)).toMatchObject({claimedQty});
});

test.each([
  ['prospect', 'submitted', 'prospect'],
  ['prospect', 'approved', 'active'],
  ['dormant', 'approved', 'dormant'],
])(
  'a %s customer with an order in state %s has stage %s',
  async (stage, state, expectedStage) => {
    const counterparty = await createLicensedCustomer(manager, {stage});

    const order = await createOrderInState(manager, state, {counterparty});

    expect(await getCustomer(order)).toMatchObject({stage: expectedStage});
  },
);

describe('cancelling an approved order', () => {
  let order;

  beforeEach(async () => {
    order = await createOrderInState(manager, 'approved');
  });

  test('writes a credit note dated on the day of the cancellation', async () => {
    setNow('2027-02-03T02:00:00Z');

    await sendOrderAction(manager, order, 'cancel');

    const rows = await database.db
      .select()
      .from(creditNotes)
      .where(eq(creditNotes.orderId, order.id));
    expect(rows).toMatchObject([
      {kind: 'cancel', amountFen: 100_000, issuedOn: '2027-02-03'},
    ]);
  });

  test("clears the customer's balance", async () => {
    await sendOrderAction(manager, order, 'cancel');

    expect(await getCustomer(order)).toMatchObject({balanceFen: 0});
  });

  test('releases the claimed stock', async () => {
    await sendOrderAction(manager, order, 'cancel');

    expect(await getProduct(order)).toMatchObject({claimedQty: 0});
  });

  test('turns its payments into a refund due', async () => {
    await payOrder(order, 30_000);

    const {body} = await sendOrderAction(manager, order, 'cancel');

    expect(body.balanceFen).toBe(-30_000);
  });
});

describe('closing a part-filled order', () => {
  let order;

  beforeEach(async () => {
    order = await createOrderInState(manager, 'partFilled');
  });

  test('credits the goods that did not move', async () => {
    const {body} = await sendOrderAction(manager, order, 'close');

    expect(body).toMatchObject({
      totalFen: 100_000,
      creditNoteTotalFen: 40_000,
      balanceFen: 60_000,
    });
  });

  test('records the time and the reason', async () => {
    const {body} = await sendOrderAction(manager, order, 'close');

    expect(body).toMatchObject({
      closedAt: '2027-01-10T02:00:00.000Z',
      terminationReason: 'No longer needed',
    });
  });

  test('leaves a refund due if it was paid in full', async () => {
    await payOrder(order, 100_000);

    const {body} = await sendOrderAction(manager, order, 'close');

    expect(body.balanceFen).toBe(-40_000);
  });

  test('stops further shipments', async () => {
    const {items: batches} = await manager.read('/batches');
    await sendOrderAction(manager, order, 'close');

    const {body} = await manager.post(`/orders/${order.id}/ship`, {
      lines: [{orderLineId: order.lines[0].id, batchId: batches[0].id, qty: 1}],
    });

    expect(body.error.code).toBe('invalid_transition');
  });
});
