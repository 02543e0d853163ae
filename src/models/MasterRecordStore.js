import {computed, makeObservable} from 'mobx';
import {sortBy} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {RecordStore} from './RecordStore';

/** Records that have a name and are archived rather than deleted. */
export class MasterRecordStore extends RecordStore {
  constructor(workspace, resource, defaultFields) {
    super(workspace, resource);
    this.defaultFields = defaultFields;
    makeObservable(this, {
      sortedRecords: computed,
      activeRecords: computed,
      archivedRecords: computed,
    });
  }

  completeUnsentRecord(record) {
    return {
      ...this.defaultFields,
      archivedAt: null,
      searchKey: normalizeSearchText(record.name),
      ...record,
    };
  }

  /** In alphabetical order: the search key of a Chinese name starts with its pinyin. */
  get sortedRecords() {
    return sortBy(this.records, record => record.searchKey);
  }

  get activeRecords() {
    return this.sortedRecords.filter(record => !record.archivedAt);
  }

  get archivedRecords() {
    return this.sortedRecords.filter(record => record.archivedAt);
  }
}
