import {
  action,
  createAtom,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {ChunkStorage} from './ChunkStorage';
import {coalesceCalls} from './taskScheduling';

/** Ignores the order of keys, which differs in a replayed response. */
function isSameValue(first, second) {
  if (!first || !second || typeof first !== 'object') {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isSameValue(first[key], second[key]))
  );
}

function isOutdatedBy(cachedRecord, record) {
  if (!cachedRecord) {
    return true;
  }
  if (record.version !== cachedRecord.version) {
    return record.version > cachedRecord.version;
  }
  if (record.updatedAt !== cachedRecord.updatedAt) {
    return record.updatedAt > cachedRecord.updatedAt;
  }
  return !isSameValue(record, cachedRecord);
}

/** The server's records of one resource, in memory and on the device. */
export class RecordCache {
  /** Observed as a whole through `recordsAtom`: an observable per record slows the launch. */
  recordMap = new Map();
  /** The first observer, which is a screen, starts the restoration. */
  recordsAtom = createAtom('records', () => this.restoreRecords());
  /** `{syncedAt, scopeVersion}` of the last complete pull. */
  checkpoint = null;
  /** The time of the last full pull, or null if the next pull must be a full one. */
  replacedAt = null;
  hasReadChunks = false;
  /** Incremented whenever the server's data changes. */
  revision = 0;
  /** Whether more than derived values changed since the records were stored. */
  hasUnstoredEdits = false;
  /** The ids that `putRecords` has received during a full pull. */
  concurrentIds = null;

  /** `runRestoration(task)` is shared by all caches, and runs one task at a time. */
  constructor(storage, {chunkSize, runRestoration}) {
    this.runRestoration = runRestoration;
    this.chunks = new ChunkStorage(storage, chunkSize);
    /** Never rejects. Resolves to whether the records were stored. */
    this.persistChanges = coalesceCalls(() => this.writeChunks());
    makeObservable(this, {
      checkpoint: observableRef,
      revision: observable,
      putRecords: action,
      replaceRecords: action,
      clearRecords: action,
      setCheckpoint: action,
    });
  }

  get recordById() {
    this.recordsAtom.reportObserved();
    return this.recordMap;
  }

  get isRestored() {
    this.recordsAtom.reportObserved();
    return this.hasReadChunks;
  }

  get hasLoaded() {
    this.recordsAtom.reportObserved();
    return this.checkpoint !== null;
  }

  get scopeVersion() {
    return this.checkpoint?.scopeVersion ?? null;
  }

  get hasUnstoredChanges() {
    return this.hasUnstoredEdits || this.chunks.isDirty;
  }

  restoreRecords() {
    this.restoration ??= this.runRestoration(() =>
      this.chunks.readContent(),
    ).then(({records, state}) =>
      runInAction(() => {
        const fetchedRecords = [...this.recordMap.values()];
        this.recordMap.clear();
        records.forEach(record => this.recordMap.set(record.id, record));
        this.checkpoint = state?.checkpoint ?? null;
        this.replacedAt = state?.replacedAt ?? null;
        this.hasReadChunks = true;
        this.recordsAtom.reportChanged();
        this.putRecords(fetchedRecords);
      }),
    );
    return this.restoration;
  }

  /**
   * Ignores a record that is older than the cached one: responses can arrive out
   * of order. `scopeVersion` is the cache's when the request began; a new record
   * from another scope stays until the next pull, which is then a full one.
   */
  putRecords(records, scopeVersion = this.scopeVersion) {
    for (const record of records) {
      const cachedRecord = this.recordMap.get(record.id);
      this.concurrentIds?.add(record.id);
      if (!cachedRecord && scopeVersion !== this.scopeVersion) {
        this.replacedAt = null;
      }
      if (isOutdatedBy(cachedRecord, record)) {
        this.recordMap.set(record.id, record);
        this.recordsAtom.reportChanged();
        this.chunks.markDirty(record.id);
        this.hasUnstoredEdits ||=
          !cachedRecord || cachedRecord.version !== record.version;
        this.revision += 1;
      }
    }
  }

  clearRecords() {
    this.recordMap.clear();
    this.recordsAtom.reportChanged();
    this.chunks.clearChunks();
    this.checkpoint = null;
    this.replacedAt = null;
    this.concurrentIds = null;
    this.hasUnstoredEdits = true;
    this.revision += 1;
  }

  beginReplacement() {
    this.concurrentIds = new Set();
  }

  /** Keeps what was saved or fetched since `beginReplacement`, which `records` may predate. */
  replaceRecords(records, checkpoint) {
    const previousScopeVersion = this.scopeVersion ?? checkpoint.scopeVersion;
    const concurrentRecords = [...this.concurrentIds].map(id =>
      this.recordMap.get(id),
    );
    this.clearRecords();
    this.checkpoint = checkpoint;
    this.replacedAt = new Date().toISOString();
    this.putRecords(records);
    this.putRecords(concurrentRecords, previousScopeVersion);
  }

  setCheckpoint(checkpoint) {
    this.checkpoint = checkpoint;
  }

  async writeChunks() {
    await this.restoreRecords();
    this.hasUnstoredEdits = false;
    try {
      await this.chunks.writeContent(this.recordMap, () => ({
        checkpoint: this.checkpoint,
        replacedAt: this.replacedAt,
      }));
      return true;
    } catch {
      this.hasUnstoredEdits = true;
      return false;
    }
  }
}
