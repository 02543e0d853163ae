import {randomUUID} from 'node:crypto';
import {fillDefaults, findRoute, resolveSchema} from './contract';
import {Refusal} from './Refusal';

const DEFAULT_PAGE_SIZE = 100;

/** The schema of a resource's records, or undefined if it has no paged list. */
export function findRecordSchema(resourceName) {
  const schema = findRoute('GET', `/${resourceName}`)?.responseSchema;
  const {items, nextCursor} =
    (schema && resolveSchema(schema).properties) ?? {};
  return nextCursor && items.items;
}

function matchesQuery(record, {updatedSince = '', q = '', ...filters}) {
  return (
    record.updatedAt >= updatedSince &&
    (record.searchKey ?? '').includes(q.toLowerCase()) &&
    Object.entries(filters).every(
      ([name, value]) => !(name in record) || String(record[name]) === value,
    )
  );
}

/** One company's records. A resource name is a path segment, such as `stock-moves`. */
export class RecordStorage {
  recordsByResource = new Map();

  constructor(companyId) {
    this.companyId = companyId;
  }

  /** In the order of their last change. */
  getRecords(resourceName) {
    return this.recordsByResource.get(resourceName) ?? [];
  }

  getRecord(resourceName, id) {
    const record = this.getRecords(resourceName).find(row => row.id === id);
    if (!record) {
      throw new Refusal(404, 'not_found', {id});
    }
    return record;
  }

  saveRecord(resourceName, fields) {
    const record = fillDefaults(findRecordSchema(resourceName), {
      ...fields,
      updatedAt: new Date().toISOString(),
    });
    this.recordsByResource.set(resourceName, [
      ...this.getRecords(resourceName).filter(row => row.id !== record.id),
      record,
    ]);
    return record;
  }

  insertRecord(resourceName, {id = randomUUID(), ...fields} = {}) {
    if (this.getRecords(resourceName).some(row => row.id === id)) {
      throw new Refusal(409, 'duplicate_id');
    }
    return this.saveRecord(resourceName, {
      id,
      companyId: this.companyId,
      version: 1,
      createdAt: new Date().toISOString(),
      searchKey: fields.name?.toLowerCase(),
      ...fields,
    });
  }

  /** `version` is checked if it is given. */
  updateRecord(resourceName, id, {version, ...changes}) {
    const current = this.getRecord(resourceName, id);
    if (version !== undefined && version !== current.version) {
      throw new Refusal(409, 'version_conflict', {current});
    }
    return this.saveRecord(resourceName, {
      ...current,
      ...changes,
      version: current.version + 1,
    });
  }

  getPage(resourceName, query) {
    const {cursor = 0, limit = DEFAULT_PAGE_SIZE, sort, ...filters} = query;
    const records = this.getRecords(resourceName).filter(record =>
      matchesQuery(record, filters),
    );
    if (sort === 'newest') {
      records.sort((left, right) =>
        right.createdAt.localeCompare(left.createdAt),
      );
    }
    const endIndex = Number(cursor) + Number(limit);
    return {
      items: records.slice(Number(cursor), endIndex),
      nextCursor: endIndex < records.length ? String(endIndex) : null,
      syncedAt: new Date().toISOString(),
    };
  }
}
