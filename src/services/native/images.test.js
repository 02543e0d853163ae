import ImageResizer from '@bam.tech/react-native-image-resizer';
import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {images, resolveFileUri} from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({path: '/cache/resized.JPEG'})),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('uuid', () => ({v4: () => 'image-1'}));

beforeEach(() => jest.clearAllMocks());

test('scales a photo down to a JPEG of at most 2000 pixels', async () => {
  await images.storeImage({uri: 'file:///tmp/a.png'});

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a.png',
    2000,
    2000,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('moves the image from the cache to the documents directory', async () => {
  const image = await images.storeImage({uri: 'file:///tmp/a.png'});

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/resized.JPEG',
    '/documents/stored-images/image-1.jpg',
  );
  expect(image).toEqual({
    uri: 'file:///documents/stored-images/image-1.jpg',
    name: 'image-1.jpg',
    mimeType: 'image/jpeg',
  });
});

test('deletes the full-size photo after storing it', async () => {
  await images.storeImage({uri: 'file:///tmp/a.png'});

  expect(unlink).toHaveBeenCalledWith('file:///tmp/a.png');
});

test('deletes a stored image', async () => {
  exists.mockResolvedValue(true);

  await images.deleteImage({name: 'image-1.jpg'});

  expect(unlink).toHaveBeenCalledWith('/documents/stored-images/image-1.jpg');
});

test('ignores the deletion of a missing image', async () => {
  exists.mockResolvedValue(false);

  await images.deleteImage({name: 'image-1.jpg'});

  expect(unlink).not.toHaveBeenCalled();
});

test('finds a stored image after the documents directory moves', () => {
  const image = {uri: 'file:///old/stored-images/a.jpg', name: 'a.jpg'};

  expect(resolveFileUri(image)).toBe('file:///documents/stored-images/a.jpg');
});
