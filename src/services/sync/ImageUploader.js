import {v5 as createNamedUuid} from 'uuid';

/** The entries of `fields.imageKeys` that are local files rather than keys. */
export function getLocalImages({fields}) {
  return (fields.imageKeys ?? []).filter(image => typeof image !== 'string');
}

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
    const {key} = await this.client.uploadForm('/media', formData);
    return key;
  }

  /** Never rejects: a file that remains only occupies storage. */
  deleteImages(images) {
    return Promise.allSettled(
      images.map(image => this.images.deleteImage(image)),
    );
  }
}
