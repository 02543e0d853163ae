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

export function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

export function getUniqueValues(values) {
  return [...new Set(values)];
}
