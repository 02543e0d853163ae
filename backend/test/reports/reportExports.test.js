import readExcelFile from 'read-excel-file/universal';
import {beforeAll, expect, test} from 'vitest';
import {buyBatch} from '../fulfilment/goodsActions.js';
import {downloadFile} from '../imports/importActions.js';
import {createColleague, createManager} from '../support/accounts.js';
import {createRegisteredProduct, shipBatch} from '../support/trading.js';

let manager;

beforeAll(async () => {
  manager = await createManager();
  const product = await createRegisteredProduct(manager, {
    sku: 'P1',
    spec: '6 holes',
    unit: 'box',
    specialty: 'Orthopaedics',
  });
  const {batch} = await buyBatch(manager, product, {unitPriceFen: 3000});
  const order = await shipBatch(manager, batch, {qty: 3, unitPriceFen: 5001});
  await manager.create('/opportunities', {
    customerId: order.counterpartyId,
    title: 'Implants',
    stage: 'lost',
    amountFen: 70_000,
    lostReason: 'Price',
  });
});

/** The rows under each sheet's header, by sheet name. */
async function exportReport(client, name, language = 'en') {
  const sheets = await readExcelFile(
    await downloadFile(client, `/reports/${name}/export`, {language}),
  );
  return Object.fromEntries(
    sheets.map(({sheet, data}) => [sheet, data.slice(1)]),
  );
}

test('the sales workbook has a sheet for each breakdown', async () => {
  expect(await exportReport(manager, 'sales', 'zh-CN')).toEqual({
    按月份: [['2027-01', 1, 150.03, 0, 150.03]],
    按业务员: [['Chen Jing', 150.03]],
    按客户: [['Binjiang Hospital', 150.03]],
    按产品: [['P1', 'Locking plate', '6 holes', 'box', 3, 150.03]],
    按专科: [['骨科', 150.03]],
  });
});

test('the warehouse gets no sheet of reps', async () => {
  const clerk = await createColleague(manager, 'warehouse');

  expect(Object.keys(await exportReport(clerk, 'sales'))).toEqual([
    'By month',
    'By customer',
    'By product',
    'By specialty',
  ]);
});

test('the pipeline workbook has the stages and the lost reasons', async () => {
  const sheets = await exportReport(manager, 'pipeline');

  expect(sheets['By stage'].slice(-2)).toEqual([
    ['Won', 0, 0, 0],
    ['Lost', 1, 700, null],
  ]);
  expect(sheets['Lost reasons']).toEqual([['Price', 1, 700]]);
});

test('the stock workbook values stock by expiry and by product', async () => {
  const sheets = await exportReport(manager, 'stock');

  expect(sheets['By time to expiry']).toContainEqual(['Over 180 days', 1, 210]);
  expect(sheets['By product']).toEqual([
    ['P1', 'Locking plate', '6 holes', 'box', 7, 210],
  ]);
});

test('the ageing workbook has a row for each customer', async () => {
  expect(await exportReport(manager, 'ageing')).toEqual({
    Ageing: [['Binjiang Hospital', 150.03, 0, 0, 0, 0, 150.03]],
  });
});
