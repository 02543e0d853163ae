import {ApiError, createFieldError} from '../errors/ApiError.js';

// A count line is `{product, batch, expectedQty, countedQty, reason, path}`,
// where `path` locates it in the request.

/** Throws one error that lists every batch whose stock moved since it was counted. */
export function assertCurrentCount(lines) {
  const outdatedLines = lines
    .filter(({batch, expectedQty}) => batch.qtyOnHand !== expectedQty)
    .map(({batch, expectedQty}) => ({
      batchId: batch.id,
      productId: batch.productId,
      batchNo: batch.batchNo,
      serialNo: batch.serialNo,
      expectedQty,
      qtyOnHand: batch.qtyOnHand,
    }));
  if (outdatedLines.length > 0) {
    const messages = outdatedLines.map(
      ({batchNo, expectedQty, qtyOnHand}) =>
        `batch ${batchNo} has qtyOnHand ${qtyOnHand}, not expectedQty ${expectedQty}`,
    );
    throw new ApiError('count_outdated', messages.join('; '), {
      lines: outdatedLines,
    });
  }
}

export function hasDifference({expectedQty, countedQty}) {
  return countedQty !== expectedQty;
}

export function assertCountLine(line) {
  const {batch, expectedQty, countedQty, reason, path} = line;
  if (batch.serialNo && countedQty > 1) {
    throw createFieldError(
      `${path}.countedQty`,
      'too_large',
      `serialNo ${batch.serialNo} is one unit, not ${countedQty}`,
    );
  }
  if (hasDifference(line) && !reason) {
    throw createFieldError(
      `${path}.reason`,
      'required',
      `countedQty ${countedQty} of batch ${batch.batchNo} differs from expectedQty ${expectedQty} and requires a reason`,
    );
  }
}

/** A loss takes quarantined units last. */
export function buildAdjustmentMove({product, batch, countedQty, reason}) {
  return {
    product,
    batch,
    delta: countedQty - batch.qtyOnHand,
    quarantineDelta: Math.min(0, countedQty - batch.quarantinedQty),
    note: reason,
  };
}
