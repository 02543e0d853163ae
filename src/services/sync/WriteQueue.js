import {makeObservable, observableRef, runInAction} from 'mobx';
import {isRefusal} from '../api/ApiError';
import {coalesceCalls, createSerialRunner} from './taskScheduling';

/**
 * @typedef {object} Write
 * @property {string} opId Stays the same across retries and restarts.
 * @property {string} resourceName
 * @property {string} recordId
 * @property {'create' | 'update'} type
 * @property {number} baseVersion The version that the user edited; 0 for an unsent record.
 * @property {object} fields
 * @property {string} queuedAt
 * @property {{code: string, message: string, details: object, status: number} | null} refusal
 */

function isDependentOn(write, earlierWrite) {
  return (
    write.recordId === earlierWrite.recordId ||
    (earlierWrite.type === 'create' &&
      JSON.stringify(write.fields).includes(earlierWrite.recordId))
  );
}

/** The first write that is neither refused nor dependent on a refused one. */
function findNextWrite(writes) {
  const blockedWrites = [];
  for (const write of writes) {
    if (
      !write.refusal &&
      !blockedWrites.some(blockedWrite => isDependentOn(write, blockedWrite))
    ) {
      return write;
    }
    blockedWrites.push(write);
  }
  return null;
}

/** A persistent first-in, first-out queue of creates and updates. */
export class WriteQueue {
  /** @type {Write[]} */
  writes = [];

  /** `sendWrite(write)` resolves to the saved record. */
  constructor(storage, sendWrite) {
    this.storage = storage;
    this.sendWrite = sendWrite;
    this.runStorageTask = createSerialRunner();
    this.flushWrites = coalesceCalls(() => this.sendWrites());
    makeObservable(this, {writes: observableRef});
  }

  restoreWrites() {
    return this.runStorageTask(async () => {
      const writes = await this.storage.readValue('queue');
      runInAction(() => {
        this.writes = writes ?? [];
      });
    });
  }

  /** Stores the change before showing it, so what the user sees survives a restart. */
  updateWrites(getWrites) {
    return this.runStorageTask(async () => {
      const writes = getWrites(this.writes);
      await this.storage.writeValue('queue', writes);
      runInAction(() => {
        this.writes = writes;
      });
    });
  }

  getWrite(opId) {
    return this.writes.find(write => write.opId === opId);
  }

  addWrite(write) {
    return this.updateWrites(writes => [...writes, write]);
  }

  changeWrite(opId, changes) {
    return this.updateWrites(writes =>
      writes.map(write =>
        write.opId === opId ? {...write, ...changes} : write,
      ),
    );
  }

  removeWrite(opId) {
    return this.updateWrites(writes =>
      writes.filter(write => write.opId !== opId),
    );
  }

  /** Later edits of the record were made on top of `sentWrite`, so they take its version. */
  completeWrite(sentWrite, record) {
    return this.updateWrites(writes =>
      writes
        .filter(write => write.opId !== sentWrite.opId)
        .map(write =>
          write.recordId === record.id
            ? {...write, baseVersion: record.version}
            : write,
        ),
    );
  }

  refuseWrite(opId, {code, message, details, status}) {
    const refusal = {code, message, details, status};
    return this.updateWrites(writes =>
      writes.map(write => (write.opId === opId ? {...write, refusal} : write)),
    );
  }

  /** Rejects at the first temporary failure, which keeps the writes in order. */
  async sendWrites() {
    for (
      let write = findNextWrite(this.writes);
      write;
      write = findNextWrite(this.writes)
    ) {
      try {
        await this.completeWrite(write, await this.sendWrite(write));
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        await this.refuseWrite(write.opId, error);
      }
    }
  }
}
