import {sumBy} from './collections';

// The shipment form holds `lines`: for each order line id, a qty by batch id.

export function buildShipmentValues(proposal) {
  const lines = proposal.lines.map(({orderLineId, allocations}) => [
    orderLineId,
    Object.fromEntries(allocations.map(({batchId, qty}) => [batchId, qty])),
  ]);
  return {lines: Object.fromEntries(lines), delivery: proposal.delivery};
}

export function listShipmentEntries(lines) {
  return Object.entries(lines).flatMap(([orderLineId, qtyByBatchId]) =>
    Object.entries(qtyByBatchId)
      .filter(([, qty]) => qty > 0)
      .map(([batchId, qty]) => ({orderLineId, batchId, qty})),
  );
}

export function getLineQty(qtyByBatchId) {
  return sumBy(Object.values(qtyByBatchId), qty => qty);
}

/** Several lines of one product may take from the same batch. */
export function getBatchQty(batch, lines) {
  return sumBy(
    Object.values(lines),
    qtyByBatchId => qtyByBatchId[batch.id] ?? 0,
  );
}

export function isOverAllocated(batch, lines) {
  return getBatchQty(batch, lines) > batch.saleableQty;
}

/** Updates a proposal's `batches` from the `details.batches` of a refusal. */
export function applyRefusedBatches(batches, refusedBatches) {
  const refusalByBatchId = new Map(
    refusedBatches.map(refusal => [refusal.batchId, refusal]),
  );
  return batches.map(batch => {
    const refusal = refusalByBatchId.get(batch.id);
    return refusal
      ? {
          ...batch,
          saleableQty: refusal.availableQty,
          blockReason: refusal.blockReason,
        }
      : batch;
  });
}
