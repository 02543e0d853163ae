import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {
  buildWorkbook,
  importFile,
  listErrors,
  listItems,
  uploadFile,
} from './importActions.js';

const CLEAN_TEXT = '货号,品名,单价\n00123,纱布,1234.50';
const GBK_BYTES = Buffer.from(
  'bbf5bac52cc6b7c3fb2cb5a5bcdb0a30303132332cc9b4b2bc2c313233342e3530',
  'hex',
);
const CLEAN_PRODUCTS = [{sku: '00123', name: '纱布', priceFen: 123_450}];

let manager;

beforeEach(async () => {
  manager = await createManager();
});

test.for([
  ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_TEXT}`)],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
  ['semicolons', ['货号;品名;单价\r', '00123;纱布;1,234.50\r']],
  ['tabs', ['货号\t品名\t单价', '00123\t纱布\t1234.5']],
  ['a title', ['商品资料,,', '单位：元', '', CLEAN_TEXT]],
  [
    'blank, total and signature rows',
    [CLEAN_TEXT, ',,', '------', '合 计,,1234.50', '制表人：张伟'],
  ],
  ['decorated headers', ['*货号, 品名* ,单价（元）', '00123,纱布,1234.50']],
  ['full-width digits', ['货号,品名,单价', '００１２３,纱布,１２３４．５０']],
  ['a decimal comma', ['货号;品名;单价', '00123;纱布;1.234,50']],
  ['a currency sign', ['货号,品名,单价', '="00123",纱布,"¥1,234.50"']],
])('a file with %s gives the clean result', async ([, content]) => {
  await importFile(manager, 'products', content);

  expect(await listItems(manager, '/products')).toMatchObject(CLEAN_PRODUCTS);
});

test('a GBK file gives the clean result with its encoding', async () => {
  await importFile(manager, 'products', GBK_BYTES, {encoding: 'gb18030'});

  expect(await listItems(manager, '/products')).toMatchObject(CLEAN_PRODUCTS);
});

test('a GBK file read as UTF-8 is refused with the encoding to try', async () => {
  const {body} = await uploadFile(manager, 'products', GBK_BYTES);

  expect(body.error).toMatchObject({
    code: 'wrong_encoding',
    details: {suggestedEncoding: 'gb18030'},
  });
});

test('a workbook keeps 00123 apart from 123', async () => {
  const workbook = await buildWorkbook([
    ['货号', '品名'],
    ['00123', 'A'],
    [123, 'B'],
  ]);

  await importFile(manager, 'products', workbook);

  expect(await listItems(manager, '/products')).toMatchObject([
    {sku: '00123'},
    {sku: '123'},
  ]);
});

test('a number that is displayed with leading zeros keeps them', async () => {
  const workbook = await buildWorkbook([
    ['货号', '品名', '单价'],
    [{value: 123, format: '00000'}, '纱布', {value: 1234.5, format: '0.00'}],
  ]);

  await importFile(manager, 'products', workbook);

  expect(await listItems(manager, '/products')).toMatchObject(CLEAN_PRODUCTS);
});

test("reports a workbook's formula error", async () => {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const entries = unzipSync(
    await buildWorkbook([
      ['货号', '品名', '单价'],
      ['P1', 'A', 99],
    ]),
  );
  entries[sheetPath] = strToU8(
    strFromU8(entries[sheetPath]).replace('><v>99<', ' t="e"><v>#N/A<'),
  );

  const result = await importFile(
    manager,
    'products',
    Buffer.from(zipSync(entries)),
  );

  expect(listErrors(result)).toEqual([[2, '单价', 'formula_error']]);
});

test('reads a date cell', async () => {
  const workbook = await buildWorkbook([
    ['货号', '品名', '注册证号', '有效期至'],
    ['P1', 'A', 'R1', new Date('2027-06-30')],
  ]);

  await importFile(manager, 'products', workbook);

  expect(await listItems(manager, '/certificates')).toMatchObject([
    {validTo: '2027-06-30'},
  ]);
});

test('reads a computed price as Excel shows it', async () => {
  const workbook = await buildWorkbook([
    ['货号', '品名', '单价'],
    ['P1', 'A', 0.1 + 0.2],
  ]);

  await importFile(manager, 'products', workbook);

  expect(await listItems(manager, '/products')).toMatchObject([{priceFen: 30}]);
});

test.for(['6.90123E+12', 6.90123e12])(
  'reports the damaged UDI-DI %s at its row in the sheet',
  async udiDi => {
    const workbook = await buildWorkbook([
      ['商品资料'],
      [],
      ['货号', '品名', 'UDI-DI'],
      ['P1', 'A', udiDi],
    ]);

    const result = await importFile(manager, 'products', workbook);

    expect(listErrors(result)).toEqual([[4, 'UDI-DI', 'damaged_code']]);
  },
);

test('reads three decimals that end in zeros', async () => {
  await importFile(manager, 'products', [
    '货号,品名,单价,最低库存',
    'P1,A,12.500,12.000',
  ]);

  expect(await listItems(manager, '/products')).toMatchObject([
    {priceFen: 1250, minStock: 12},
  ]);
});

test('reports three digits after a point in a file with decimal commas', async () => {
  const result = await importFile(manager, 'products', [
    '货号;品名;单价;最低库存',
    'P1;A;12.500;12.000',
    'P2;B;2,35;1',
  ]);

  expect(listErrors(result)).toEqual([
    [2, '单价', 'not_amount'],
    [2, '最低库存', 'not_whole_number'],
  ]);
});

test('reports a row that an unquoted comma has shifted', async () => {
  const result = await importFile(manager, 'products', [
    '货号,品名,单价',
    'P1,A,1,234.50',
  ]);

  expect(listErrors(result)).toEqual([[2, '', 'extra_cells']]);
});

test.for([
  ['legacy_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['unreadable_spreadsheet', () => Buffer.from('504b0304ffff', 'hex')],
  ['empty_spreadsheet', () => ['货号,品名']],
  ['unclosed_quote', () => ['货号,品名', 'P1,"A', 'P2,B']],
  ['too_many_rows', () => ['货号,品名', ...Array(20_001).fill('P1,A')]],
  ['payload_too_large', () => Buffer.alloc(21 * 1024 * 1024)],
  [
    'workbook_too_large',
    () =>
      Buffer.from(
        zipSync({'sheet.xml': new Uint8Array(61 * 1024 * 1024)}, {level: 1}),
      ),
  ],
])('refuses a file with %s', async ([code, buildContent]) => {
  const {body} = await uploadFile(manager, 'products', buildContent());

  expect(body.error.code).toBe(code);
});
