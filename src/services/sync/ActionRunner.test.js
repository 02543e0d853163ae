import {startStores} from '../../../test/startStores';
import {
  addSyncedRecord,
  restartStores,
  setOnline,
} from '../../../test/syncActions';

const ALREADY_APPLIED = {code: 'action_already_applied'};

let app;
let order;

beforeEach(async () => {
  app = await startStores({role: 'manager'});
  order = await addSyncedRecord(app, 'orders', {kind: 'sales'});
});

function recordPayment(amountFen) {
  return app.workspace.payments.recordPayment(order, {amountFen});
}

function getPaidAmounts() {
  return app.server.records
    .getRecords('payments')
    .map(({amountFen}) => amountFen);
}

test('an action needs a connection', async () => {
  await setOnline(app, false);

  await expect(
    app.workspace.orders.runAction(order, 'submit'),
  ).rejects.toMatchObject({code: 'offline'});
});

test('an edited payment is recorded if the first request never arrived', async () => {
  app.server.dropNextRequest('POST /payments');
  await expect(recordPayment(300)).rejects.toMatchObject({code: 'unreachable'});

  await recordPayment(400);

  expect(getPaidAmounts()).toEqual([400]);
});

describe("after a payment's response is lost", () => {
  beforeEach(async () => {
    app.server.dropNextResponse('POST /payments');
    await recordPayment(300).catch(() => {});
  });

  test('a retry succeeds without a second payment', async () => {
    await recordPayment(300);

    expect(getPaidAmounts()).toEqual([300]);
  });

  test('a retry with another amount reports the first payment', async () => {
    await expect(recordPayment(400)).rejects.toMatchObject(ALREADY_APPLIED);

    expect(getPaidAmounts()).toEqual([300]);
  });

  test('a retry after a restart reports the first payment', async () => {
    app = await restartStores(app);

    await expect(recordPayment(300)).rejects.toMatchObject(ALREADY_APPLIED);

    expect(getPaidAmounts()).toEqual([300]);
  });

  test('an identical payment in a new form is recorded after that report', async () => {
    app.workspace.sync.actionRunner.endRetries();
    await expect(recordPayment(300)).rejects.toMatchObject(ALREADY_APPLIED);

    await recordPayment(300);

    expect(getPaidAmounts()).toEqual([300, 300]);
  });
});
