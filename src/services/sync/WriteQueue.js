import {computed, makeObservable, observableRef, runInAction} from 'mobx';
import {CompletedWrites} from './CompletedWrites';
import {
  getChanges,
  replaceRecordWrites,
  selectRecordWithDependants,
} from './queuedWrites';
import {createSerialRunner} from './taskScheduling';

/** A persistent first-in, first-out queue of creates and updates. */
export class WriteQueue {
  /** @type {import('./queuedWrites').Write[]} */
  writes = [];

  completedWrites = new CompletedWrites();
  runStorageTask = createSerialRunner();

  constructor(storage) {
    this.storage = storage;
    makeObservable(this, {
      writes: observableRef,
      changes: computed,
      failedChanges: computed,
    });
  }

  get changes() {
    return getChanges(this.writes);
  }

  get failedChanges() {
    return this.changes.filter(change => change.error);
  }

  getWrite(opId) {
    return this.writes.find(write => write.opId === opId);
  }

  getChange(recordId) {
    return this.changes.find(change => change.recordId === recordId);
  }

  getRefusedWrite(recordId) {
    return this.writes.find(
      write => write.recordId === recordId && write.refusal,
    );
  }

  /** The changes of other records that cannot be saved without that of `recordId`. */
  getDependantChanges(recordId) {
    const writes = selectRecordWithDependants(this.writes, recordId);
    return getChanges(writes).filter(change => change.recordId !== recordId);
  }

  restoreWrites() {
    return this.runStorageTask(async () => {
      const writes = (await this.storage.readValue('queue')) ?? [];
      runInAction(() => {
        this.writes = writes;
      });
    });
  }

  /**
   * Stores the change before showing it, so what the user sees survives a restart.
   * Starts from the stored writes, to which another browser tab may have added.
   */
  updateWrites(getWrites) {
    return this.runStorageTask(async () => {
      const writes = await this.storage.updateValue('queue', storedWrites =>
        getWrites(storedWrites ?? []),
      );
      runInAction(() => {
        this.writes = writes;
      });
    });
  }

  /** An edit of a refused record replaces that record's writes. */
  addWrite(newWrite) {
    return this.updateWrites(writes => {
      const write = this.completedWrites.rebaseWrite(newWrite);
      const isReplacement = writes.some(
        ({recordId, refusal}) => recordId === write.recordId && refusal,
      );
      return isReplacement
        ? replaceRecordWrites(writes, write)
        : [...writes, write];
    });
  }

  changeWrite(opId, changes) {
    return this.updateWrites(writes =>
      writes.map(write =>
        write.opId === opId ? {...write, ...changes} : write,
      ),
    );
  }

  removeWrites(removedWrites) {
    const opIds = new Set(removedWrites.map(write => write.opId));
    return this.updateWrites(writes =>
      writes.filter(write => !opIds.has(write.opId)),
    );
  }

  /** Later edits of the record were made on top of `sentWrite`, so they continue from it. */
  completeWrite(sentWrite, record) {
    this.completedWrites.addWrite(sentWrite, record);
    return this.updateWrites(writes =>
      writes
        .filter(write => write.opId !== sentWrite.opId)
        .map(write =>
          write.recordId === record.id
            ? this.completedWrites.rebaseWrite(write)
            : write,
        ),
    );
  }
}
