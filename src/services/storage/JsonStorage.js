import {splitIntoBatches} from '../../utils/collections';

// SQLite, behind async-storage, binds at most 999 values in a statement.
const MAX_KEYS_PER_CALL = 500;
// Android cannot read a value over 2 MB; a UTF-16 code unit takes up to 3 bytes.
const MAX_PART_LENGTH = 500_000;
// No JSON text starts with this prefix.
const PART_COUNT_PREFIX = 'parts:';

function splitIntoParts(json) {
  const parts = [];
  for (let start = 0; start < json.length; start += parts.at(-1).length) {
    const end = start + MAX_PART_LENGTH;
    const splitsSurrogatePair = json.codePointAt(end - 1) > 0xffff;
    parts.push(json.slice(start, splitsSurrogatePair ? end - 1 : end));
  }
  return parts;
}

function getPartKeys(key, partCount) {
  return Array.from({length: partCount}, (_, index) => `${key}#${index}`);
}

/** The device could not store a value. */
class StorageError extends Error {
  code = 'storage_failed';
}

/**
 * JSON values in the device's key-value storage, under a key prefix. A long
 * value is stored in parts, in one transaction.
 */
export class JsonStorage {
  isClosed = false;
  partCountByKey = new Map();

  constructor(storage, prefix, parent = null) {
    this.storage = storage;
    this.prefix = prefix;
    this.parent = parent;
  }

  createScope(name) {
    return new JsonStorage(this.storage, `${this.prefix}${name}/`, this);
  }

  /** Makes every later change through this object or its scopes reject. */
  closeScope() {
    this.isClosed = true;
  }

  assertOpen() {
    if (this.isClosed) {
      throw new StorageError(`scope ${this.prefix} is closed`);
    }
    this.parent?.assertOpen();
  }

  async parseValue(key, text) {
    if (!text?.startsWith(PART_COUNT_PREFIX)) {
      return JSON.parse(text ?? null);
    }
    const partCount = Number(text.slice(PART_COUNT_PREFIX.length));
    this.partCountByKey.set(key, partCount);
    const partKeys = getPartKeys(key, partCount);
    const partByKey = await this.storage.getMany(partKeys);
    return JSON.parse(partKeys.map(partKey => partByKey[partKey]).join(''));
  }

  /** Returns `[key, text]` entries, which also empty the surplus parts of the previous value. */
  serializeValue(key, value) {
    const json = JSON.stringify(value);
    const parts = json.length > MAX_PART_LENGTH ? splitIntoParts(json) : [];
    const partCount = Math.max(parts.length, this.partCountByKey.get(key) ?? 0);
    this.partCountByKey.set(key, partCount);
    return [
      ...getPartKeys(key, partCount).map((partKey, index) => [
        partKey,
        parts[index] ?? '',
      ]),
      [key, parts.length > 0 ? PART_COUNT_PREFIX + parts.length : json],
    ];
  }

  async readValue(key) {
    const [value] = await this.readValues([key]);
    return value;
  }

  writeValue(key, value) {
    return this.writeValues([[key, value]]);
  }

  /** Stores and returns `getValue(storedValue)`, under a lock if the storage is shared. */
  updateValue(key, getValue) {
    const replaceValue = async () => {
      const value = getValue(await this.readValue(key));
      await this.writeValue(key, value);
      return value;
    };
    return this.storage.requestLock
      ? this.storage.requestLock(this.prefix + key, replaceValue)
      : replaceValue();
  }

  removeValue(key) {
    return this.removeValues(storedKey => storedKey === key);
  }

  async readValues(keys) {
    const values = [];
    const fullKeys = keys.map(key => this.prefix + key);
    for (const batch of splitIntoBatches(fullKeys, MAX_KEYS_PER_CALL)) {
      const textByKey = await this.storage.getMany(batch);
      for (const key of batch) {
        values.push(await this.parseValue(key, textByKey[key]));
      }
    }
    return values;
  }

  /** Writes `[key, value]` entries in order. Rejects with a StorageError. */
  async writeValues(entries) {
    for (const batch of splitIntoBatches(entries, MAX_KEYS_PER_CALL)) {
      this.assertOpen();
      const textEntries = batch.flatMap(([key, value]) =>
        this.serializeValue(this.prefix + key, value),
      );
      try {
        await this.storage.setMany(Object.fromEntries(textEntries));
      } catch (error) {
        throw new StorageError(
          `cannot write under ${this.prefix}: ${error.message}`,
        );
      }
    }
  }

  /** Removes the values, with their parts, for whose key `matchesKey` returns true. */
  async removeValues(matchesKey) {
    const keys = (await this.storage.getAllKeys()).filter(
      key =>
        key.startsWith(this.prefix) &&
        matchesKey(key.slice(this.prefix.length).replace(/#\d+$/, '')),
    );
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      this.assertOpen();
      await this.storage.removeMany(batch);
    }
  }

  removeAllValues() {
    return this.removeValues(() => true);
  }
}
