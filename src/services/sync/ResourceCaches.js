import {action, makeObservable, observable, runInAction} from 'mobx';
import {sumBy} from '../../utils/collections';
import {pullResource} from './pullResource';
import {RecordCache} from './RecordCache';
import {createSerialRunner} from './taskScheduling';

// Stock and balances change all day, and each change would rewrite a chunk.
const DERIVED_VALUE_STORE_INTERVAL_MS = 5 * 60_000;

/** The caches of all resources, and their pull. */
export class ResourceCaches {
  isRestored = false;
  lastSyncedAt = null;
  /** The number of records that full pulls have received. */
  downloadedCount = 0;

  resourceByName = new Map();
  storedAtMs = Date.now();
  runRestoration = createSerialRunner();

  constructor({storage, hasPermission, onScopeChange}) {
    this.storage = storage;
    this.hasPermission = hasPermission;
    this.onScopeChange = onScopeChange;
    makeObservable(this, {
      isRestored: observable,
      lastSyncedAt: observable,
      downloadedCount: observable,
      countPage: action,
    });
  }

  get resources() {
    return [...this.resourceByName.values()];
  }

  get revision() {
    return sumBy(this.resources, ({cache}) => cache.revision);
  }

  /** The share of the readable resources that the device holds, 0 to 1. */
  get loadedFraction() {
    const resources = this.resources.filter(({readPermission}) =>
      this.hasPermission(readPermission),
    );
    const loadedResources = resources.filter(({cache}) => cache.checkpoint);
    return loadedResources.length / resources.length;
  }

  addResource({chunkSize, ...resource}) {
    const cache = new RecordCache(this.storage.createScope(resource.name), {
      chunkSize,
      runRestoration: this.runRestoration,
    });
    this.resourceByName.set(resource.name, {
      ...resource,
      cache,
      fullPull: null,
    });
    return cache;
  }

  getResource(name) {
    return this.resourceByName.get(name);
  }

  /** Requests one cache at a time, so that those which a screen requests go first. */
  async restoreCaches() {
    const lastSyncedAt = await this.storage
      .readValue('lastSyncedAt')
      .catch(() => null);
    runInAction(() => {
      this.lastSyncedAt = lastSyncedAt;
    });
    for (const {cache} of this.resources) {
      await cache.restoreRecords();
    }
    runInAction(() => {
      this.isRestored = true;
    });
  }

  /** Never rejects. The stored `lastSyncedAt` is never later than the stored records. */
  async persistCaches() {
    const {lastSyncedAt} = this;
    this.storedAtMs = Date.now();
    const results = await Promise.all(
      this.resources
        .filter(({cache}) => cache.hasUnstoredChanges)
        .map(({cache}) => cache.persistChanges()),
    );
    if (lastSyncedAt && results.every(Boolean)) {
      await this.storage
        .writeValue('lastSyncedAt', lastSyncedAt)
        .catch(() => {});
    }
  }

  countPage(page) {
    this.downloadedCount += page.items.length;
  }

  async pullOrClear(resource) {
    const {cache, readPermission} = resource;
    if (this.hasPermission(readPermission)) {
      await pullResource(resource, page => this.countPage(page));
    } else if (cache.checkpoint) {
      resource.fullPull = null;
      cache.clearRecords();
    }
    if (cache.hasUnstoredEdits) {
      await cache.persistChanges();
    }
  }

  /** Pulls the first resource, which reveals a changed role before the others are requested. */
  async pullScope() {
    const [firstResource, ...otherResources] = this.resources;
    await this.pullOrClear(firstResource);
    const {scopeVersion} = firstResource.cache;
    if (
      otherResources.some(
        ({cache}) => cache.checkpoint && cache.scopeVersion !== scopeVersion,
      )
    ) {
      await this.onScopeChange();
    }
  }

  /** Follows `pullScope`. One resource's failure does not stop the others. */
  async pullOtherResources() {
    const results = await Promise.allSettled(
      this.resources.slice(1).map(resource => this.pullOrClear(resource)),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    runInAction(() => {
      this.lastSyncedAt = new Date().toISOString();
    });
    const defersDerivedValues =
      this.resources.some(({cache}) => cache.hasUnstoredChanges) &&
      Date.now() - this.storedAtMs < DERIVED_VALUE_STORE_INTERVAL_MS;
    if (!defersDerivedValues) {
      await this.persistCaches();
    }
  }
}
