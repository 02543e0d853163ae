import {isRefusal} from '../api/ApiError';
import {
  getLocalImages,
  hasFailed,
  isStalled,
  selectRecordWithDependants,
  selectWithDependants,
} from './queuedWrites';
import {coalesceCalls} from './taskScheduling';

function serializeError({code = 'unexpected', message, details, status}) {
  return {code, message, details, status};
}

/** Sends the writes of a WriteQueue, and puts their results into the caches. */
export class WriteSender {
  /** `{write, error}` if the last flush ended in a temporary failure. */
  lastFailure = null;

  constructor({queue, caches, imageUploader}) {
    this.queue = queue;
    this.caches = caches;
    this.imageUploader = imageUploader;
    /** Rejects at the first temporary failure, which keeps the writes in order. */
    this.flushWrites = coalesceCalls(() => this.sendWrites());
  }

  /** The first write that has not failed and depends on none that has. */
  findNextWrite() {
    const {writes} = this.queue;
    const blockedWrites = selectWithDependants(writes, hasFailed);
    return writes.find(write => !blockedWrites.includes(write));
  }

  async sendWrites() {
    this.lastFailure = null;
    for (
      let write = this.findNextWrite();
      write;
      write = this.findNextWrite()
    ) {
      try {
        await this.sendWrite(write);
      } catch (error) {
        this.lastFailure = {write, error};
        throw error;
      }
    }
  }

  /** Called once the server has answered a pull, so the failure is the write's own. */
  async countLastFailure() {
    if (this.lastFailure) {
      const {write, error} = this.lastFailure;
      this.lastFailure = null;
      await this.queue.changeWrite(write.opId, {
        failure: serializeError(error),
        failureCount: (write.failureCount ?? 0) + 1,
      });
    }
  }

  /** Tries each stalled write once, and then the writes that waited for it. */
  async retryStalledWrites() {
    const stalledWrites = this.queue.writes.filter(
      write => isStalled(write) && !write.refusal,
    );
    const results = await Promise.allSettled(
      stalledWrites.map(write => this.sendWrite(write)),
    );
    if (results.some(result => result.status === 'fulfilled')) {
      await this.flushWrites();
    }
  }

  /** Resolves to the write with a key for each image in `uploadedKeys`. */
  async uploadImages(write) {
    if (getLocalImages(write).length === 0) {
      return write;
    }
    let uploadedKeys = write.uploadedKeys ?? [];
    for (const image of write.fields.imageKeys.slice(uploadedKeys.length)) {
      const key =
        typeof image === 'string'
          ? image
          : await this.imageUploader.uploadImage(write, uploadedKeys.length);
      uploadedKeys = [...uploadedKeys, key];
      await this.queue.changeWrite(write.opId, {uploadedKeys});
    }
    return {...write, uploadedKeys};
  }

  sendRecord({resourceName, type, opId, recordId, baseVersion, ...write}) {
    const {api} = this.caches.getResource(resourceName);
    const fields = write.uploadedKeys
      ? {...write.fields, imageKeys: write.uploadedKeys}
      : write.fields;
    return type === 'create'
      ? api.createRecord({...fields, opId, id: recordId})
      : api.updateRecord(recordId, {...fields, opId, version: baseVersion});
  }

  /** Removes the write or stores its refusal. Rejects with a temporary failure. */
  async sendWrite(queuedWrite) {
    const {opId, resourceName, scopeVersion} = queuedWrite;
    const {cache} = this.caches.getResource(resourceName);
    try {
      const write = await this.uploadImages(queuedWrite);
      const record = await this.sendRecord(write);
      cache.putRecords([record], scopeVersion);
      await cache.persistChanges();
      await this.queue.completeWrite(write, record);
      await this.deleteUnusedImages([write]);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (error.code === 'version_conflict') {
        cache.putRecords([error.details.current], scopeVersion);
      }
      await this.queue.changeWrite(opId, {refusal: serializeError(error)});
    }
  }

  /** Removes the record's writes and those that depend on them. */
  async discardWrites(recordId) {
    const writes = selectRecordWithDependants(this.queue.writes, recordId);
    await this.queue.removeWrites(writes);
    await this.deleteUnusedImages(writes);
  }

  /** Deletes the local images of `formerWrites` that no queued write holds. */
  async deleteUnusedImages(formerWrites) {
    const usedUris = this.queue.writes
      .flatMap(getLocalImages)
      .map(image => image.uri);
    const unusedImages = formerWrites
      .flatMap(getLocalImages)
      .filter(image => !usedUris.includes(image.uri));
    for (const image of unusedImages) {
      await this.imageUploader.deleteImage(image);
    }
  }
}
