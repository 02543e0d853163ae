import {groupBy} from '../../rules/collections.js';

// The closest match first. Finance may have changed a due date or added an
// invoice number since the first import.
const MATCHED_FIELD_LISTS = [
  ['invoiceNo', 'totalFen', 'dueOn', 'notes'],
  ['invoiceNo', 'totalFen', 'notes'],
  ['invoiceNo', 'totalFen'],
  ['invoiceNo', 'dueOn'],
  ['invoiceNo'],
];

function buildMatchKey(counterpartyId, values, fields) {
  return JSON.stringify([
    counterpartyId,
    ...fields.map(field => values[field] ?? ''),
  ]);
}

/**
 * Returns `orderByEntry`, with the stored opening balance that each entry
 * repeats or corrects, and the `unmatchedOrders`.
 */
export function matchOpeningBalances(entries, storedOrders) {
  const orderByEntry = new Map();
  // Of equally close matches, a balance that is already zero is taken last.
  const unmatchedOrders = new Set(
    storedOrders.toSorted((first, second) => second.totalFen - first.totalFen),
  );

  function matchByFields(fields, candidateEntries) {
    const ordersByKey = groupBy(unmatchedOrders, order =>
      buildMatchKey(order.counterpartyId, order, fields),
    );
    for (const entry of candidateEntries) {
      if (orderByEntry.has(entry)) {
        continue;
      }
      const key = buildMatchKey(entry.counterparty.id, entry.values, fields);
      const order = ordersByKey.get(key)?.shift();
      if (order) {
        orderByEntry.set(entry, order);
        unmatchedOrders.delete(order);
      }
    }
  }

  function matchEntries(candidateEntries) {
    for (const fields of MATCHED_FIELD_LISTS) {
      matchByFields(fields, candidateEntries);
    }
    matchByFields(
      ['totalFen'],
      candidateEntries.filter(({values}) => !values.invoiceNo),
    );
  }

  // A zero must not take the balance that another row of the file corrects.
  matchEntries(entries.filter(({values}) => values.totalFen > 0));
  matchEntries(entries.filter(({values}) => values.totalFen === 0));
  return {orderByEntry, unmatchedOrders: [...unmatchedOrders]};
}
