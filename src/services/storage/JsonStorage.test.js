import {createStorage} from '../../../test/inMemoryDevice';
import {JsonStorage} from './JsonStorage';

// 3.2 MB of UTF-8, in surrogate pairs.
const LONG_TEXT = '𠮷'.repeat(800_000);

let deviceStorage;
let storage;

beforeEach(async () => {
  deviceStorage = createStorage();
  storage = new JsonStorage(deviceStorage, '');
  await storage.writeValue('text', LONG_TEXT);
});

async function readStoredTexts() {
  return Object.values(
    await deviceStorage.getMany(await deviceStorage.getAllKeys()),
  );
}

test('a value over 2 MB is read back whole', async () => {
  expect(await new JsonStorage(deviceStorage, '').readValue('text')).toBe(
    LONG_TEXT,
  );
});

test('no part ends inside a surrogate pair', async () => {
  const texts = await readStoredTexts();

  expect(texts.filter(text => !text.isWellFormed())).toHaveLength(0);
});

test('a shorter value empties the parts of the previous one', async () => {
  await storage.writeValue('text', 'short');

  expect((await readStoredTexts()).join('')).toBe('"short"');
});

test('removing a value removes its parts', async () => {
  await storage.removeValue('text');

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

test('a scope of a closed storage rejects writes', async () => {
  const scope = storage.createScope('cache');

  storage.closeScope();

  await expect(scope.writeValue('key', 1)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});
