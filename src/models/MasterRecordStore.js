import {makeObservable} from 'mobx';
import {createIncrementalSort} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {RecordStore} from './RecordStore';
import {retainedComputed} from './retainedComputed';

const SEARCHED_FIELD_NAMES = ['name', 'sku', 'spec'];

function getSearchedText(record) {
  return SEARCHED_FIELD_NAMES.map(name => record[name])
    .filter(Boolean)
    .join(' ');
}

/** Records that have a name and are archived rather than deleted. */
export class MasterRecordStore extends RecordStore {
  sortBySearchKey = createIncrementalSort(record => record.searchKey);

  constructor(workspace, resource, defaultFields) {
    super(workspace, resource);
    this.defaultFields = defaultFields;
    makeObservable(this, {
      sortedRecords: retainedComputed,
      activeRecords: retainedComputed,
      archivedRecords: retainedComputed,
    });
  }

  /** The server's key, which includes pinyin, holds until a searched field changes. */
  getUnsentSearchKey(record) {
    const cachedRecord = this.cache.recordById.get(record.id);
    const searchedText = getSearchedText(record);
    return cachedRecord && getSearchedText(cachedRecord) === searchedText
      ? cachedRecord.searchKey
      : normalizeSearchText(searchedText);
  }

  completeUnsentRecord(record) {
    return {
      ...this.defaultFields,
      archivedAt: null,
      ...record,
      searchKey: this.getUnsentSearchKey(record),
    };
  }

  /** In alphabetical order: the search key of a Chinese name starts with its pinyin. */
  get sortedRecords() {
    return this.sortBySearchKey(this.records);
  }

  get activeRecords() {
    return this.sortedRecords.filter(record => !record.archivedAt);
  }

  get archivedRecords() {
    return this.sortedRecords.filter(record => record.archivedAt);
  }
}
