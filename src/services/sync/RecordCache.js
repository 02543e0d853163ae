import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {isSameJson} from '../../utils/collections';
import {coalesceCalls} from './taskScheduling';

const DEFAULT_CHUNK_SIZE = 500;

function isOutdatedBy(cachedRecord, record) {
  return (
    !cachedRecord ||
    record.updatedAt > cachedRecord.updatedAt ||
    (record.updatedAt === cachedRecord.updatedAt &&
      !isSameJson(record, cachedRecord))
  );
}

/** The server's records of one resource, in memory and in chunks on the device. */
export class RecordCache {
  recordById = observable.map({}, {deep: false});
  /** `{syncedAt, scopeVersion}` of the last complete pull. */
  checkpoint = null;
  isRestored = false;
  /** Incremented whenever the server's data changes. */
  revision = 0;

  chunkIndexById = new Map();
  idsByChunk = [];
  dirtyChunkIndexes = new Set();

  constructor(storage, chunkSize = DEFAULT_CHUNK_SIZE) {
    this.storage = storage;
    this.chunkSize = chunkSize;
    this.persistChanges = coalesceCalls(() => this.writeDirtyChunks());
    makeObservable(this, {
      checkpoint: observableRef,
      isRestored: observable,
      revision: observable,
      putRecords: action,
      replaceRecords: action,
      setCheckpoint: action,
    });
  }

  async restoreRecords() {
    const {chunks, checkpoint} = await this.readChunks();
    runInAction(() => {
      chunks.flat().forEach(record => this.setRecord(record));
      this.dirtyChunkIndexes.clear();
      this.checkpoint = checkpoint;
      this.isRestored = true;
    });
  }

  /** An unreadable cache counts as empty; the next pull fills it again. */
  async readChunks() {
    const emptyCache = {chunks: [], checkpoint: null};
    try {
      const {chunkCount = 0, checkpoint = null} =
        (await this.storage.readValue('index')) ?? {};
      const chunks = await this.storage.readValues(
        Array.from({length: chunkCount}, (_, index) => index),
      );
      return chunks.includes(null) ? emptyCache : {chunks, checkpoint};
    } catch {
      return emptyCache;
    }
  }

  setRecord(record) {
    if (!this.chunkIndexById.has(record.id)) {
      const chunkIndex = Math.floor(this.chunkIndexById.size / this.chunkSize);
      this.chunkIndexById.set(record.id, chunkIndex);
      this.idsByChunk[chunkIndex] ??= [];
      this.idsByChunk[chunkIndex].push(record.id);
    }
    this.dirtyChunkIndexes.add(this.chunkIndexById.get(record.id));
    this.recordById.set(record.id, record);
  }

  /** Ignores a record that is older than the cached one: responses can arrive out of order. */
  putRecords(records) {
    for (const record of records) {
      if (isOutdatedBy(this.recordById.get(record.id), record)) {
        this.setRecord(record);
        this.revision += 1;
      }
    }
  }

  replaceRecords(records) {
    this.recordById.clear();
    this.chunkIndexById.clear();
    this.dirtyChunkIndexes.clear();
    this.idsByChunk = [];
    this.revision += 1;
    this.putRecords(records);
  }

  setCheckpoint(checkpoint) {
    this.checkpoint = checkpoint;
  }

  // The index is written last, so a stored checkpoint never covers records that
  // were not stored. After a failed write the chunks stay dirty for the next one.
  async writeDirtyChunks() {
    const chunkIndexes = [...this.dirtyChunkIndexes].filter(
      index => this.idsByChunk[index],
    );
    this.dirtyChunkIndexes.clear();
    const chunkEntries = chunkIndexes.map(index => [
      index,
      this.idsByChunk[index].map(id => this.recordById.get(id)),
    ]);
    const index = {
      chunkCount: this.idsByChunk.length,
      checkpoint: this.checkpoint,
    };
    try {
      await this.storage.writeValues([...chunkEntries, ['index', index]]);
    } catch {
      chunkIndexes.forEach(chunkIndex =>
        this.dirtyChunkIndexes.add(chunkIndex),
      );
    }
  }
}
