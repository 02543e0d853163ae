import {ApiError} from '../errors/ApiError.js';
import {getUniqueValues, groupBy, sumBy} from './collections.js';
import {getMovedQty} from './fulfilment.js';
import {getFulfilledFen} from './orderTotals.js';
import {assertAvailableQty} from './saleableStock.js';

export const QUALITY_STATUSES = ['uninspected', 'conforming', 'nonconforming'];

export function getLineBatchKey({orderLineId, batchId}) {
  return `${orderLineId} ${batchId}`;
}

/** Totals the stock moves of one order, in a Map by order line and batch. */
export function summarizeOrderMoves(moves) {
  const summaries = [...groupBy(moves, getLineBatchKey)].map(([key, group]) => {
    const sourceMoves = group.filter(
      ({reason}) => reason === 'receive' || reason === 'ship',
    );
    const summary = {
      orderLineId: group[0].orderLineId,
      batchId: group[0].batchId,
      movedQty: Math.abs(sumBy(sourceMoves, move => move.delta)),
      returnableQty: Math.abs(sumBy(group, move => move.delta)),
      sourceDocumentIds: getUniqueValues(
        sourceMoves.map(move => move.documentId),
      ),
    };
    return [key, summary];
  });
  return new Map(summaries);
}

/** Merges the entries that name the same order line and batch. */
export function mergeReturnEntries(entries) {
  return [...groupBy(entries, getLineBatchKey).values()].map(group => ({
    ...group[0],
    qty: sumBy(group, entry => entry.qty),
  }));
}

export function assertWithinReturnableQty(entries) {
  const excessLines = entries
    .filter(({qty, returnableQty}) => qty > returnableQty)
    .map(({orderLineId, batch, qty, returnableQty}) => ({
      orderLineId,
      batchId: batch.id,
      batchNo: batch.batchNo,
      qty,
      returnableQty,
    }));
  if (excessLines.length > 0) {
    const messages = excessLines.map(
      ({batchNo, qty, returnableQty}) =>
        `qty ${qty} exceeds returnableQty ${returnableQty} of batch ${batchNo}`,
    );
    throw new ApiError('qty_exceeds_returnable_qty', messages.join('; '), {
      lines: excessLines,
    });
  }
}

/** Units that a customer returns go into quarantine. */
export function buildIncomingMoves(entries) {
  return entries.map(entry => {
    const {serialNo, qtyOnHand} = entry.batch;
    if (serialNo && qtyOnHand > 0) {
      throw new ApiError(
        'duplicate_serial_no',
        `serialNo ${serialNo} is already in stock`,
        {serialNo},
      );
    }
    return {...entry, delta: entry.qty, quarantineDelta: entry.qty};
  });
}

/** A supplier return takes quarantined units first, a correction takes them last. */
function getRemovedQuarantineQty(batch, qty, moveReason) {
  return moveReason === 'supplier_return'
    ? Math.min(qty, batch.quarantinedQty)
    : Math.max(0, qty - (batch.qtyOnHand - batch.quarantinedQty));
}

export function buildOutgoingMoves(entries, moveReason) {
  const groups = [...groupBy(entries, entry => entry.batch)].map(
    ([batch, batchEntries]) => ({
      batch,
      batchEntries,
      qty: sumBy(batchEntries, entry => entry.qty),
    }),
  );
  assertAvailableQty(
    groups.map(({batch, qty}) => ({
      batchId: batch.id,
      batchNo: batch.batchNo,
      availableQty: batch.qtyOnHand,
      qty,
    })),
  );
  // The first move of a batch carries the batch's whole quarantineDelta.
  return groups.flatMap(({batch, batchEntries, qty}) =>
    batchEntries.map((entry, index) => ({
      ...entry,
      delta: -entry.qty,
      quarantineDelta:
        index === 0 ? -getRemovedQuarantineQty(batch, qty, moveReason) : 0,
    })),
  );
}

/** The changes to `order` after a return or correction, which never reopens it. */
export function getReturnChanges(order, entries) {
  const lines = order.lines.map(line => ({
    ...line,
    returnedQty: line.returnedQty + getMovedQty(line, entries),
  }));
  return {lines, fulfilledFen: getFulfilledFen(lines)};
}
