import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {STORED_IMAGE} from '../../constants/storedImage';

const DIRECTORY_NAME = 'stored-images';
const DIRECTORY_PATH = `${DocumentDirectoryPath}/${DIRECTORY_NAME}`;

/** iOS moves the documents directory in an app update, which outdates a stored image's `uri`. */
export function resolveFileUri({uri, name}) {
  return uri.endsWith(`/${DIRECTORY_NAME}/${name}`)
    ? `file://${DIRECTORY_PATH}/${name}`
    : uri;
}

function resizeIntoCache(uri) {
  const {maxEdgePixels, qualityPercent} = STORED_IMAGE;
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    qualityPercent,
    rotationDegrees,
    outputDirectory,
    keepsMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
}

/** `photo` is the picker's full-size copy, which the picker never deletes. */
async function deleteTemporaryCopy(photo) {
  try {
    await unlink(photo.uri);
  } catch {
    // The image is stored, and the system removes the copy with the app's cache.
  }
}

export const images = {
  async storeImage(photo) {
    const resizedImage = await resizeIntoCache(photo.uri);
    const name = `${createUuid()}.jpg`;
    const path = `${DIRECTORY_PATH}/${name}`;
    await mkdir(DIRECTORY_PATH);
    await moveFile(resizedImage.path, path);
    await deleteTemporaryCopy(photo);
    return {uri: `file://${path}`, name, mimeType: STORED_IMAGE.mimeType};
  },

  async deleteImage({name}) {
    const path = `${DIRECTORY_PATH}/${name}`;
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
