import {beforeAll, describe, expect, test} from 'vitest';
import {
  buyBatch,
  postBatchAction,
  readDocument,
} from '../fulfilment/goodsActions.js';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createLicensedSupplier,
  createRegisteredProduct,
  shipBatch,
} from '../support/trading.js';
import {exportQuery} from './exportActions.js';

const MARCH = {startOn: '2027-03-01', endOn: '2027-03-31'};
// 00:30 on 1 March in Shanghai.
const NOW = '2027-02-28T16:30:00Z';

const PRODUCT_CELLS = {
  Product: 'Locking plate',
  Specification: '8-hole',
  'Registration number': '国械注准20233130482',
  Registrant: 'Anjie Holdings',
};
const BATCH_CELLS = {
  ...PRODUCT_CELLS,
  Manufacturer: 'Anjie Works',
  'UDI-DI': '06901234567892',
  'Batch number': '00123',
  'Expiry date': new Date('2029-06-30'),
};

async function exportRecords(client, name, query = MARCH) {
  const [records] = await exportQuery(client, `${name}-records`, query);
  return records;
}

describe('after a receipt, a sale and a return, and later changes of name', () => {
  let manager;
  let shipment;

  beforeAll(async () => {
    setNow(NOW);
    manager = await createManager();
    const product = await createRegisteredProduct(manager, {
      spec: '8-hole',
      unit: 'piece',
      manufacturer: 'Anjie Works',
      registrant: 'Anjie Holdings',
      udiDi: '06901234567892',
      registration: {number: '国械注准20233130482'},
    });
    const supplier = await createLicensedSupplier(manager, {
      address: '1 Factory Road',
      contactName: 'Zhao Lei',
      phone: '051200000001',
      permit: {number: 'SC001'},
    });
    const customer = await createLicensedCustomer(manager, {
      address: '2 River Road',
      phone: '057100000002',
      permit: {number: 'PDY001'},
    });
    const purchase = await createApprovedOrder(manager, {
      kind: 'purchase',
      counterparty: supplier,
      product,
      unitPriceFen: 1999,
    });
    const orderLineId = purchase.lines[0].id;
    await manager.create(`/orders/${purchase.id}/receive`, {
      lines: [{orderLineId, batchNo: '00123', expiresOn: '2029-06-30', qty: 7}],
      refusals: [{orderLineId, qty: 3, reason: 'Crushed carton'}],
      transport: {
        mode: 'insulated_box',
        departedAt: '2027-02-28T10:00:00Z',
        minCelsius: 2.5,
        maxCelsius: 6,
        arrivalCelsius: 4,
      },
    });
    const [batch] = (await manager.read('/batches')).items;
    const order = await shipBatch(manager, batch, {
      counterparty: customer,
      qty: 5,
      unitPriceFen: 5050,
    });
    shipment = await readDocument(manager, order, 'ship');
    await postBatchAction(manager, 'return', {
      order,
      batch,
      qty: 2,
      qualityStatus: 'conforming',
    });
    for (const path of [
      `/products/${product.id}`,
      `/partners/${supplier.id}`,
      `/customers/${customer.id}`,
    ]) {
      const {version} = await manager.read(path);
      await manager.update(path, {version, name: 'Renamed'});
    }
  });

  test('a purchase record has the fields of article 58', async () => {
    expect(await exportRecords(manager, 'purchase')).toMatchObject([
      {
        ...PRODUCT_CELLS,
        Date: new Date('2027-03-01'),
        Supplier: 'Anjie Medical',
        Unit: 'piece',
        Quantity: 7,
        'Unit price': 19.99,
        Amount: 139.93,
      },
    ]);
  });

  test('an inspection record has the fields of article 65', async () => {
    const [record] = await exportRecords(manager, 'inspection');

    expect(record).toMatchObject({
      ...BATCH_CELLS,
      Supplier: 'Anjie Medical',
      Address: '1 Factory Road',
      Contact: 'Zhao Lei',
      Phone: '051200000001',
      'Production permit': 'SC001',
      Accepted: 7,
      Conclusion: 'Passed',
      Inspector: manager.user.displayName,
    });
  });

  test('refused goods are listed with their defect and disposal', async () => {
    const [, record] = await exportRecords(manager, 'inspection');

    expect(record).toMatchObject({
      Quantity: 3,
      Accepted: 0,
      Conclusion: 'Failed',
      Defect: 'Crushed carton',
      Disposal: 'Sent back',
    });
  });

  test("cold-chain transport is listed in the company's time", async () => {
    const [record] = await exportRecords(manager, 'inspection');

    expect(record).toMatchObject({
      'Cold-chain transport': 'Insulated box',
      'Departure time': new Date('2027-02-28T18:00:00Z'),
      'Lowest °C': 2.5,
    });
  });

  test('a sales record has the fields of article 84', async () => {
    expect(await exportRecords(manager, 'sales')).toMatchObject([
      {
        ...BATCH_CELLS,
        Buyer: 'Binjiang Hospital',
        Address: '2 River Road',
        Phone: '057100000002',
        Permits: 'PDY001',
        Quantity: 5,
        'Unit price': 50.5,
        Amount: 252.5,
      },
    ]);
  });

  test('an outbound record has the fields of article 88', async () => {
    expect(await exportRecords(manager, 'outbound')).toMatchObject([
      {
        ...BATCH_CELLS,
        Buyer: 'Binjiang Hospital',
        Unit: 'piece',
        Quantity: 5,
        Reviewer: manager.user.displayName,
      },
    ]);
  });

  test('a return record has the fields of article 107', async () => {
    expect(await exportRecords(manager, 'return')).toMatchObject([
      {
        ...BATCH_CELLS,
        'Customer or supplier': 'Binjiang Hospital',
        'Original document': shipment.documentNo,
        Quantity: 2,
        Reason: 'Wrong size',
        'Quality status': 'Passed',
        Inspector: manager.user.displayName,
      },
    ]);
  });

  test('headers and choices are written in Chinese on request', async () => {
    const records = await exportRecords(manager, 'return', {
      ...MARCH,
      language: 'zh-CN',
    });

    expect(records).toMatchObject([{类型: '销售退货', 质量状态: '合格'}]);
  });

  test('a period that ends the day before has no records', async () => {
    const february = {startOn: '2027-02-01', endOn: '2027-02-28'};

    expect(await exportRecords(manager, 'sales', february)).toEqual([]);
  });
});

test('the correction of a receipt is a negative purchase', async () => {
  setNow(NOW);
  const manager = await createManager();
  const purchase = await buyBatch(
    manager,
    await createRegisteredProduct(manager),
    {qty: 10, unitPriceFen: 3000},
  );
  setNow('2027-03-02T02:00:00Z');
  await postBatchAction(manager, 'correct', {...purchase, qty: 4});

  expect(await exportRecords(manager, 'purchase')).toMatchObject([
    {Type: 'Received', Quantity: 10, Amount: 300},
    {Type: 'Receipt corrected', Quantity: -4, Amount: -120},
  ]);
});

test('a period that ends before it starts is refused', async () => {
  const manager = await createManager();

  const {body} = await manager.get('/exports/sales-records', {
    startOn: '2027-03-02',
    endOn: '2027-03-01',
  });

  expect(body.error.details.fields).toEqual({endOn: 'not_after_start'});
});
