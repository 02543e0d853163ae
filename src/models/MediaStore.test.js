import {startStores} from '../../test/startStores';

let media;

beforeEach(async () => {
  media = (await startStores({role: 'manager'})).workspace.media;
  jest
    .spyOn(media.api, 'downloadImage')
    .mockResolvedValue('data:image/jpeg;base64,');
  await media.loadThumbnailUri('first');
});

test('does not download a stored thumbnail again', async () => {
  await media.loadThumbnailUri('first');

  expect(media.api.downloadImage).toHaveBeenCalledTimes(1);
});

test('evicts a thumbnail after 500 others were used', async () => {
  for (let index = 0; index < 500; index += 1) {
    await media.loadThumbnailUri(`other-${index}`);
  }

  await media.loadThumbnailUri('first');

  expect(media.api.downloadImage).toHaveBeenLastCalledWith(
    'first',
    'thumbnail',
  );
});
