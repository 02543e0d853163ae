import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
} from '../support/trading.js';

let manager;
let rep;
let customer;

beforeEach(async () => {
  manager = await createManager();
  rep = await createColleague(manager, 'sales');
  customer = await createLicensedCustomer(manager, {ownerId: rep.user.id});
});

function createSale(unitPriceFen, counterparty = customer) {
  return createApprovedOrder(manager, {counterparty, qty: 1, unitPriceFen});
}

async function listRepActivity() {
  return (await manager.read('/rep-activity')).items;
}

test('lists an idle rep but not an idle manager', async () => {
  expect(await listRepActivity()).toEqual([
    {
      userId: rep.user.id,
      displayName: 'A sales user',
      visitCount: 0,
      pipelineFen: 0,
      salesFen: 0,
    },
  ]);
});

test.for([
  ['visit', '2026-12-31T16:00:00Z', 1],
  ['visit', '2026-12-31T15:59:59Z', 0],
  ['call', '2027-01-05T02:00:00Z', 0],
])(
  'counts a %s at %s as %i January visits in Shanghai',
  async ([type, at, visitCount]) => {
    await rep.create('/touchpoints', {customerId: customer.id, type, at});

    expect(await listRepActivity()).toMatchObject([{visitCount}]);
  },
);

test("sums only open opportunities into a rep's pipeline", async () => {
  const fields = {customerId: customer.id, title: 'Plates'};
  await rep.create('/opportunities', {...fields, amountFen: 300});
  await rep.create('/opportunities', {...fields, amountFen: 900, stage: 'won'});

  expect(await listRepActivity()).toMatchObject([{pipelineFen: 300}]);
});

test("deducts a cancellation from a rep's sales in the month of its credit note", async () => {
  const januaryOrder = await createSale(400);
  setNow('2027-02-03T02:00:00Z');
  await createSale(1000);

  await manager.create(`/orders/${januaryOrder.id}/cancel`, {
    reason: 'Ordered twice',
  });

  expect(await listRepActivity()).toMatchObject([{salesFen: 600}]);
});

test("sums one customer's sales of the last 365 days", async () => {
  await createSale(400);
  setNow('2028-01-10T02:00:00Z');
  await createSale(1000);
  await createSale(
    70,
    await createLicensedCustomer(manager, {ownerId: rep.user.id}),
  );

  expect(await rep.read(`/customers/${customer.id}/sales`)).toEqual({
    annualSalesFen: 1000,
  });
});
