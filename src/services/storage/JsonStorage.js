// SQLite, behind async-storage, binds at most 999 values in a statement.
const MAX_KEYS_PER_CALL = 500;

function splitIntoBatches(items) {
  const batchCount = Math.ceil(items.length / MAX_KEYS_PER_CALL);
  return Array.from({length: batchCount}, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** JSON values in the device's key-value storage, under a key prefix. */
export class JsonStorage {
  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = prefix;
  }

  createScope(name) {
    return new JsonStorage(this.storage, `${this.prefix}${name}/`);
  }

  async readValue(key) {
    return JSON.parse(await this.storage.getItem(this.prefix + key));
  }

  writeValue(key, value) {
    return this.storage.setItem(this.prefix + key, JSON.stringify(value));
  }

  removeValue(key) {
    return this.storage.removeItem(this.prefix + key);
  }

  async readValues(keys) {
    const values = [];
    for (const batch of splitIntoBatches(keys.map(key => this.prefix + key))) {
      const jsonByKey = await this.storage.getMany(batch);
      values.push(...batch.map(key => JSON.parse(jsonByKey[key] ?? null)));
    }
    return values;
  }

  /** Writes `[key, value]` entries in order. */
  async writeValues(entries) {
    for (const batch of splitIntoBatches(entries)) {
      await this.storage.setMany(
        Object.fromEntries(
          batch.map(([key, value]) => [
            this.prefix + key,
            JSON.stringify(value),
          ]),
        ),
      );
    }
  }

  async removeAllValues() {
    const keys = await this.storage.getAllKeys();
    for (const batch of splitIntoBatches(
      keys.filter(key => key.startsWith(this.prefix)),
    )) {
      await this.storage.removeMany(batch);
    }
  }
}
