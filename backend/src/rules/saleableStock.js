import {ApiError} from '../errors/ApiError.js';
import {groupBy, sumBy} from './collections.js';
import {isExpired, NO_EXPIRY_SORT_KEY} from './dates.js';

/** Returns `held`, `recalled`, `expired`, or null for a saleable batch. */
export function getBlockReason(batch, today) {
  if (batch.holdStatus !== 'none') {
    return batch.holdStatus;
  }
  return isExpired(batch.expiresOn, today) ? 'expired' : null;
}

export function getSaleableQty(batch, today) {
  return getBlockReason(batch, today)
    ? 0
    : batch.qtyOnHand - batch.quarantinedQty;
}

function getFefoSortKey({expiresOn, batchNo, serialNo}) {
  return `${expiresOn ?? NO_EXPIRY_SORT_KEY} ${batchNo} ${serialNo ?? ''}`;
}

export function sortByFefo(batches) {
  return batches.toSorted((first, second) =>
    getFefoSortKey(first).localeCompare(getFefoSortKey(second)),
  );
}

/** Splits `qty` across the saleable `batches`, earliest expiry first. */
export function allocateBatches(batches, {qty, today}) {
  const allocations = [];
  let shortageQty = qty;
  for (const batch of sortByFefo(batches)) {
    const allocatedQty = Math.min(shortageQty, getSaleableQty(batch, today));
    if (allocatedQty > 0) {
      allocations.push({
        batchId: batch.id,
        batchNo: batch.batchNo,
        qty: allocatedQty,
      });
      shortageQty -= allocatedQty;
    }
  }
  return {allocations, shortageQty};
}

/** Returns `batches` as they would be after shipping `allocations`. */
export function subtractAllocations(batches, allocations) {
  const qtyByBatchId = new Map(
    allocations.map(({batchId, qty}) => [batchId, qty]),
  );
  return batches.map(batch => ({
    ...batch,
    qtyOnHand: batch.qtyOnHand - (qtyByBatchId.get(batch.id) ?? 0),
  }));
}

/** `entries` are `{batch, qty}`; a batch may occur more than once. */
export function assertShippable(entries, today) {
  const groups = groupBy(entries, entry => entry.batch);
  const requests = [...groups].map(([batch, group]) => ({
    batchId: batch.id,
    batchNo: batch.batchNo,
    blockReason: getBlockReason(batch, today),
    availableQty: getSaleableQty(batch, today),
    qty: sumBy(group, entry => entry.qty),
  }));

  const blockedBatches = requests.filter(request => request.blockReason);
  if (blockedBatches.length > 0) {
    const messages = blockedBatches.map(
      ({batchNo, blockReason}) => `batch ${batchNo} is ${blockReason}`,
    );
    throw new ApiError('batch_not_saleable', messages.join('; '), {
      batches: blockedBatches,
    });
  }
  assertAvailableQty(requests);
}

/** `requests` are `{batchId, batchNo, qty, availableQty}`, one per batch. */
export function assertAvailableQty(requests) {
  const shortages = requests.filter(
    ({qty, availableQty}) => qty > availableQty,
  );
  if (shortages.length > 0) {
    const messages = shortages.map(
      ({batchNo, qty, availableQty}) =>
        `qty ${qty} exceeds availableQty ${availableQty} of batch ${batchNo}`,
    );
    throw new ApiError('insufficient_stock', messages.join('; '), {
      batches: shortages,
    });
  }
}
