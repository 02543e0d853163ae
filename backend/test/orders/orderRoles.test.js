import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createDraftOrder,
  createLicensedCustomer,
  createLicensedSupplier,
} from '../support/trading.js';
import {createOrderInState, sendOrderAction} from './orderStates.js';

let clientByRole;
let manager;
let customer;

beforeEach(async () => {
  manager = await createManager();
  clientByRole = {
    manager,
    sales: await createColleague(manager, 'sales'),
    warehouse: await createColleague(manager, 'warehouse'),
    finance: await createColleague(manager, 'finance'),
  };
  customer = await createLicensedCustomer(manager, {
    ownerId: clientByRole.sales.user.id,
  });
});

function createCustomerOrder(state) {
  return createOrderInState(manager, state, {counterparty: customer});
}

test.each([
  ['sales', 'sales', 201],
  ['sales', 'purchase', 403],
  ['warehouse', 'purchase', 201],
  ['warehouse', 'sales', 403],
  ['finance', 'sales', 403],
])(
  'role %s creating a %s order gets %i',
  async (role, kind, expectedStatus) => {
    const counterparty =
      kind === 'sales' ? customer : await createLicensedSupplier(manager);

    const response = await clientByRole[role].post('/orders', {
      kind,
      counterpartyId: counterparty.id,
    });

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ['sales', 'submit', 'draft', 200],
  ['sales', 'cancel', 'submitted', 200],
  ['sales', 'approve', 'submitted', 403],
  ['sales', 'cancel', 'approved', 403],
  ['warehouse', 'edit', 'draft', 403],
  ['warehouse', 'submit', 'draft', 403],
  ['warehouse', 'cancel', 'draft', 403],
  ['warehouse', 'close', 'partFilled', 403],
])(
  'role %s sending %s for a sales order in state %s gets %i',
  async (role, action, state, expectedStatus) => {
    const order = await createCustomerOrder(state);

    const response = await sendOrderAction(clientByRole[role], order, action);

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ['manager', ['cancel', 'copy', 'ship', 'pay', 'editBilling']],
  ['sales', ['copy']],
  ['warehouse', ['ship']],
  ['finance', ['pay', 'editBilling']],
])(
  'allowedActions of an approved order for role %s are %j',
  async (role, expectedActions) => {
    const {id} = await createCustomerOrder('approved');

    const {allowedActions} = await clientByRole[role].read(`/orders/${id}`);

    expect(allowedActions).toEqual(expectedActions);
  },
);

test('a sales user cannot cancel an order that has a payment', async () => {
  const order = await createCustomerOrder('submitted');
  await manager.create('/payments', {
    orderId: order.id,
    amountFen: 100,
    paidOn: '2027-01-10',
    method: 'bank',
  });

  const response = await sendOrderAction(clientByRole.sales, order, 'cancel');

  expect(response.status).toBe(403);
});

test("a sales user lists only their own customers' orders", async () => {
  await createCustomerOrder('draft');
  await createDraftOrder(manager);
  await createDraftOrder(manager, {kind: 'purchase'});

  const {items} = await clientByRole.sales.read('/orders');

  expect(items).toMatchObject([{orderNo: 'SO-2027-0001'}]);
});

test("a sales user cannot move a draft to a colleague's customer", async () => {
  const {id, version} = await createCustomerOrder('draft');
  const otherCustomer = await createLicensedCustomer(manager, {
    name: 'Nanhu Hospital',
  });

  const response = await clientByRole.sales.patch(`/orders/${id}`, {
    version,
    counterpartyId: otherCustomer.id,
  });

  expect(response.status).toBe(404);
});

test('hides the payment amounts of an order from a warehouse user', async () => {
  const {id} = await createDraftOrder(manager, {counterparty: customer});

  const order = await clientByRole.warehouse.read(`/orders/${id}`);

  expect(order).toMatchObject({paidFen: null, balanceFen: null, dueFen: null});
});
