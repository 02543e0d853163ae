import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createOrderInState, sendOrderAction} from './orderStates.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

test.each([
  ['edit', 'draft', 'draft'],
  ['submit', 'draft', 'submitted'],
  ['approve', 'submitted', 'approved'],
  ['cancel', 'draft', 'cancelled'],
  ['cancel', 'submitted', 'cancelled'],
  ['cancel', 'approved', 'cancelled'],
  ['close', 'partFilled', 'approved'],
])(
  '%s in state %s results in status %s',
  async (action, state, expectedStatus) => {
    const order = await createOrderInState(manager, state);

    const {body} = await sendOrderAction(manager, order, action);

    expect(body.status).toBe(expectedStatus);
  },
);

describe.each([
  ['draft', ['approve', 'close']],
  ['submitted', ['edit', 'submit', 'close']],
  ['approved', ['edit', 'submit', 'approve', 'close']],
  ['partFilled', ['edit', 'submit', 'approve', 'cancel']],
  ['fulfilled', ['edit', 'submit', 'approve', 'cancel', 'close']],
  ['closed', ['edit', 'submit', 'approve', 'cancel', 'close']],
  ['cancelled', ['edit', 'submit', 'approve', 'cancel', 'close']],
])('in state %s', (state, refusedActions) => {
  test.each(refusedActions)(
    '%s is refused and changes nothing',
    async action => {
      const order = await createOrderInState(manager, state);

      const {status, body} = await sendOrderAction(manager, order, action);

      expect([status, body.error.code]).toEqual([409, 'invalid_transition']);
      expect(await manager.read(`/orders/${order.id}`)).toEqual(order);
    },
  );
});

test("approval records the approver and the company's date", async () => {
  const order = await createOrderInState(manager, 'submitted');
  setNow('2027-01-31T16:00:00Z');

  const {body} = await sendOrderAction(manager, order, 'approve');

  expect(body).toMatchObject({
    approvedBy: manager.user.id,
    approvedAt: '2027-01-31T16:00:00.000Z',
    approvedOn: '2027-02-01',
  });
});

test('only one of two concurrent approvals succeeds', async () => {
  const order = await createOrderInState(manager, 'submitted');

  const responses = await Promise.all([
    sendOrderAction(manager, order, 'approve'),
    sendOrderAction(manager, order, 'approve'),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('cancelling with a blank reason is refused', async () => {
  const {id} = await createOrderInState(manager, 'draft');

  const {body} = await manager.post(`/orders/${id}/cancel`, {reason: ' '});

  expect(body.error.details.fields).toEqual({reason: 'required'});
});
