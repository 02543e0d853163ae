import {createMediaApi} from '../services/api/mediaApi';

/** Scans and photos. An image is a server key, or a LocalFile until its upload. */
export class MediaStore {
  constructor(workspace) {
    this.workspace = workspace;
    this.api = createMediaApi(workspace.client);
    // Stored with the query results, which are cleared when the user's access changes.
    this.thumbnailStorage = workspace.storage.createScope(
      'cache/queries/thumbnails',
    );
  }

  async downloadImage(key, variant) {
    this.workspace.sync.assertOnline();
    return this.api.downloadImage(key, variant);
  }

  /** The image of a key never changes, so a thumbnail is downloaded once. */
  async loadThumbnailUri(key) {
    const storedUri = await this.thumbnailStorage
      .readValue(key)
      .catch(() => null);
    if (storedUri) {
      return storedUri;
    }
    const uri = await this.downloadImage(key, 'thumbnail');
    // A thumbnail that cannot be stored is downloaded again next time.
    await this.thumbnailStorage.writeValue(key, uri).catch(() => {});
    return uri;
  }

  loadImageUri(key, variant) {
    return variant === 'thumbnail'
      ? this.loadThumbnailUri(key)
      : this.downloadImage(key, variant);
  }

  /** Deletes those of the local `files` that no queued write will upload. */
  deleteUnusedFiles(files) {
    return this.workspace.sync.sender.deleteUnusedImages([
      {fields: {imageKeys: files}},
    ]);
  }
}
