import {v5 as createNamedUuid} from 'uuid';

// No screen waits for the upload, and a weak signal needs more than the default.
const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads the local files that a queued write holds in `fields.imageKeys`. */
export class ImageUploader {
  constructor(client, {files, images}) {
    this.client = client;
    this.files = files;
    this.images = images;
  }

  /** Resolves to the key. The `opId` is derived from the write's, so a retry stores no copy. */
  async uploadImage(write, imageIndex) {
    const image = write.fields.imageKeys[imageIndex];
    const formData = new FormData();
    formData.append('opId', createNamedUuid(String(imageIndex), write.opId));
    formData.append('file', await this.files.createUploadPart(image));
    const {key} = await this.client.uploadForm('/media', formData, {
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return key;
  }

  /** Never rejects: a file that remains only occupies storage. */
  deleteImage(image) {
    return this.images.deleteImage(image).catch(() => {});
  }
}
