import {createMediaApi} from '../services/api/mediaApi';
import {QueryStorage} from '../services/sync/QueryStorage';

/** Scans and photos. An image is a server key, or a LocalFile until its upload. */
export class MediaStore {
  constructor(workspace) {
    this.workspace = workspace;
    this.api = createMediaApi(workspace.client);
    // Stored with the query results, which are cleared when the user's access changes.
    this.thumbnailStorage = new QueryStorage(
      workspace.storage.createScope('cache/queries/thumbnails'),
    );
  }

  async downloadImage(key, variant) {
    this.workspace.sync.assertOnline();
    return this.api.downloadImage(key, variant);
  }

  async storeThumbnail(key, uri, storedUri) {
    await this.thumbnailStorage.markUsed(key);
    if (uri !== storedUri) {
      await this.thumbnailStorage.writeResult(key, uri);
    }
  }

  /** The image of a key never changes, so a stored thumbnail is not downloaded again. */
  async loadThumbnailUri(key) {
    const storedUri = await this.thumbnailStorage
      .readResult(key)
      .catch(() => null);
    const uri = storedUri ?? (await this.downloadImage(key, 'thumbnail'));
    // A thumbnail that cannot be stored is downloaded again next time.
    await this.storeThumbnail(key, uri, storedUri).catch(() => {});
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
