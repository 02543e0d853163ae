import {beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {buyBatch} from '../fulfilment/goodsActions.js';
import {importFile} from '../imports/importActions.js';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createRegisteredProduct, shipBatch} from '../support/trading.js';
import {sumList} from './reportActions.js';

let manager;
let product;

async function createCompany() {
  manager = await createManager();
  product = await createRegisteredProduct(manager, {sku: 'P1'});
}

describe('the cost of a batch', () => {
  beforeEach(createCompany);

  function importOpeningStock(unitCost) {
    return importFile(manager, 'opening-stock', [
      'SKU,Batch number,Expiry date,Quantity,Unit cost',
      `P1,OLD,2029-01-01,4,${unitCost}`,
    ]);
  }

  async function getStockValueFen() {
    return (await manager.read('/reports/stock')).all.amountFen;
  }

  test('averages the units on hand with a later receipt', async () => {
    const {batch} = await buyBatch(manager, product, {unitPriceFen: 3000});
    await shipBatch(manager, batch, {qty: 5});

    await buyBatch(manager, product, {unitPriceFen: 6000});

    expect(await getStockValueFen()).toBe(75_000);
  });

  test('is the imported unit cost of opening stock', async () => {
    await importOpeningStock('12.50');

    expect(await getStockValueFen()).toBe(5000);
  });

  test('counts as 0 and is reported while it is unknown', async () => {
    await importOpeningStock('');

    expect(await manager.read('/reports/stock')).toMatchObject({
      all: {count: 1, amountFen: 0},
      uncosted: {count: 1},
    });
  });

  test('comes from the first receipt of its product if it was unknown', async () => {
    await importOpeningStock('');

    await buyBatch(manager, product, {qty: 1, unitPriceFen: 3000});

    expect(await getStockValueFen()).toBe(15_000);
  });

  test('comes from the newest purchased batch if it arrives without a price', async () => {
    await buyBatch(manager, product, {qty: 1, unitPriceFen: 3000});

    await importOpeningStock('');

    expect(await getStockValueFen()).toBe(15_000);
  });

  test('is hidden from service staff', async () => {
    const {batch} = await buyBatch(manager, product);
    const serviceUser = await createColleague(manager, 'service');

    const {unitCostFen} = await serviceUser.read(`/batches/${batch.id}`);

    expect(unitCostFen).toBeNull();
  });
});

describe('on 2027-01-10', () => {
  beforeAll(async () => {
    setNow('2027-01-01T02:00:00Z');
    await createCompany();
    const qtyByExpiryDate = {
      '2027-01-09': 1,
      '2027-01-10': 2,
      '2027-02-10': 4,
      '2027-07-09': 8,
      '2027-07-10': 16,
    };
    for (const [expiresOn, qty] of Object.entries(qtyByExpiryDate)) {
      await buyBatch(manager, product, {
        batchNo: expiresOn,
        expiresOn,
        qty,
        unitPriceFen: 100,
      });
    }
    const monitor = await createRegisteredProduct(manager, {
      name: 'Monitor',
      hasExpiry: false,
    });
    await buyBatch(manager, monitor, {
      producedOn: '2026-01-01',
      expiresOn: null,
      qty: 1,
      unitPriceFen: 3200,
    });
  }, 30_000);

  test.for([
    ['all', 6300],
    ['expired', 100],
    ['days0To30', 200],
    ['days31To90', 400],
    ['days91To180', 800],
    ['daysOver180', 1600],
    ['noExpiry', 3200],
    ['nearExpiry', 1400],
  ])('the batches of %s add up to its value', async ([view, expectedFen]) => {
    const report = await manager.read('/reports/stock');
    const listFen = await sumList(manager, '/reports/stock/batches', {view});

    expect(report[view].amountFen).toBe(expectedFen);
    expect(listFen).toBe(expectedFen);
  });

  test('ranks products by the value of their stock', async () => {
    const {items} = await manager.read('/reports/stock/products');

    expect(items).toMatchObject([
      {name: 'Monitor', qty: 1, amountFen: 3200},
      {name: 'Locking plate', qty: 31, amountFen: 3100},
    ]);
  });

  test('the batches of a product add up to its value', async () => {
    const query = {productId: product.id};

    expect(await sumList(manager, '/reports/stock/batches', query)).toBe(3100);
  });
});
