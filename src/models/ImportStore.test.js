import {ApiError} from '../services/api/ApiError';
import {ImportStore} from './ImportStore';

async function createPreviewedStore() {
  const store = new ImportStore(
    {
      settings: {choices: {}},
      sync: {assertOnline: jest.fn(), syncNow: jest.fn()},
      deviceServices: {files: {createUploadPart: async file => file}},
    },
    'products',
  );
  const uploadFile = jest
    .spyOn(store.api, 'uploadFile')
    .mockResolvedValue({createdCount: 1});
  await store.previewFile({name: 'list.csv'});
  uploadFile.mockClear();
  return {store, uploadFile};
}

test('an import that timed out is retried with the same opId', async () => {
  const {store, uploadFile} = await createPreviewedStore();
  uploadFile.mockRejectedValueOnce(new ApiError('timeout', 'no response'));

  await store.importFile();
  await store.importFile();

  const [[, firstFields], [, secondFields]] = uploadFile.mock.calls;
  expect(secondFields.opId).toBe(firstFields.opId);
});

test('choosing a field again frees the column that had it', async () => {
  const {store} = await createPreviewedStore();

  await store.mapColumn('编号', 'sku');
  await store.mapColumn('自编码', 'sku');

  expect(store.columnMapping).toEqual({自编码: 'sku'});
});

test('a mapping whose preview failed leaves no preview to import', async () => {
  const {store, uploadFile} = await createPreviewedStore();
  uploadFile.mockRejectedValueOnce(new ApiError('unreachable', 'no response'));

  await store.mapColumn('编号', 'sku');

  expect(store.result).toBeNull();
});
