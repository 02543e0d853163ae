import {beforeEach, describe, expect, test} from 'vitest';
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

describe('an amount of zero', () => {
  test('corrects an unpaid receivable', async () => {
    await importRows([RECEIVABLE]);

    const result = await importRows(['滨江医院,0']);

    expect(result.changes).toMatchObject([{action: 'update', amountFen: 0}]);
    expect(await getCustomerBalanceFen()).toBe(0);
  });

  test('corrects an unpaid payable', async () => {
    await importRows(['安捷医疗,,500']);

    await importRows(['安捷医疗,0.00,0.00']);

    expect(await listItems(manager, '/partners')).toMatchObject([
      {balanceFen: 0},
    ]);
  });

  test('leaves nothing overdue', async () => {
    await importRows([RECEIVABLE]);

    await importRows(['滨江医院,0']);

    expect(await manager.read('/dashboard')).toMatchObject({
      overdueReceivablesFen: 0,
    });
  });

  test('corrects only the invoice that it names', async () => {
    await importRows(['滨江医院,100,,,A1', '滨江医院,200,,,A2']);

    await importRows(['滨江医院,0,,,A1']);

    expect(await getCustomerBalanceFen()).toBe(20_000);
  });

  test('needs the invoice number of a balance that has one', async () => {
    await importRows([`${RECEIVABLE},A1`]);

    const result = await importRows(['滨江医院,0']);

    expect(listErrors(result)).toEqual([[2, '发票号', 'required']]);
  });

  test('does not take the balance that another row corrects', async () => {
    await importRows([RECEIVABLE]);

    await importRows(['滨江医院,0,,2026-12-31', '滨江医院,900']);

    expect(await listItems(manager, '/orders')).toMatchObject([
      {totalFen: 90_000},
    ]);
  });

  test('corrects one balance for each of its rows', async () => {
    await importRows(['滨江医院,100', '滨江医院,200']);

    await importRows(['滨江医院,0', '滨江医院,0']);

    expect(await getCustomerBalanceFen()).toBe(0);
  });

  test('changes nothing when it is imported again', async () => {
    await importRows([RECEIVABLE, '滨江医院,200,,2027-02-28']);
    await importRows(['滨江医院,0,,2026-12-31']);

    const result = await importRows(['滨江医院,0,,2026-12-31']);

    expect(result).toMatchObject({updatedCount: 0, unchangedCount: 1});
  });

  test('can be corrected to an amount again', async () => {
    await importRows([RECEIVABLE]);
    await importRows(['滨江医院,0']);

    await importRows([RECEIVABLE]);

    expect(await listItems(manager, '/orders')).toMatchObject([
      {orderNo: 'OB-2027-0001', balanceFen: 100_000},
    ]);
  });

  test('is refused once a payment is recorded', async () => {
    await importRows([RECEIVABLE]);
    await payOpeningBalance(40_000);

    const result = await importRows(['滨江医院,0']);

    expect(listErrors(result)).toEqual([
      [2, '期初应收', 'balance_has_payments'],
    ]);
  });

  test('creates no balance, and needs no known name', async () => {
    const result = await importRows(['滨江医院,0,0', '西湖药房,0,0']);

    expect(result).toMatchObject({
      createdCount: 0,
      unchangedCount: 2,
      errors: [],
    });
  });
});

test('a blank amount keeps the balance', async () => {
  await importRows([RECEIVABLE]);

  await importRows(['滨江医院,,,2026-12-31']);

  expect(await getCustomerBalanceFen()).toBe(100_000);
});
