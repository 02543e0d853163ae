import {when} from 'mobx';
import {createStorage} from '../../../test/inMemoryDevice';
import {JsonStorage} from '../storage/JsonStorage';
import {ResourceCaches} from './ResourceCaches';

test('an observed cache is restored before those registered earlier', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'getMany');
  const caches = new ResourceCaches({storage: new JsonStorage(storage, '')});
  caches.addResource({name: 'customers'});
  const productCache = caches.addResource({name: 'products'});

  await Promise.all([
    caches.restoreCaches(),
    when(() => productCache.hasLoaded || productCache.isRestored),
  ]);

  expect(storage.getMany.mock.calls.flat(2)).toEqual([
    'lastSyncedAt',
    'products/index',
    'customers/index',
  ]);
});
