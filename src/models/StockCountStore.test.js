import {when} from 'mobx';
import {startStores} from '../../test/startStores';

let device;
let counts;
let product;
let batchA;
let batchB;

function getSentBody() {
  return device.server.getRequests('POST /stock-counts').at(-1).body;
}

function buildGoods(batchNo) {
  return {
    productId: product.id,
    batchNo,
    serialNo: null,
    producedOn: null,
    expiresOn: '2030-01-31',
    qty: 6,
    reason: 'Found',
  };
}

beforeEach(async () => {
  device = await startStores({role: 'warehouse'});
  const {records} = device.server;
  product = records.insertRecord('products', {name: 'Plate', sku: 'LP-1'});
  [batchA, batchB] = ['A', 'B'].map(batchNo =>
    records.insertRecord('batches', {
      productId: product.id,
      batchNo,
      qtyOnHand: 100,
    }),
  );
  device.server.handleRoute('POST /stock-counts', () => ({}));
  await device.workspace.sync.syncNow();
  counts = device.workspace.counts;
  counts.startCount(null);
});

test('lists only the batches of the chosen products', () => {
  counts.startCount(['another-product']);

  expect(counts.lines).toEqual([]);
});

test('sends a zero and omits a line that was cleared', async () => {
  counts.setCountedQty(batchA, 0);
  counts.setCountedQty(batchB, 7);
  counts.setCountedQty(batchB, null);

  await counts.confirmCount();

  expect(getSentBody().lines).toMatchObject([
    {batchId: batchA.id, expectedQty: 100, countedQty: 0},
  ]);
});

test('keeps the expectedQty of the moment of counting', async () => {
  counts.setCountedQty(batchA, 100);

  device.server.records.updateRecord('batches', batchA.id, {qtyOnHand: 90});
  await device.workspace.sync.syncNow();

  expect(counts.getExpectedQty(batchA)).toBe(100);
});

test('resumes after a restart', async () => {
  counts.setCountedQty(batchA, 48);
  await counts.persistDraft();

  const {server, deviceServices} = device;
  const {workspace} = await startStores({server, deviceServices});

  expect(workspace.counts.getCountedQty(batchA)).toBe(48);
});

test('reports that the device could not store the count', async () => {
  jest
    .spyOn(device.deviceServices.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  counts.setCountedQty(batchA, 48);
  await when(() => counts.hasSaveFailed);

  expect(counts.getCountedQty(batchA)).toBe(48);
});

test('marks a line whose stock moved, and keeps its countedQty', async () => {
  counts.setCountedQty(batchA, 90);
  device.server.refuseNextRequest('POST /stock-counts', {
    status: 409,
    code: 'count_outdated',
    details: {
      lines: [{...batchA, batchId: batchA.id, expectedQty: 100, qtyOnHand: 90}],
    },
  });

  await expect(counts.confirmCount()).rejects.toMatchObject({
    code: 'count_outdated',
  });

  expect(counts.countedEntries).toMatchObject([
    {previousExpectedQty: 100, expectedQty: 90, countedQty: 90},
  ]);
});

test('sends goods that are not on file as a found batch', async () => {
  counts.addFoundGoods(buildGoods('F'));

  await counts.confirmCount();

  expect(getSentBody()).toMatchObject({
    lines: [],
    foundBatches: [{batchNo: 'F', qty: 6}],
  });
});

test('adds found goods to the count of a batch on file', () => {
  counts.setCountedQty(batchA, 94);

  counts.addFoundGoods(buildGoods('A'));

  expect(counts.countedEntries).toMatchObject([
    {batch: {id: batchA.id}, countedQty: 100},
  ]);
});

test('ignores found goods whose product no longer exists', () => {
  counts.addFoundGoods({...buildGoods('F'), productId: 'discarded-product'});

  expect(counts.countedEntries).toEqual([]);
});
