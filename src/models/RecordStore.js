import {computed, makeObservable} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {isSameJson} from '../utils/collections';

function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isSameJson(value, record[name]),
    ),
  );
}

/**
 * The records of one resource as the user sees them: the server's, with the
 * queued writes applied. Such a record has `syncStatus` `queued` or `refused`.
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
      records: computed,
      hasLoaded: computed,
    });
  }

  /** Whether the device's copy has been read. */
  get isRestored() {
    return this.cache.isRestored;
  }

  /** Whether `records` is a complete list, from the device or the server. */
  get hasLoaded() {
    return this.cache.checkpoint !== null;
  }

  /** Overridden to add the defaults and derived values that the server would. */
  completeUnsentRecord(record) {
    return record;
  }

  get unsentRecordById() {
    const recordById = new Map();
    const writes = this.sync.queue.writes.filter(
      write => write.resourceName === this.resourceName,
    );
    for (const {type, recordId, fields, queuedAt, refusal} of writes) {
      const newRecord = {
        id: recordId,
        version: 0,
        createdAt: queuedAt,
        updatedAt: queuedAt,
      };
      const baseRecord =
        recordById.get(recordId) ?? this.cache.recordById.get(recordId);
      if (baseRecord || type === 'create') {
        const syncStatus = refusal
          ? 'refused'
          : (baseRecord?.syncStatus ?? 'queued');
        recordById.set(
          recordId,
          this.completeUnsentRecord({
            ...newRecord,
            ...baseRecord,
            ...fields,
            syncStatus,
          }),
        );
      }
    }
    return recordById;
  }

  get records() {
    const {unsentRecordById} = this;
    const serverRecords = [...this.cache.recordById.values()];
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
    this.cache.putRecords([await this.api.getRecord(id)]);
  }

  /** Adds a page of records from outside the cache window, and returns the page. */
  async fetchPage(query) {
    this.sync.assertOnline();
    const page = await this.api.listRecords({sort: 'newest', ...query});
    await this.sync.restoreState();
    this.cache.putRecords(page.items);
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
    return {id, ...(await this.sync.saveWrite(write))};
  }

  /** Sends those of `fields` that differ from `record`, the version that the user edited. */
  async updateRecord(record, fields) {
    const {id, version} = record;
    const changedFields = getChangedFields(record, fields);
    if (Object.keys(changedFields).length === 0) {
      return {id, isQueued: false};
    }
    const write = {
      resourceName: this.resourceName,
      type: 'update',
      recordId: id,
      baseVersion: version,
      fields: changedFields,
    };
    return {id, ...(await this.sync.saveWrite(write))};
  }

  /** Sends `POST /{resource}/:id/{action}`, which needs a connection. Resolves to the record. */
  async runAction(record, action, fields = {}) {
    // Sending the queue first changes the version of a record with unsent writes.
    const version = record.syncStatus ? undefined : record.version;
    const updatedRecord = await this.sync.runAction(
      `${record.id}/${action}`,
      {...fields, version},
      body => this.api.postAction(record.id, action, body),
    );
    this.cache.putRecords([updatedRecord]);
    return updatedRecord;
  }
}
