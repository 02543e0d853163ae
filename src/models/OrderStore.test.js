import {SyncEngine} from '../services/sync/SyncEngine';
import {OrderStore} from './OrderStore';

const emptyStorage = {
  createScope: () => emptyStorage,
  readValue: async () => null,
  readValues: async () => [],
};

function buildOrder(id) {
  return {id, updatedAt: '2026-07-01T00:00:00.000Z'};
}

/** A store whose server returns one of `orderIds` per page. */
function createStore(orderIds) {
  async function getPage(path, {cursor = '0'}) {
    const index = Number(cursor);
    return {
      items: [buildOrder(orderIds[index])],
      nextCursor: index + 1 < orderIds.length ? String(index + 1) : null,
    };
  }

  return new OrderStore({
    client: {get: getPage},
    sync: new SyncEngine({storage: emptyStorage}),
    now: new Date('2027-01-10T02:00:00Z'),
  });
}

test('fetchOlderOrders continues past a page that is already cached', async () => {
  const store = createStore(['first', 'second', 'third']);
  store.cache.putRecords([buildOrder('first')]);

  await store.fetchOlderOrders({kind: 'sales'});

  expect(store.records.map(order => order.id)).toEqual(['first', 'second']);
});

test('fetchOlderOrders resolves to null after the last page', async () => {
  const store = createStore(['first', 'second']);
  const cursor = await store.fetchOlderOrders({kind: 'sales'});

  expect(await store.fetchOlderOrders({kind: 'sales'}, cursor)).toBeNull();
});
