import {sumBy} from './collections';
import {getLineQty} from './shipments';
import {filterBatchesByUdi} from './udiLabels';

export const QUALITY_STATUSES = ['uninspected', 'conforming', 'nonconforming'];

// The return form's `lines` have the shape of the shipment form's.

export function buildReturnValues(order) {
  return {
    lines: Object.fromEntries(order.lines.map(line => [line.id, {}])),
    reason: '',
    qualityStatus: 'uninspected',
  };
}

export function getCreditFen(order, lines) {
  return sumBy(
    order.lines,
    line => getLineQty(lines[line.id]) * line.unitPriceFen,
  );
}

/** Adds one unit of the scanned batch. Returns `{item, qty}`, or `{problem}`. */
export function applyReturnScan(lines, {product, udi}, items) {
  const batches = filterBatchesByUdi(
    items
      .map(({batch}) => batch)
      .filter(batch => batch.productId === product.id),
    udi,
  );
  if (
    !(udi.batchNo || udi.serialNo) ||
    batches.some(({id}) => id !== batches[0].id)
  ) {
    return {problem: 'ambiguous'};
  }
  if (batches.length === 0) {
    return {problem: 'notMoved'};
  }
  const getQty = ({orderLineId, batch}) => lines[orderLineId][batch.id] ?? 0;
  const item = items.find(
    candidate =>
      batches.includes(candidate.batch) && getQty(candidate) < candidate.maxQty,
  );
  return item ? {item, qty: getQty(item) + 1} : {problem: 'lineComplete'};
}
