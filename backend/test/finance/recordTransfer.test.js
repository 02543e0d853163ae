import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
} from '../support/trading.js';

let manager;
let customer;
let firstOrder;
let secondOrder;

beforeEach(async () => {
  manager = await createManager();
  customer = await createLicensedCustomer(manager);
  const options = {
    counterparty: customer,
    product: await createRegisteredProduct(manager),
  };
  firstOrder = await createApprovedOrder(manager, options);
  secondOrder = await createApprovedOrder(manager, options);
});

/** Each allocation is `[order, amountFen]`. */
function postTransfer(...allocations) {
  return manager.post('/transfers', {
    reference: '8820417',
    allocations: allocations.map(([order, amountFen]) => ({
      orderId: order.id,
      amountFen,
    })),
  });
}

async function getCustomerBalanceFen() {
  const {balanceFen} = await manager.read(`/customers/${customer.id}`);
  return balanceFen;
}

test('records one payment for each order', async () => {
  const response = await postTransfer(
    [firstOrder, 100_000],
    [secondOrder, 30_000],
  );

  expect(response.body.payments).toMatchObject([
    {orderId: firstOrder.id, amountFen: 100_000, reference: '8820417'},
    {orderId: secondOrder.id, amountFen: 30_000, reference: '8820417'},
  ]);
  expect(await getCustomerBalanceFen()).toBe(70_000);
});

test('skips an allocation of 0', async () => {
  const response = await postTransfer([firstOrder, 0], [secondOrder, 30_000]);

  expect(response.body.orders).toMatchObject([
    {id: secondOrder.id, balanceFen: 70_000},
  ]);
});

test('records nothing if one allocation exceeds its balance', async () => {
  const response = await postTransfer(
    [firstOrder, 100_000],
    [secondOrder, 100_001],
  );

  expect(response.body.error.details.fields).toEqual({
    'allocations.1.amountFen': 'payment_exceeds_balance',
  });
  expect(await getCustomerBalanceFen()).toBe(200_000);
});

test('refuses a repeated order', async () => {
  const response = await postTransfer(
    [firstOrder, 60_000],
    [firstOrder, 60_000],
  );

  expect(response.body.error.details.fields).toEqual({allocations: 'invalid'});
});

test('refuses a transfer of 0', async () => {
  const response = await postTransfer([firstOrder, 0]);

  expect(response.body.error.details.fields).toEqual({allocations: 'invalid'});
});

test('refuses orders of different counterparties', async () => {
  const purchase = await createApprovedOrder(manager, {kind: 'purchase'});

  const response = await postTransfer([firstOrder, 100], [purchase, 100]);

  expect(response.body.error.details.fields).toEqual({allocations: 'invalid'});
});

test('accepts one of two concurrent transfers that list the orders in opposite order', async () => {
  const responses = await Promise.all([
    postTransfer([firstOrder, 60_000], [secondOrder, 60_000]),
    postTransfer([secondOrder, 60_000], [firstOrder, 60_000]),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([201, 422]);
  expect(await getCustomerBalanceFen()).toBe(80_000);
});
