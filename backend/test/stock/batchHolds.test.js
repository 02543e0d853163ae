import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';
import {
  postBatchAction,
  receiveSerials,
  returnWithoutOrder,
} from './batchActions.js';

let manager;
let product;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
});

describe('a batch', () => {
  let batch;

  beforeEach(async () => {
    batch = await receiveBatch(manager, product, {qty: 100});
  });

  test('keeps the reason and time of its hold', async () => {
    const {body} = await postBatchAction(manager, batch, 'hold', {
      reason: 'Wet carton',
    });

    expect(body).toMatchObject({
      holdStatus: 'held',
      holdReason: 'Wet carton',
      heldAt: '2027-01-10T02:00:00.000Z',
    });
  });

  test.for(['hold', 'recall'])('cannot be shipped after a %s', async action => {
    await postBatchAction(manager, batch, action);

    await expect(shipBatch(manager, batch)).rejects.toThrow(
      'batch_not_saleable',
    );
  });

  test('leaves the saleable stock of its product while held', async () => {
    await postBatchAction(manager, batch, 'hold');

    expect(await manager.read(`/products/${product.id}`)).toMatchObject({
      qtyOnHand: 100,
      saleableByExpiry: [],
    });
  });

  test('can be shipped after its release', async () => {
    await postBatchAction(manager, batch, 'recall');

    await postBatchAction(manager, batch, 'release');

    expect(await shipBatch(manager, batch)).toMatchObject({
      status: 'fulfilled',
    });
  });

  test('cannot have its recall reduced to a hold', async () => {
    await postBatchAction(manager, batch, 'recall');

    const {body} = await postBatchAction(manager, batch, 'hold');

    expect(body.error.code).toBe('invalid_batch_action');
  });

  test('is not held without a reason', async () => {
    const {body} = await postBatchAction(manager, batch, 'hold', {reason: ' '});

    expect(body.error.details.fields).toEqual({reason: 'required'});
  });

  test('offers a warehouse user only to hold and dispose', async () => {
    const clerk = await createColleague(manager, 'warehouse');

    const {allowedActions} = await clerk.read(`/batches/${batch.id}`);

    expect(allowedActions).toEqual(['hold', 'dispose']);
  });
});

describe('the serial numbers of a batch number', () => {
  let serials;

  async function listSerialNumbers(holdStatus) {
    const {items} = await manager.read('/batches', {holdStatus});
    return items.map(batch => batch.serialNo).sort();
  }

  beforeEach(async () => {
    serials = await receiveSerials(manager, product, 'E01', ['SN1', 'SN2']);
    await receiveSerials(manager, product, 'E02', ['SN3']);
  });

  test('are recalled together', async () => {
    await postBatchAction(manager, serials[0], 'recall');

    expect(await listSerialNumbers('recalled')).toEqual(['SN1', 'SN2']);
  });

  test('are released from a recall together', async () => {
    await postBatchAction(manager, serials[0], 'recall');

    await postBatchAction(manager, serials[1], 'release');

    expect(await listSerialNumbers('none')).toEqual(['SN1', 'SN2', 'SN3']);
  });

  test('are held one by one', async () => {
    await postBatchAction(manager, serials[0], 'hold');

    expect(await listSerialNumbers('held')).toEqual(['SN1']);
  });

  test('include one that is first seen as a return after the recall', async () => {
    await postBatchAction(manager, serials[0], 'recall');

    const returnedBatch = await returnWithoutOrder(
      manager,
      {...serials[0], serialNo: 'SN9'},
      1,
    );

    expect(returnedBatch).toMatchObject({
      holdStatus: 'recalled',
      holdReason: 'Seal defect',
    });
  });

  test('give one that arrives later the time of their recall', async () => {
    await postBatchAction(manager, serials[0], 'recall');

    const [laterBatch] = await receiveSerials(manager, product, 'E01', ['SN9']);

    expect(laterBatch.heldAt).toBe('2027-01-10T02:00:00.000Z');
  });

  test('do not inherit the hold of one that was disposed of', async () => {
    await postBatchAction(manager, serials[0], 'hold');
    await postBatchAction(manager, serials[0], 'dispose', {qty: 1});

    const [laterBatch] = await receiveSerials(manager, product, 'E01', ['SN9']);

    expect(laterBatch.holdStatus).toBe('none');
  });

  test('keep an earlier hold when their recall is lifted', async () => {
    await postBatchAction(manager, serials[0], 'hold', {reason: 'Wet carton'});
    await postBatchAction(manager, serials[1], 'recall');

    await postBatchAction(manager, serials[1], 'release');

    expect(await manager.read('/batches', {holdStatus: 'held'})).toMatchObject({
      items: [{serialNo: 'SN1', holdReason: 'Wet carton'}],
    });
  });
});
