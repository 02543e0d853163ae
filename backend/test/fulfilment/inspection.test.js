import {beforeEach, expect, test} from 'vitest';
import {parseTemperatureRange} from '../../src/rules/coldChain.js';
import {createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';
import {
  createApprovedOrder,
  createLicensedSupplier,
  createRegisteredProduct,
} from '../support/trading.js';
import {buyBatch, readDocument} from './goodsActions.js';

const TRANSPORT = {
  mode: 'insulated_box',
  departedAt: '2024-03-01T00:30:00.000Z',
  minCelsius: 2,
  maxCelsius: 8,
  arrivalCelsius: 4.5,
};

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function createPurchase(productFields, counterparty) {
  const product = await createRegisteredProduct(manager, productFields);
  return createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    counterparty,
    qty: 10,
  });
}

function receiveGoods(order, {qty, refusedQty, transport}) {
  const orderLineId = order.lines[0].id;
  return manager.post(`/orders/${order.id}/receive`, {
    lines: qty
      ? [{orderLineId, batchNo: 'L01', expiresOn: '2098-12-31', qty}]
      : [],
    refusals: refusedQty
      ? [{orderLineId, qty: refusedQty, reason: 'Crushed carton'}]
      : [],
    transport,
  });
}

test('records accepted and refused quantities in one document', async () => {
  const order = await createPurchase();

  await receiveGoods(order, {qty: 7, refusedQty: 3});

  expect(await readDocument(manager, order)).toMatchObject({
    lines: [{delta: 7, qualityStatus: 'conforming'}],
    refusals: [{qty: 3, reason: 'Crushed carton', disposition: 'sent_back'}],
  });
});

test('records the contact and production permit of the supplier', async () => {
  const supplier = await createLicensedSupplier(manager, {
    contactName: 'Wang Li',
    permit: {number: '苏药监械生产许20200001号'},
  });
  const order = await createPurchase({}, supplier);

  await receiveGoods(order, {qty: 10});

  expect(await readDocument(manager, order)).toMatchObject({
    counterparty: {contactName: 'Wang Li'},
    lines: [{productionPermitNo: '苏药监械生产许20200001号'}],
  });
});

test('a wholly refused delivery leaves the order open and not due', async () => {
  const response = await receiveGoods(await createPurchase(), {refusedQty: 10});

  expect(response.body).toMatchObject({
    status: 'approved',
    dueOn: null,
    lines: [{fulfilledQty: 0}],
  });
});

test('refuses a receipt with neither lines nor refusals', async () => {
  const response = await receiveGoods(await createPurchase(), {});

  expect(response.body.error.code).toBe('validation_failed');
});

test('requires transport for a cold-chain product', async () => {
  const response = await receiveGoods(
    await createPurchase({isColdChain: true}),
    {qty: 10},
  );

  expect(response.body.error.details.fields).toEqual({transport: 'required'});
});

test('records the transport of cold-chain goods', async () => {
  const order = await createPurchase({isColdChain: true});

  await receiveGoods(order, {qty: 10, transport: TRANSPORT});

  expect((await readDocument(manager, order)).transport).toEqual(TRANSPORT);
});

test.each([
  ['minCelsius', 1.9],
  ['maxCelsius', 8.1],
  ['arrivalCelsius', 12],
])(
  'does not accept cold-chain goods with %s %d',
  async (fieldName, celsius) => {
    const order = await createPurchase({isColdChain: true});

    const response = await receiveGoods(order, {
      qty: 10,
      transport: {...TRANSPORT, [fieldName]: celsius},
    });

    expect(response.body.error.details.fields).toEqual({
      [`transport.${fieldName}`]: 'temperature_out_of_range',
    });
  },
);

test('records the temperatures of goods that were refused for them', async () => {
  const order = await createPurchase({isColdChain: true});

  await receiveGoods(order, {
    refusedQty: 10,
    transport: {...TRANSPORT, maxCelsius: 15},
  });

  expect((await readDocument(manager, order)).transport.maxCelsius).toBe(15);
});

test.each([
  ['2–8 ℃ 避光冷藏', 2, 8],
  ['2℃-10℃', 2, 10],
  ['-25～-15°C', -25, -15],
  ['-20±5℃', -25, -15],
  ['零下18度以下', null, -18],
  ['湿度35-75%，0至4℃', 0, 4],
  ['冷藏', 2, 8],
])('parses the temperature range in "%s"', (text, minCelsius, maxCelsius) => {
  expect(parseTemperatureRange(text)).toEqual({minCelsius, maxCelsius});
});

test.each(['held', 'recalled'])(
  'a later serial number of a %s batch inherits that status',
  async holdStatus => {
    const product = await createRegisteredProduct(manager, {
      isSerialized: true,
    });
    const first = await buyBatch(manager, product, {serialNo: 'S1', qty: 1});
    await queryRows('update batches set hold_status = $1 where id = $2', [
      holdStatus,
      first.batch.id,
    ]);

    const second = await buyBatch(manager, product, {serialNo: 'S2', qty: 1});

    expect(second.batch.holdStatus).toBe(holdStatus);
  },
);
