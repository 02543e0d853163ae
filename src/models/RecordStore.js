import {computed, makeObservable} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {ApiError} from '../services/api/ApiError';
import {getChangedFields} from '../utils/collections';
import {retainedComputed} from './retainedComputed';

const NO_RECORDS = new Map();

/**
 * The records of one resource as the user sees them: the server's, with the
 * queued writes applied. Such a record has `syncStatus` `queued` or `refused`.
 * After a conflict it has the server's values until the user decides.
 */
export class RecordStore {
  /** `resource` is the argument of SyncEngine.registerResource. */
  constructor(workspace, resource) {
    this.workspace = workspace;
    this.sync = workspace.sync;
    this.resourceName = resource.name;
    this.api = resource.api;
    this.cache = workspace.sync.registerResource(resource);
    makeObservable(this, {
      unsentRecordById: computed,
      records: retainedComputed,
      isRestored: computed,
      hasLoaded: computed,
    });
  }

  /** Whether the device's copy has been read. */
  get isRestored() {
    return this.cache.isRestored;
  }

  /** Whether `records` is a complete list, from the device or the server. */
  get hasLoaded() {
    return this.cache.hasLoaded;
  }

  /** Whether the store is known to have no records. */
  get isEmpty() {
    return this.hasLoaded && this.records.length === 0;
  }

  /** Overridden to add the defaults and derived values that the server would. */
  completeUnsentRecord(record) {
    return record;
  }

  /** Returns undefined for an update of a record that has left the cache. */
  applyChange({type, recordId, fields, queuedAt, status, error}) {
    const cachedRecord = this.cache.recordById.get(recordId);
    const syncStatus = error ? 'refused' : 'queued';
    if (!cachedRecord && type === 'update') {
      return undefined;
    }
    if (status === 'conflict') {
      return {...cachedRecord, syncStatus};
    }
    return this.completeUnsentRecord({
      id: recordId,
      version: 0,
      createdAt: queuedAt,
      updatedAt: queuedAt,
      ...cachedRecord,
      ...fields,
      syncStatus,
    });
  }

  get unsentRecordById() {
    const records = this.sync.queue.changes
      .filter(change => change.resourceName === this.resourceName)
      .map(change => this.applyChange(change))
      .filter(Boolean);
    // The shared instance spares `records` a recomputation at other resources' writes.
    return records.length === 0
      ? NO_RECORDS
      : new Map(records.map(record => [record.id, record]));
  }

  get records() {
    const {unsentRecordById} = this;
    const serverRecords = [...this.cache.recordById.values()];
    if (unsentRecordById.size === 0) {
      return serverRecords;
    }
    return [
      ...serverRecords.filter(record => !unsentRecordById.has(record.id)),
      ...unsentRecordById.values(),
    ];
  }

  getById(id) {
    return this.unsentRecordById.get(id) ?? this.cache.recordById.get(id);
  }

  async fetchById(id) {
    this.sync.assertOnline();
    await this.cache.restoreRecords();
    const {scopeVersion} = this.cache;
    this.cache.putRecords([await this.api.getRecord(id)], scopeVersion);
  }

  /** Adds a page of records from outside the cache window, and returns the page. */
  async fetchPage(query) {
    this.sync.assertOnline();
    await this.cache.restoreRecords();
    const {scopeVersion} = this.cache;
    const page = await this.api.listRecords({sort: 'newest', ...query});
    this.cache.putRecords(page.items, scopeVersion);
    return page;
  }

  /** Resolves to `{id, isQueued}`, or rejects with the server's refusal. */
  async createRecord(fields, id = createUuid()) {
    const write = {
      resourceName: this.resourceName,
      type: 'create',
      recordId: id,
      baseVersion: 0,
      fields,
    };
    return this.sync.saveWrite(write);
  }

  /**
   * Sends those of `fields` that differ from `record`, the version that the user
   * edited, together with the fields of the record's refused write, if any.
   */
  async updateRecord(record, fields) {
    const {id, version} = record;
    const changedFields = getChangedFields(record, fields);
    if (
      Object.keys(changedFields).length === 0 &&
      !this.sync.queue.getRefusedWrite(id)
    ) {
      return {id, isQueued: false};
    }
    const write = {
      resourceName: this.resourceName,
      type: 'update',
      recordId: id,
      baseVersion: version,
      fields: changedFields,
    };
    return this.sync.saveWrite(write);
  }

  /** Sends `POST /{resource}/:id/{action}`, which needs a connection. Resolves to the record. */
  async runAction(record, action, fields = {}) {
    const {queue} = this.sync;
    await this.sync.sendQueue();
    if (queue.getChange(record.id)) {
      throw new ApiError(
        'unsent_changes',
        `record ${record.id} has writes that the server has not accepted`,
      );
    }
    const version = queue.completedWrites.resolveVersion(
      record.id,
      record.version,
    );
    const updatedRecord = await this.sync.runAction(
      `${record.id}/${action}`,
      {...fields, version},
      body => this.api.postAction(record.id, action, body),
    );
    this.cache.putRecords([updatedRecord]);
    return updatedRecord;
  }
}
