import {STORED_IMAGE} from '../../src/constants/storedImage';
import {drawScaledImage, loadImage} from './canvas';

const {maxEdgePixels, qualityPercent, mimeType} = STORED_IMAGE;

// The stored image is a data URL. It is persisted and deleted with the record
// that holds it, so `deleteImage` has no file to remove.
export const images = {
  async storeImage(photo) {
    const image = await loadImage(photo.uri);
    const edgePixels = Math.max(image.naturalWidth, image.naturalHeight);
    const canvas = drawScaledImage(
      image,
      Math.min(1, maxEdgePixels / edgePixels),
    );
    return {
      uri: canvas.toDataURL(mimeType, qualityPercent / 100),
      name: `${photo.name.replace(/\.\w+$/, '')}.jpg`,
      mimeType,
    };
  },
  deleteImage: async () => {},
};
