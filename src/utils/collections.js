export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns a copy sorted by a number or string key. */
export function sortBy(items, getKey, direction = 'ascending') {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key < second.key ? -sign : sign;
    })
    .map(entry => entry.item);
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, record[name]]));
}

/** Compares JSON values whose keys are in the same order. */
export function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
