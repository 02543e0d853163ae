import {beforeEach, expect, test} from 'vitest';
import {buildDeliveryNote} from '../../src/services/documents/deliveryNote.js';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
} from '../support/trading.js';
import {buyBatch, postBatchAction, readDocument} from './goodsActions.js';

const DELIVERY = {
  carrier: '顺丰医药',
  contactName: '李敏',
  contactPhone: '13800000000',
};

let manager;
let customer;
let purchase;
let order;

beforeEach(async () => {
  setNow('2027-03-01T02:00:00Z');
  manager = await createManager();
  customer = await createLicensedCustomer(manager, {address: '江南大道 88 号'});
  const product = await createRegisteredProduct(manager, {
    spec: '8孔 3.5 mm',
    unit: '块',
    manufacturer: '安捷制造',
    registrant: '安捷医疗',
    udiDi: '06901234567892',
    storageConditions: '常温、干燥',
    registration: {number: '国械注准20233130482'},
  });
  purchase = await buyBatch(manager, product);
  order = await createApprovedOrder(manager, {product, counterparty: customer});
  await postBatchAction(manager, 'ship', {
    order,
    batch: purchase.batch,
    qty: 4,
    delivery: DELIVERY,
  });
});

async function readNoteContent() {
  return JSON.stringify(
    buildDeliveryNote(await readDocument(manager, order)).content,
  );
}

test('prints every required field', async () => {
  const expectedTexts = [
    'DN-2027-0001',
    '2027-03-01',
    'Binjiang Hospital',
    '江南大道 88 号',
    '李敏',
    '13800000000',
    '顺丰医药',
    'Locking plate',
    '8孔 3.5 mm',
    '国械注准20233130482',
    '06901234567892',
    '安捷医疗',
    '安捷制造',
    'L01',
    '2098-12-31',
    '常温、干燥',
    '4 块',
  ];

  const content = await readNoteContent();

  expect(expectedTexts.filter(text => !content.includes(text))).toEqual([]);
});

test('a reprint is unchanged after the customer is renamed', async () => {
  const originalContent = await readNoteContent();
  const {version} = await manager.read(`/customers/${customer.id}`);

  await manager.update(`/customers/${customer.id}`, {
    version,
    name: 'Xihu Hospital',
  });

  expect(await readNoteContent()).toBe(originalContent);
});

test('serves the note as a PDF', async () => {
  const {id} = await readDocument(manager, order);

  const response = await manager.get(`/stock-documents/${id}/delivery-note`);

  expect(response.body.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a receipt has no delivery note', async () => {
  const {id} = await readDocument(manager, purchase.order);

  const response = await manager.get(`/stock-documents/${id}/delivery-note`);

  expect(response.status).toBe(404);
});

test('proposes the carrier and consignee of the last shipment', async () => {
  const proposal = await manager.read(`/orders/${order.id}/shipment-proposal`);

  expect(proposal.delivery).toMatchObject(DELIVERY);
});
