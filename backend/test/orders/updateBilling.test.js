import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {createApprovedOrder, createDraftOrder} from '../support/trading.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

test('a finance user sets the due date and the invoice number', async () => {
  const financeUser = await createColleague(manager, 'finance');
  const {id} = await createApprovedOrder(manager);

  const order = await financeUser.create(`/orders/${id}/billing`, {
    dueOn: '2027-05-01',
    invoiceNo: '00482913',
  });

  expect(order).toMatchObject({dueOn: '2027-05-01', invoiceNo: '00482913'});
});

test('the first receipt keeps an agreed due date', async () => {
  const {id, lines} = await createApprovedOrder(manager, {kind: 'purchase'});
  await manager.create(`/orders/${id}/billing`, {dueOn: '2027-05-01'});

  const order = await manager.create(`/orders/${id}/receive`, {
    lines: [
      {
        orderLineId: lines[0].id,
        batchNo: 'L01',
        expiresOn: '2098-12-31',
        qty: 1,
      },
    ],
  });

  expect(order.dueOn).toBe('2027-05-01');
});

test('refuses a draft', async () => {
  const {id} = await createDraftOrder(manager);

  const response = await manager.post(`/orders/${id}/billing`, {
    invoiceNo: '00482913',
  });

  expect(response.body.error.code).toBe('invalid_transition');
});
