// An entry is `{batch, expectedQty, countedQty, reason, previousExpectedQty?}`.
// `countedQty` is null while the line is blank. `batch` has no `id` if it was
// found on the shelf. `previousExpectedQty` marks stock that moved meanwhile.

export const MAX_COUNT_LINE_COUNT = 3000;

/** Identifies a batch whether or not it is on file. */
export function getBatchKey({productId, batchNo, serialNo}) {
  return JSON.stringify([productId, batchNo, serialNo]);
}

export function getDifference({expectedQty, countedQty}) {
  return countedQty - expectedQty;
}

export function hasStockMoved(entry) {
  return entry.previousExpectedQty !== undefined;
}

export function needsReason(entry) {
  return getDifference(entry) !== 0 && entry.reason.trim() === '';
}

/** The body of `POST /stock-counts` for counted `entries`. */
export function buildCountBody(entries) {
  return {
    lines: entries
      .filter(entry => entry.batch.id)
      .map(entry => ({
        batchId: entry.batch.id,
        expectedQty: entry.expectedQty,
        countedQty: entry.countedQty,
        reason: getDifference(entry) === 0 ? '' : entry.reason,
      })),
    foundBatches: entries
      .filter(entry => !entry.batch.id)
      .map(({batch, countedQty, reason}) => ({
        ...batch,
        qty: countedQty,
        reason,
      })),
  };
}
