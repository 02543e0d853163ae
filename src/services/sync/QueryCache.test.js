import {createStorage} from '../../../test/inMemoryDevice';
import {JsonStorage} from '../storage/JsonStorage';
import {QueryCache} from './QueryCache';

let storage;
let queries;

function createQueryCache() {
  return new QueryCache(new JsonStorage(storage, ''), {assertOnline() {}});
}

function refreshQuery(key) {
  return queries.refresh({key, fetch: async () => `${key} result`});
}

async function readStoredResult(key) {
  const restartedQueries = createQueryCache();
  await restartedQueries.restoreResult(key);
  return restartedQueries.getState(key).data;
}

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T02:00:00Z')});
  storage = createStorage();
  queries = createQueryCache();
  await refreshQuery('first');
});

afterEach(() => jest.useRealTimers());

test('a result survives a restart', async () => {
  expect(await readStoredResult('first')).toBe('first result');
});

test('an unchanged result is not stored again', async () => {
  jest.spyOn(storage, 'setMany');

  await refreshQuery('first');

  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a result unused for over 30 days is removed', async () => {
  jest.setSystemTime(new Date('2027-02-10T02:00:00Z'));

  await refreshQuery('second');

  expect(await readStoredResult('first')).toBeUndefined();
});

test('the least recently used of 501 results is removed', async () => {
  for (let index = 0; index < 499; index += 1) {
    await refreshQuery(`order ${index}`);
  }
  await refreshQuery('first');

  await refreshQuery('last');

  expect(await readStoredResult('order 0')).toBeUndefined();
  expect(await readStoredResult('first')).toBe('first result');
});

test('an unchanged result keeps its state, so no screen renders again', async () => {
  const state = queries.getState('first');

  await refreshQuery('first');

  expect(queries.getState('first')).toBe(state);
});
