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

function mergeSortedItems(firstItems, secondItems, getKey) {
  const items = [];
  let secondIndex = 0;
  for (const item of firstItems) {
    while (
      secondIndex < secondItems.length &&
      getKey(secondItems[secondIndex]) < getKey(item)
    ) {
      items.push(secondItems[secondIndex]);
      secondIndex += 1;
    }
    items.push(item);
  }
  return items.concat(secondItems.slice(secondIndex));
}

/**
 * Returns an ascending `sortBy` for a long list of immutable items. It sorts only
 * the items that its previous call lacked, and merges them into that result.
 */
export function createIncrementalSort(getKey) {
  let sortedItems = [];
  return function sortItems(items) {
    const addedItems = new Set(items);
    const keptItems = sortedItems.filter(item => addedItems.has(item));
    keptItems.forEach(item => addedItems.delete(item));
    sortedItems = mergeSortedItems(
      keptItems,
      sortBy([...addedItems], getKey),
      getKey,
    );
    return sortedItems;
  };
}

/** Caches `getValue(object, ...inputs)` for each immutable `object` until an input changes. */
export function memoizeByObject(getValue) {
  const entryByObject = new WeakMap();
  return function getMemoizedValue(object, ...inputs) {
    const entry = entryByObject.get(object);
    if (
      entry?.inputs.length === inputs.length &&
      inputs.every((input, index) => input === entry.inputs[index])
    ) {
      return entry.value;
    }
    const value = getValue(object, ...inputs);
    entryByObject.set(object, {inputs, value});
    return value;
  };
}

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({length: batchCount}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, record[name]]));
}

/** Compares JSON values whose keys are in the same order. */
export function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isSameJson(value, record[name]),
    ),
  );
}
