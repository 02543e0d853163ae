import {subDays} from 'date-fns/subDays';
import {createSerialRunner} from './taskScheduling';

const MAX_RESULT_COUNT = 500;
const RETENTION_DAYS = 30;

function getDateDaysAgo(dayCount) {
  return subDays(new Date(), dayCount).toISOString().slice(0, 10);
}

/** Stored query results. The least recently used are evicted by age and by count. */
export class QueryStorage {
  /** In order of last use; null until it has been read. */
  usedOnByKey = null;
  runTask = createSerialRunner();

  constructor(storage) {
    this.storage = storage;
    this.results = storage.createScope('results');
  }

  readResult(key) {
    return this.results.readValue(key);
  }

  writeResult(key, data) {
    return this.results.writeValue(key, data);
  }

  findEvictableKeys() {
    const oldestDate = getDateDaysAgo(RETENTION_DAYS);
    const surplusCount = this.usedOnByKey.size - MAX_RESULT_COUNT;
    return [...this.usedOnByKey]
      .filter(
        ([, usedOn], index) => index < surplusCount || usedOn < oldestDate,
      )
      .map(([key]) => key);
  }

  /** Resolves to the keys that were evicted. Writes at most once per key and day. */
  markUsed(key) {
    return this.runTask(async () => {
      this.usedOnByKey ??= new Map(await this.storage.readValue('index'));
      const {usedOnByKey} = this;
      const today = getDateDaysAgo(0);
      const wasUsedToday = usedOnByKey.get(key) === today;
      usedOnByKey.delete(key);
      usedOnByKey.set(key, today);
      if (wasUsedToday) {
        return [];
      }
      const evictedKeys = this.findEvictableKeys();
      evictedKeys.forEach(evictedKey => usedOnByKey.delete(evictedKey));
      if (evictedKeys.length > 0) {
        await this.results.removeValues(
          storedKey => !usedOnByKey.has(storedKey),
        );
      }
      await this.storage.writeValue('index', [...usedOnByKey]);
      return evictedKeys;
    });
  }

  removeResults() {
    return this.runTask(() => {
      this.usedOnByKey = new Map();
      return this.storage.removeAllValues();
    });
  }
}
