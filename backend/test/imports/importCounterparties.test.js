import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {createApprovedOrder} from '../support/trading.js';
import {importFile, listErrors, listItems} from './importActions.js';

const HOSPITAL = [
  '客户名称,客户类型,纳税人识别号,营业执照有效期,许可证号,许可证有效期,联系人,手机号码',
  '滨江医院,医院,12330100470116614F,长期,PDY001,2030-12-31,王主任,13800000001',
];

let manager;

beforeEach(async () => {
  manager = await createManager();
});

test('an imported customer can buy at once', async () => {
  await importFile(manager, 'customers', HOSPITAL);
  const [counterparty] = await listItems(manager, '/customers');

  const order = await createApprovedOrder(manager, {counterparty});

  expect(order.status).toBe('approved');
});

test('an imported supplier can sell at once', async () => {
  await importFile(manager, 'partners', [
    '供应商名称,营业执照号,营业期限,许可证号,许可证有效期,许可类别',
    '安捷医疗,91330108MA2GK7L339,长期,浙药监械生产许20200001号,2030-12-31,二类、三类',
  ]);
  const [counterparty] = await listItems(manager, '/partners');

  const order = await createApprovedOrder(manager, {
    kind: 'purchase',
    counterparty,
  });

  expect(order.status).toBe('approved');
});

test('a further row with the same name adds a contact', async () => {
  await importFile(manager, 'customers', [
    ...HOSPITAL,
    '滨江医院,,,,,,李护士长,13800000002',
  ]);

  const [customer] = await listItems(manager, '/customers');
  expect(
    await listItems(manager, '/contacts', {customerId: customer.id}),
  ).toMatchObject([
    {name: '李护士长', phone: '13800000002'},
    {name: '王主任', phone: '13800000001'},
  ]);
});

test('a phone number that was exported as a decimal loses its fraction', async () => {
  await importFile(manager, 'customers', [
    '客户名称,电话',
    '滨江医院,13800000001.0',
  ]);

  expect(await listItems(manager, '/customers')).toMatchObject([
    {phone: '13800000001'},
  ]);
});

test('two simultaneous imports create a customer once', async () => {
  await Promise.all([
    importFile(manager, 'customers', HOSPITAL),
    importFile(manager, 'customers', HOSPITAL),
  ]);

  expect(await listItems(manager, '/customers')).toHaveLength(1);
});

test('a known credit code renames the customer, also on its orders', async () => {
  await importFile(manager, 'customers', HOSPITAL);
  const [counterparty] = await listItems(manager, '/customers');
  const {id} = await createApprovedOrder(manager, {counterparty});

  await importFile(manager, 'customers', [
    '客户名称,税号',
    '滨江第一医院,12330100470116614F',
  ]);

  expect((await manager.read(`/orders/${id}`)).counterparty.name).toBe(
    '滨江第一医院',
  );
});

test('refuses a name that two customers have', async () => {
  await manager.create('/customers', {name: '人民医院', region: '杭州'});
  await manager.create('/customers', {name: '人民医院', region: '宁波'});

  const result = await importFile(manager, 'customers', [
    '客户名称,地址',
    '人民医院,中山路 1 号',
  ]);

  expect(listErrors(result)).toEqual([[2, '客户名称', 'ambiguous_name']]);
});

test('lists a customer without certificates as unable to trade', async () => {
  const {blockedRecords} = await importFile(manager, 'customers', [
    ...HOSPITAL,
    '湖畔诊所',
  ]);

  expect(blockedRecords).toMatchObject([
    {
      name: '湖畔诊所',
      reasons: [
        {requirement: 'licence', status: 'missing'},
        {requirement: 'permit', status: 'missing'},
      ],
    },
  ]);
});

test.for([
  ['an expired permit', '浙药监械经营许20200001号,2026-12-31', 'expired'],
  ["only a hospital's permit", '执业许可001,2030-12-31', 'missing'],
])(
  'lists a supplier with %s as unable to trade',
  async ([, permitCells, status]) => {
    const {blockedRecords} = await importFile(manager, 'partners', [
      '供应商名称,营业执照号,营业期限,许可证号,许可证有效期',
      `安捷医疗,91330108MA2GK7L339,长期,${permitCells}`,
    ]);

    expect(blockedRecords).toMatchObject([
      {reasons: [{requirement: 'permit', status}]},
    ]);
  },
);

test('a rep owns the customers that the rep imports', async () => {
  const rep = await createColleague(manager, 'sales');

  await importFile(rep, 'customers', HOSPITAL);

  expect(await listItems(manager, '/customers')).toMatchObject([
    {ownerId: rep.user.id},
  ]);
});

test("a rep cannot import a colleague's customer", async () => {
  await importFile(manager, 'customers', HOSPITAL);
  const rep = await createColleague(manager, 'sales');

  const result = await importFile(rep, 'customers', HOSPITAL);

  expect(listErrors(result)).toEqual([[2, '客户名称', 'other_owner']]);
});

test('a rep cannot name another owner', async () => {
  const rep = await createColleague(manager, 'sales');

  const result = await importFile(rep, 'customers', [
    '客户名称,业务员',
    '滨江医院,Chen Jing',
  ]);

  expect(listErrors(result)).toEqual([[2, '业务员', 'other_owner']]);
});

test('a manager reassigns a customer by naming its owner', async () => {
  await importFile(manager, 'customers', HOSPITAL);
  const rep = await createColleague(manager, 'sales');

  await importFile(manager, 'customers', [
    '客户名称,业务员',
    '滨江医院,A sales user',
  ]);

  expect(await listItems(rep, '/customers')).toMatchObject([
    {name: '滨江医院'},
  ]);
});

test('an owner who has not joined gives a warning, not an error', async () => {
  const result = await importFile(manager, 'customers', [
    '客户名称,业务员',
    '滨江医院,张伟',
  ]);

  expect(result).toMatchObject({
    createdCount: 1,
    warnings: [{rowNumber: 2, code: 'unknown_owner', cellText: '张伟'}],
  });
});
