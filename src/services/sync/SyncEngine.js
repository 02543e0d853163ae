import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {ApiError, isConnectionFailure} from '../api/ApiError';
import {ActionRunner} from './ActionRunner';
import {ResourceCaches} from './ResourceCaches';
import {RetryTimer} from './RetryTimer';
import {coalesceCalls, waitUntilSettled} from './taskScheduling';
import {WriteQueue} from './WriteQueue';
import {WriteSender} from './WriteSender';

// On a link that hangs, a form closes after this time and its write stays queued.
const SAVE_TIMEOUT_MS = 8_000;

/** Keeps one user's caches and write queue in step with the server. */
export class SyncEngine {
  /** What the device reports. */
  isOnline = true;
  /** Whether the server answered the last attempt to sync. */
  isReachable = true;
  isSyncing = false;
  lastError = null;
  /** Changes after a sync or an action that changed any cached record. */
  revision = 0;

  isStopped = false;

  /** `onScopeChange` resolves once `hasPermission` reflects the user's current role. */
  constructor({
    storage,
    imageUploader,
    isOperationApplied,
    hasPermission,
    onScopeChange,
  }) {
    this.caches = new ResourceCaches({
      storage: storage.createScope('cache'),
      hasPermission,
      onScopeChange,
    });
    this.queue = new WriteQueue(storage);
    this.sender = new WriteSender({
      queue: this.queue,
      caches: this.caches,
      imageUploader,
    });
    this.actionRunner = new ActionRunner(storage, isOperationApplied);
    /** Sends the queue, then pulls. Never rejects; see `lastError`. */
    this.syncNow = coalesceCalls(() => this.runSync());
    this.retryTimer = new RetryTimer(this.syncNow);
    makeObservable(this, {
      isOnline: observable,
      isReachable: observable,
      isSyncing: observable,
      lastError: observableRef,
      revision: observable,
      isDisconnected: computed,
      setOnline: action,
      setReachable: action,
      finishSync: action,
    });
  }

  get isDisconnected() {
    return !this.isOnline || !this.isReachable;
  }

  get lastSyncedAt() {
    return this.caches.lastSyncedAt;
  }

  get isFirstDownload() {
    return this.isSyncing && !this.isDisconnected && !this.lastSyncedAt;
  }

  /**
   * Returns the cache of `{name, api, readPermission, hasCacheWindow?, chunkSize?}`.
   * The first resource must be one that every role reads.
   */
  registerResource(resource) {
    return this.caches.addResource(resource);
  }

  /** Rejects if the queue is unreadable; the next call reads it again. */
  restoreState() {
    this.restoration ??= Promise.all([
      this.queue.restoreWrites(),
      this.caches.restoreCaches(),
    ]).catch(error => {
      this.restoration = null;
      throw error;
    });
    return this.restoration;
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.retryTimer.resetBackoff();
    if (!isOnline) {
      this.caches.persistCaches();
    }
    this.syncNow();
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
  }

  assertOnline() {
    if (!this.isOnline) {
      throw new ApiError('offline', 'the device is offline');
    }
  }

  stopSyncing() {
    this.isStopped = true;
    this.retryTimer.resetBackoff();
  }

  async runSync() {
    try {
      await this.restoreState();
      if (this.isOnline && !this.isStopped) {
        runInAction(() => {
          this.isSyncing = true;
        });
        await this.exchangeChanges();
        this.finishSync(null);
      }
    } catch (error) {
      this.finishSync(error);
    }
  }

  /** Pulls also after a write has failed, so that one write cannot stop all updates. */
  async exchangeChanges() {
    const [flushResult] = await Promise.allSettled([this.sender.flushWrites()]);
    try {
      await this.caches.pullScope();
      this.setReachable(true);
      await this.sender.countLastFailure();
      await this.caches.pullOtherResources();
    } catch (error) {
      this.setReachable(!isConnectionFailure(error));
      await this.caches.persistCaches();
      throw error;
    }
    if (flushResult.status === 'rejected') {
      throw flushResult.reason;
    }
    await this.sender.retryStalledWrites();
  }

  finishSync(error) {
    this.isSyncing = false;
    this.lastError = error;
    this.revision = this.caches.revision;
    if (error && !this.isStopped) {
      this.retryTimer.scheduleRetry();
    } else {
      this.retryTimer.resetBackoff();
    }
  }

  /**
   * Queues a write and, while connected, waits for its result. Resolves to
   * `{id, isQueued}`, or rejects with the refusal, whose `write` was refused.
   */
  async saveWrite(write) {
    await this.restoreState();
    // The refused fields are sent again, so they keep the version that they were based on.
    const {baseVersion} = this.queue.getRefusedWrite(write.recordId) ?? write;
    return this.submitWrite({...write, baseVersion});
  }

  /** Saves the fields of a conflicting write or change on top of the server's `version`. */
  reapplyChange({resourceName, recordId, fields}, version) {
    return this.submitWrite({
      resourceName,
      recordId,
      fields,
      type: 'update',
      baseVersion: version,
    });
  }

  /** Sends a refused change again. Settles like `saveWrite`. */
  retryChange({resourceName, recordId, type, fields}) {
    return this.saveWrite({resourceName, recordId, type, fields});
  }

  /** Also discards the changes that depend on it. */
  async discardChange({recordId}) {
    await this.sender.discardWrites(recordId);
    this.syncNow();
  }

  async submitWrite(newWrite) {
    const opId = createUuid();
    const previousWrites = this.queue.writes;
    const isReplacement = Boolean(
      this.queue.getRefusedWrite(newWrite.recordId),
    );
    const {cache} = this.caches.getResource(newWrite.resourceName);
    await this.queue.addWrite({
      ...newWrite,
      opId,
      scopeVersion: cache.scopeVersion,
      queuedAt: new Date().toISOString(),
      refusal: null,
    });
    if (isReplacement) {
      await this.sender.deleteUnusedImages(previousWrites);
    }
    if (!this.isDisconnected) {
      await waitUntilSettled(this.sender.flushWrites(), SAVE_TIMEOUT_MS);
    }
    const write = this.queue.getWrite(opId);
    this.syncNow();
    if (!write?.refusal) {
      return {id: newWrite.recordId, isQueued: Boolean(write)};
    }
    // The form still holds a new write's values, but not those of earlier writes.
    if (!isReplacement) {
      await this.queue.removeWrites([write]);
    }
    const {code, message, ...response} = write.refusal;
    throw Object.assign(new ApiError(code, message, response), {write});
  }

  /** Rejects while offline, and if a queued write cannot be sent. */
  async sendQueue() {
    this.assertOnline();
    await this.restoreState();
    await this.sender.flushWrites();
  }

  /**
   * Sends the queue, then calls `sendBody` with `body` and its `opId`.
   * `actionName` identifies the action and its subject, such as `<order id>/pay`.
   */
  async runAction(actionName, body, sendBody) {
    try {
      await this.sendQueue();
      return await this.actionRunner.sendAction(actionName, body, sendBody);
    } finally {
      this.syncNow();
    }
  }
}
