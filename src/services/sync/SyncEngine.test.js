import {createStorage} from '../../../test/inMemoryDevice';
import {ApiError} from '../api/ApiError';
import {JsonStorage} from '../storage/JsonStorage';
import {SyncEngine} from './SyncEngine';

const START_TIME = '2027-01-10T02:00:00.000Z';
const LATER_TIME = '2027-01-10T03:00:00.000Z';
const TIMEOUT_ERROR = new ApiError('timeout', 'the request timed out');

let storage;
let api;
let sync;
let cache;

function buildRecord(id, fields) {
  return {id, version: 1, updatedAt: START_TIME, ...fields};
}

function buildPage(items, fields) {
  return {
    items,
    nextCursor: null,
    syncedAt: START_TIME,
    scopeVersion: 1,
    ...fields,
  };
}

function startEngine() {
  sync = new SyncEngine({
    storage: new JsonStorage(storage, ''),
    hasPermission: () => true,
  });
  cache = sync.registerResource({name: 'orders', api, hasCacheWindow: true});
}

function pullPage(items, fields) {
  api.listRecords.mockResolvedValue(buildPage(items, fields));
  return sync.syncNow();
}

function saveNewRecord(recordId) {
  return sync.saveWrite({
    resourceName: 'orders',
    type: 'create',
    recordId,
    baseVersion: 0,
    fields: {},
  });
}

function getCachedIds() {
  return [...cache.recordById.keys()];
}

async function restartEngine() {
  startEngine();
  await sync.restoreState();
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(START_TIME)});
  jest.spyOn(Math, 'random').mockReturnValue(0);
  storage = createStorage();
  api = {listRecords: jest.fn(), createRecord: jest.fn()};
  startEngine();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a failed sync is retried after doubling delays of at most a minute', async () => {
  const attemptSeconds = [];
  api.listRecords.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - Date.parse(START_TIME)) / 1000);
    throw TIMEOUT_ERROR;
  });

  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(190_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a save on a link that hangs resolves as queued after 8 seconds', async () => {
  api.createRecord.mockReturnValue(new Promise(() => {}));

  const result = saveNewRecord('new');
  await jest.advanceTimersByTimeAsync(8_000);

  expect(await result).toEqual({id: 'new', isQueued: true});
});

test('a pull that times out counts as disconnected', async () => {
  api.listRecords.mockRejectedValue(TIMEOUT_ERROR);

  await sync.syncNow();

  expect(sync.isDisconnected).toBe(true);
});

test('a full pull keeps a record that was saved while it ran', async () => {
  api.createRecord.mockResolvedValue(buildRecord('new'));
  api.listRecords
    .mockRejectedValue(TIMEOUT_ERROR)
    .mockImplementationOnce(async () => {
      await saveNewRecord('new');
      return buildPage([buildRecord('old')]);
    });

  await sync.syncNow();

  expect(getCachedIds()).toEqual(['old', 'new']);
});

test('a late response from an earlier scope is dropped by the next pull', async () => {
  await pullPage([], {scopeVersion: 2});
  cache.putRecords([buildRecord('reassigned')], 1);

  await pullPage([], {scopeVersion: 2});

  expect(getCachedIds()).toEqual([]);
});

test('an interrupted full pull continues at its cursor', async () => {
  api.listRecords
    .mockResolvedValueOnce(buildPage([buildRecord('first')], {nextCursor: '1'}))
    .mockRejectedValueOnce(TIMEOUT_ERROR);
  await sync.syncNow();

  await pullPage([buildRecord('second')]);

  expect(getCachedIds()).toEqual(['first', 'second']);
});

test('a record that has left the cache window is pruned after a week', async () => {
  await pullPage([buildRecord('closed'), buildRecord('open')]);
  jest.setSystemTime(new Date('2027-01-18T02:00:00Z'));

  await pullPage([buildRecord('open')]);

  expect(getCachedIds()).toEqual(['open']);
});

test('a changed scope removes the chunks of the records that left it', async () => {
  await pullPage([buildRecord('reassigned')]);

  await pullPage([], {scopeVersion: 2});

  expect(await storage.getAllKeys()).toEqual([
    'cache/orders/index',
    'cache/lastSyncedAt',
  ]);
});

test('restoring the cache keeps a newer record that was fetched before', async () => {
  await pullPage([buildRecord('first')]);
  startEngine();
  cache.putRecords([buildRecord('first', {version: 2})]);

  await sync.restoreState();

  expect(cache.recordById.get('first').version).toBe(2);
});

test('records that could not be stored are stored by the next sync', async () => {
  await pullPage([buildRecord('first')]);
  const setMany = jest
    .spyOn(storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  await pullPage([buildRecord('second')]);
  setMany.mockRestore();

  await pullPage([]);
  await restartEngine();

  expect(getCachedIds()).toEqual(['first', 'second']);
});

test('8,000 records in chunks over 2 MB and a queued write survive a restart', async () => {
  const notes = '器'.repeat(1_500);
  await pullPage(
    Array.from({length: 8_000}, (_, index) =>
      buildRecord(String(index), {notes}),
    ),
  );
  sync.setOnline(false);
  await saveNewRecord('queued');

  await restartEngine();

  expect(cache.recordById.size).toBe(8_000);
  expect(sync.queue.changes).toMatchObject([{recordId: 'queued'}]);
});

describe('a change of derived values alone', () => {
  beforeEach(async () => {
    await pullPage([buildRecord('first', {paidFen: 0})]);
    jest.spyOn(storage, 'setMany');
    await pullPage([
      buildRecord('first', {paidFen: 300, updatedAt: LATER_TIME}),
    ]);
  });

  test('is not stored by its pull', () => {
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('is stored when the device goes offline', async () => {
    sync.setOnline(false);
    await jest.advanceTimersByTimeAsync(0);

    await restartEngine();

    expect(cache.recordById.get('first').paidFen).toBe(300);
  });
});
