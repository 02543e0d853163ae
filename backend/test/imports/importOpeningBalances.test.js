import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {importFile, listErrors, listItems} from './importActions.js';

const RECEIVABLE = '滨江医院,1000,,2026-12-31';

let manager;

beforeEach(async () => {
  manager = await createManager();
  await manager.create('/customers', {name: '滨江医院'});
  await manager.create('/partners', {name: '安捷医疗', paymentTermDays: 10});
});

function importRows(rows) {
  return importFile(manager, 'opening-balances', [
    '往来单位,期初应收,期初应付,到期日期,发票号',
    ...rows,
  ]);
}

async function getCustomerBalanceFen() {
  const [customer] = await listItems(manager, '/customers');
  return customer.balanceFen;
}

async function payOpeningBalance(amountFen) {
  const [order] = await listItems(manager, '/orders');
  await manager.create('/payments', {
    orderId: order.id,
    amountFen,
    paidOn: '2027-01-10',
    method: 'bank',
  });
}

test('a receivable is a fulfilled order without lines', async () => {
  await importRows([RECEIVABLE]);

  expect(await listItems(manager, '/orders')).toMatchObject([
    {
      orderNo: 'OB-2027-0001',
      kind: 'sales',
      isOpeningBalance: true,
      status: 'fulfilled',
      lines: [],
      totalFen: 100_000,
      dueOn: '2026-12-31',
    },
  ]);
});

test('a receivable can be overdue but is never a sale', async () => {
  await importRows([RECEIVABLE]);

  expect(await manager.read('/dashboard')).toMatchObject({
    overdueReceivablesFen: 100_000,
    salesTotalFen: 0,
  });
});

test("a payable without a date is due after the supplier's terms", async () => {
  await importRows(['安捷医疗,,500']);

  expect(await listItems(manager, '/orders')).toMatchObject([
    {kind: 'purchase', dueOn: '2027-01-20'},
  ]);
});

test("each invoice adds to the customer's balance", async () => {
  await importRows([`${RECEIVABLE},A1`]);

  await importRows([`${RECEIVABLE},A2`]);

  expect(await getCustomerBalanceFen()).toBe(200_000);
});

test('a second import adds nothing, also after a payment', async () => {
  await importRows([RECEIVABLE]);
  await payOpeningBalance(40_000);

  const result = await importRows([RECEIVABLE]);

  expect(result).toMatchObject({createdCount: 0, updatedCount: 0, errors: []});
  expect(await getCustomerBalanceFen()).toBe(60_000);
});

test('another amount corrects an unpaid balance', async () => {
  await importRows([RECEIVABLE]);

  await importRows(['滨江医院,100,,2026-12-31']);

  expect(await getCustomerBalanceFen()).toBe(10_000);
});

test('refuses another amount once a payment is recorded', async () => {
  await importRows([RECEIVABLE]);
  await payOpeningBalance(40_000);

  const result = await importRows(['滨江医院,100,,2026-12-31']);

  expect(listErrors(result)).toEqual([[2, '期初应收', 'balance_has_payments']]);
});

test('reports unknown names and repeated rows', async () => {
  const result = await importRows([
    '安捷医疗,1',
    '滨江医院,,1',
    RECEIVABLE,
    RECEIVABLE,
  ]);

  expect(listErrors(result)).toEqual([
    [2, '往来单位', 'unknown_customer'],
    [3, '往来单位', 'unknown_supplier'],
    [5, '往来单位', 'duplicate_row'],
  ]);
});
