import {v4 as createUuid} from 'uuid';
import {splitIntoBatches} from '../../utils/collections';

const DEFAULT_CHUNK_SIZE = 500;
// Parsing blocks the thread, so input is handled only between two reads.
const RECORDS_PER_READ = 2000;
const EMPTY_CONTENT = {records: [], state: null};

/** Stores records in chunks, so that a change rewrites only its own chunk. */
export class ChunkStorage {
  chunkIndexById = new Map();
  idsByChunk = [];
  dirtyChunkIndexes = new Set();
  /** Identifies the stored index that `idsByChunk` extends. */
  indexId = null;

  constructor(storage, chunkSize = DEFAULT_CHUNK_SIZE) {
    this.storage = storage;
    this.chunkSize = chunkSize;
  }

  get isDirty() {
    return this.dirtyChunkIndexes.size > 0;
  }

  markDirty(id) {
    if (!this.chunkIndexById.has(id)) {
      const chunkIndex = Math.floor(this.chunkIndexById.size / this.chunkSize);
      this.chunkIndexById.set(id, chunkIndex);
      this.idsByChunk[chunkIndex] ??= [];
      this.idsByChunk[chunkIndex].push(id);
    }
    this.dirtyChunkIndexes.add(this.chunkIndexById.get(id));
  }

  clearChunks() {
    this.chunkIndexById.clear();
    this.dirtyChunkIndexes.clear();
    this.idsByChunk = [];
  }

  async readChunks(chunkCount) {
    const chunkIndexes = [...Array(chunkCount).keys()];
    const chunksPerRead = Math.ceil(RECORDS_PER_READ / this.chunkSize);
    const chunks = [];
    for (const batch of splitIntoBatches(chunkIndexes, chunksPerRead)) {
      chunks.push(...(await this.storage.readValues(batch)));
    }
    return chunks;
  }

  /** Resolves to `{records, state}`. Unreadable chunks count as none; a pull refills them. */
  async readContent() {
    try {
      const index = await this.storage.readValue('index');
      if (index?.chunkSize !== this.chunkSize) {
        return EMPTY_CONTENT;
      }
      const chunks = await this.readChunks(index.chunkCount);
      if (chunks.includes(null)) {
        return EMPTY_CONTENT;
      }
      const records = chunks.flat();
      this.clearChunks();
      records.forEach(record => this.markDirty(record.id));
      this.dirtyChunkIndexes.clear();
      this.indexId = index.id;
      return {records, state: index.state};
    } catch {
      return EMPTY_CONTENT;
    }
  }

  /**
   * Writes the dirty chunks and then the index, so the stored `getState()` never
   * covers records that were not stored.
   */
  async writeContent(recordById, getState) {
    const storedIndex = await this.storage.readValue('index').catch(() => null);
    // The ids differ after a failed write, or a write by another browser tab.
    const chunkIndexes =
      storedIndex?.id === this.indexId
        ? [...this.dirtyChunkIndexes]
        : [...this.idsByChunk.keys()];
    const chunkCount = this.idsByChunk.length;
    this.dirtyChunkIndexes.clear();
    this.indexId = createUuid();
    await this.storage.writeValues([
      ...chunkIndexes.map(index => [
        index,
        this.idsByChunk[index].map(id => recordById.get(id)),
      ]),
      [
        'index',
        {
          id: this.indexId,
          chunkSize: this.chunkSize,
          chunkCount,
          state: getState(),
        },
      ],
    ]);
    if (storedIndex?.chunkCount > chunkCount) {
      await this.storage.removeValues(key => Number(key) >= chunkCount);
    }
  }
}
