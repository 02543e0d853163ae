import {sumBy} from './collections';
import {getOpenQty} from './orderLines';
import {getBatchQty} from './shipments';
import {filterBatchesByUdi} from './udiLabels';

/** Fills `orderLines` from `batches` in their given order. */
function allocateLines(orderLines, batches) {
  const lines = {};
  for (const orderLine of orderLines) {
    let missingQty = getOpenQty(orderLine);
    lines[orderLine.id] = {};
    for (const batch of batches) {
      const qty = Math.min(
        missingQty,
        batch.saleableQty - getBatchQty(batch, lines),
      );
      lines[orderLine.id][batch.id] = qty;
      missingQty -= qty;
    }
  }
  return lines;
}

/**
 * Ships a product from the batches that were scanned instead of the proposed
 * ones. Returns `{batch, changedLines}`, or `{problem}`.
 */
export function applyShipmentScan(
  lines,
  {product, udi},
  {order, batches, scannedBatchIds},
) {
  const orderLines = order.lines.filter(
    line => line.productId === product.id && getOpenQty(line) > 0,
  );
  if (orderLines.length === 0) {
    return {problem: 'notOnOrder'};
  }
  const productBatches = batches.filter(
    ({productId}) => productId === product.id,
  );
  const [batch, otherBatch] = filterBatchesByUdi(productBatches, udi);
  if (otherBatch || !(udi.batchNo || udi.serialNo)) {
    return {problem: 'ambiguous'};
  }
  if (!batch) {
    return {problem: 'notInStock'};
  }
  if (batch.saleableQty === 0) {
    return {problem: batch.blockReason ?? 'quarantined'};
  }

  const isPicked = candidate =>
    scannedBatchIds.has(candidate.id) && getBatchQty(candidate, lines) > 0;
  if (isPicked(batch)) {
    return {problem: 'alreadyScanned'};
  }
  const pickedBatches = productBatches.filter(
    candidate => candidate === batch || isPicked(candidate),
  );
  const changedLines = allocateLines(orderLines, pickedBatches);
  if (
    pickedBatches.length > sumBy(orderLines, getOpenQty) ||
    getBatchQty(batch, changedLines) === 0
  ) {
    return {problem: 'lineComplete'};
  }
  return {batch, changedLines};
}
