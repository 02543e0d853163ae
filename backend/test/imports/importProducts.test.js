import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {createApprovedOrder} from '../support/trading.js';
import {importFile, listErrors, listItems} from './importActions.js';

const HEADER = '商品编号,产品名称,管理类别,销售价,注册证号,注册证有效期至';
const PLATE = 'P1,锁定接骨板,三类,1280.50,国械注准20213130001,2030-06-30';
const SCREW = 'P2,接骨螺钉,Ⅲ类,96,国械注准20213130001号,2030-06-30';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

function importRows(client, rows, options) {
  return importFile(client, 'products', [HEADER, ...rows], options);
}

test('creates a product with its values and search key', async () => {
  await importRows(manager, [PLATE]);

  expect(await listItems(manager, '/products', {q: 'sdjgb'})).toMatchObject([
    {sku: 'P1', name: '锁定接骨板', deviceClass: 'III', priceFen: 128_050},
  ]);
});

test('an imported product can be sold at once', async () => {
  await importRows(manager, [PLATE, SCREW]);
  const [product] = await listItems(manager, '/products', {sku: 'P2'});

  const order = await createApprovedOrder(manager, {product});

  expect(order.status).toBe('approved');
});

test('products with one registration number share a certificate', async () => {
  await importRows(manager, [PLATE, SCREW]);

  expect(await listItems(manager, '/certificates')).toHaveLength(1);
});

test('a dry run lists the changes and saves nothing', async () => {
  const {changes} = await importRows(manager, [PLATE], {dryRun: true});

  expect(changes).toEqual([
    {rowNumber: 2, action: 'create', name: '锁定接骨板 · P1', fields: []},
  ]);
  expect(await listItems(manager, '/products')).toEqual([]);
});

test('one invalid row keeps every row from being saved', async () => {
  const result = await importRows(manager, [PLATE, 'P2,,三类']);

  expect(result).toMatchObject({isImported: false, createdCount: 0});
  expect(await listItems(manager, '/products')).toEqual([]);
});

test('reports every error by row and column', async () => {
  const result = await importRows(manager, [
    PLATE,
    'P2,,四类,0.035',
    'P3,Gauze,I,-1',
    'P4,Stent,III,1,国械注准20213130002,',
    'P5,Screw,III,1,国械注准20213130001,2031-01-01',
    PLATE,
  ]);

  expect(listErrors(result)).toEqual([
    [3, '产品名称', 'required'],
    [3, '管理类别', 'unknown_choice'],
    [3, '销售价', 'fraction_of_fen'],
    [4, '销售价', 'negative'],
    [5, '注册证有效期至', 'expiry_required'],
    [6, '注册证有效期至', 'conflicting_value'],
    [7, '商品编号', 'duplicate_sku'],
  ]);
});

test('a second import changes nothing', async () => {
  await importRows(manager, [PLATE, SCREW]);

  const result = await importRows(manager, [PLATE, SCREW]);

  expect(result).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
});

test('an update keeps the values of blank cells', async () => {
  await importRows(manager, [PLATE]);

  await importRows(manager, ['P1,锁定接骨板,,1300']);

  expect(await listItems(manager, '/products')).toMatchObject([
    {priceFen: 130_000, deviceClass: 'III', version: 2},
  ]);
});

test('a later expiry date renews the registration', async () => {
  await importRows(manager, [PLATE]);

  await importRows(manager, [PLATE.replace('2030', '2035')]);

  const certificates = await listItems(manager, '/certificates');
  expect(
    certificates.map(({validTo, isCurrent}) => [validTo, isCurrent]).sort(),
  ).toEqual([
    ['2030-06-30', false],
    ['2035-06-30', true],
  ]);
});

test('lists the products that cannot trade, with the reasons', async () => {
  const {blockedRecords} = await importRows(manager, [
    PLATE,
    SCREW,
    'P3,Gauze',
    'P4,Stent,III,1,国械注准20153130002,2020-01-01',
  ]);

  expect(
    blockedRecords.map(({rowNumber, reasons}) => [rowNumber, reasons]),
  ).toEqual([
    [
      4,
      [
        {requirement: 'registration', status: 'missing'},
        {requirement: 'classification', status: 'missing'},
      ],
    ],
    [5, [{requirement: 'registration', status: 'expired'}]],
  ]);
});

test("a clerk's registration waits for verification", async () => {
  await importRows(await createColleague(manager, 'warehouse'), [PLATE]);

  expect(await listItems(manager, '/certificates')).toMatchObject([
    {verifiedAt: null},
  ]);
});

test('a clerk cannot change a verified registration', async () => {
  await importRows(manager, [PLATE]);
  const clerk = await createColleague(manager, 'warehouse');

  const result = await importRows(clerk, [PLATE.replace('2030', '2029')]);

  expect(listErrors(result)).toEqual([
    [2, '注册证有效期至', 'certificate_locked'],
  ]);
});

test('a clerk cannot reclassify a product on an approved order', async () => {
  await importRows(manager, [PLATE]);
  const [product] = await listItems(manager, '/products');
  await createApprovedOrder(manager, {product});
  const clerk = await createColleague(manager, 'warehouse');

  const result = await importRows(clerk, [
    'P1,锁定接骨板,一类,,浙杭械备20200001',
  ]);

  expect(listErrors(result)).toEqual([
    [2, '管理类别', 'classification_locked'],
    [2, '注册证号', 'classification_locked'],
  ]);
});

test('columnMapping overrides the recognized headers', async () => {
  const columnMapping = JSON.stringify({自编码: 'sku', 单价: null});

  await importFile(
    manager,
    'products',
    ['编号,自编码,品名,单价', '1,P1,Gauze,9'],
    {columnMapping},
  );

  expect(await listItems(manager, '/products')).toMatchObject([
    {sku: 'P1', priceFen: 0},
  ]);
});

test('names a required column that the file lacks', async () => {
  const {errors} = await importFile(manager, 'products', [
    '自编码,品名',
    'P1,Gauze',
  ]);

  expect(errors).toMatchObject([
    {rowNumber: 1, field: 'sku', code: 'missing_column'},
  ]);
});
