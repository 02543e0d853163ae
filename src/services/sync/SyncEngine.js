import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {sumBy} from '../../utils/collections';
import {ApiError} from '../api/ApiError';
import {ActionRunner} from './ActionRunner';
import {getLocalImages} from './ImageUploader';
import {pullResource} from './pullResource';
import {RecordCache} from './RecordCache';
import {coalesceCalls} from './taskScheduling';
import {WriteQueue} from './WriteQueue';

/** Keeps one user's caches and write queue in step with the server. */
export class SyncEngine {
  isOnline = true;
  isSyncing = false;
  lastSyncedAt = null;
  lastError = null;
  /** Changes after a sync or an action that changed any cached record. */
  revision = 0;

  resourceByName = new Map();
  actionRunner = new ActionRunner();
  isStopped = false;

  /** `onScopeChange` resolves once `hasPermission` reflects the user's current role. */
  constructor({storage, imageUploader, hasPermission, onScopeChange}) {
    this.imageUploader = imageUploader;
    this.storage = storage;
    this.hasPermission = hasPermission;
    this.onScopeChange = onScopeChange;
    this.queue = new WriteQueue(storage, write => this.sendWrite(write));
    /** Sends the queue, then pulls. Never rejects; see `lastError`. */
    this.syncNow = coalesceCalls(() => this.runSync());
    makeObservable(this, {
      isOnline: observable,
      isSyncing: observable,
      lastSyncedAt: observable,
      lastError: observableRef,
      revision: observable,
      isDisconnected: computed,
      setOnline: action,
    });
  }

  get resources() {
    return [...this.resourceByName.values()];
  }

  get isDisconnected() {
    return (
      !this.isOnline ||
      ['timeout', 'unreachable'].includes(this.lastError?.code)
    );
  }

  /** Returns the resource's cache. The first resource must be one that every role reads. */
  registerResource({name, api, readPermission, hasCacheWindow, chunkSize}) {
    const cache = new RecordCache(
      this.storage.createScope(`cache/${name}`),
      chunkSize,
    );
    this.resourceByName.set(name, {
      name,
      api,
      readPermission,
      hasCacheWindow,
      cache,
    });
    return cache;
  }

  restoreState() {
    this.restoration ??= Promise.all([
      this.queue.restoreWrites(),
      this.storage.readValue('cache/lastSyncedAt').then(
        action(lastSyncedAt => {
          this.lastSyncedAt = lastSyncedAt;
        }),
      ),
      ...this.resources.map(resource => resource.cache.restoreRecords()),
    ]);
    return this.restoration;
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.syncNow();
  }

  assertOnline() {
    if (!this.isOnline) {
      throw new ApiError('offline', 'the device is offline');
    }
  }

  /** Resolves when the sync in progress, if any, has ended. */
  stopSyncing() {
    this.isStopped = true;
    return this.syncNow();
  }

  async runSync() {
    if (!this.isOnline || this.isStopped) {
      return;
    }
    runInAction(() => {
      this.isSyncing = true;
    });
    let lastError = null;
    try {
      await this.restoreState();
      await this.queue.flushWrites();
      await this.pullResources();
    } catch (error) {
      lastError = error;
    }
    runInAction(() => {
      this.isSyncing = false;
      this.lastError = lastError;
      this.revision = sumBy(
        this.resources,
        resource => resource.cache.revision,
      );
    });
  }

  async pullResources() {
    // The first resource reveals a changed role before the others are requested.
    const [firstResource, ...otherResources] = this.resources;
    await pullResource(firstResource);
    const {scopeVersion} = firstResource.cache.checkpoint;
    if (
      otherResources.some(
        ({cache}) =>
          cache.checkpoint && cache.checkpoint.scopeVersion !== scopeVersion,
      )
    ) {
      await this.onScopeChange();
    }

    const results = await Promise.allSettled(
      otherResources.map(resource => this.pullOrClear(resource)),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    runInAction(() => {
      this.lastSyncedAt = new Date().toISOString();
    });
    await this.storage.writeValue('cache/lastSyncedAt', this.lastSyncedAt);
  }

  async pullOrClear(resource) {
    const {cache, readPermission} = resource;
    if (this.hasPermission(readPermission)) {
      await pullResource(resource);
    } else if (cache.checkpoint) {
      cache.replaceRecords([]);
      cache.setCheckpoint(null);
      await cache.persistChanges();
    }
  }

  /** Resolves to the write's fields, with a key in place of each local image. */
  async uploadImages(write) {
    if (getLocalImages(write).length === 0) {
      return write.fields;
    }
    const imageKeys = [...(write.uploadedKeys ?? [])];
    for (const image of write.fields.imageKeys.slice(imageKeys.length)) {
      imageKeys.push(
        typeof image === 'string'
          ? image
          : await this.imageUploader.uploadImage(write, imageKeys.length),
      );
      await this.queue.changeWrite(write.opId, {uploadedKeys: [...imageKeys]});
    }
    return {...write.fields, imageKeys};
  }

  async sendWrite(write) {
    const {resourceName, type, opId, recordId, baseVersion} = write;
    const fields = await this.uploadImages(write);
    const {api, cache} = this.resourceByName.get(resourceName);
    const record =
      type === 'create'
        ? await api.createRecord({...fields, opId, id: recordId})
        : await api.updateRecord(recordId, {
            ...fields,
            opId,
            version: baseVersion,
          });
    cache.putRecords([record]);
    await cache.persistChanges();
    await this.imageUploader.deleteImages(getLocalImages(write));
    return record;
  }

  /**
   * Queues a write and, while connected, waits for its result. Rejects with the
   * refusal, which the form shows; resolves to `{isQueued}` otherwise.
   */
  async saveWrite(write) {
    const opId = createUuid();
    await this.restoreState();
    await this.queue.addWrite({
      ...write,
      opId,
      queuedAt: new Date().toISOString(),
      refusal: null,
    });
    if (!this.isDisconnected) {
      // After a temporary failure the write stays queued.
      await this.queue.flushWrites().catch(() => {});
    }
    const queuedWrite = this.queue.getWrite(opId);
    this.syncNow();
    if (queuedWrite?.refusal) {
      await this.queue.removeWrite(opId);
      const {code, message, ...response} = queuedWrite.refusal;
      throw new ApiError(code, message, response);
    }
    return {isQueued: Boolean(queuedWrite)};
  }

  /** Sends the queue, then calls `sendBody` with `body` and its `opId`. */
  async runAction(actionName, body, sendBody) {
    this.assertOnline();
    await this.restoreState();
    await this.queue.flushWrites();
    try {
      return await this.actionRunner.sendAction(actionName, body, sendBody);
    } finally {
      this.syncNow();
    }
  }
}
