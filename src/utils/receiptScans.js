import {isExpired} from './dates';
import {getOpenQty} from './orderLines';
import {buildReceiptBatch, getReceiptQty, parseSerialNumbers} from './receipts';

function listSerialNumbers(line) {
  return line.batches.flatMap(batch =>
    parseSerialNumbers(batch.serialNumbers ?? ''),
  );
}

/** Dates that are missing on either side do not count as different. */
function isSameBatch(batch, udi) {
  return (
    batch.batchNo.trim() === udi.batchNo &&
    ['producedOn', 'expiresOn'].every(
      name => !batch[name] || !udi[name] || batch[name] === udi[name],
    )
  );
}

function findBatchIndex({batches}, udi) {
  const index = batches.findIndex(batch => isSameBatch(batch, udi));
  return index >= 0 ? index : batches.findIndex(batch => !batch.batchNo.trim());
}

function fillBatch(batch, udi) {
  const filledBatch = {
    ...batch,
    batchNo: udi.batchNo,
    producedOn: udi.producedOn ?? batch.producedOn,
    expiresOn: udi.expiresOn ?? batch.expiresOn,
  };
  if (udi.serialNo && 'serialNumbers' in batch) {
    filledBatch.serialNumbers = [
      ...parseSerialNumbers(batch.serialNumbers),
      udi.serialNo,
    ].join('\n');
  }
  return filledBatch;
}

function selectCandidate(candidates, product, udi) {
  const openCandidate = candidates.find(({missingQty}) => missingQty > 0);
  if (product.isSerialized) {
    return openCandidate;
  }
  return (
    candidates.find(({line}) => findBatchIndex(line, udi) >= 0) ??
    openCandidate ??
    candidates[0]
  );
}

/**
 * Enters a scanned label in the receipt form's `lines`. Returns the changed
 * `{lineIndex, batches, batch}`, or `{problem}`.
 */
export function applyReceiptScan(
  lines,
  {product, udi: scannedUdi},
  {order, today},
) {
  // Equipment labels often have a serial number in place of a batch number.
  const fallbackBatchNo = product.isSerialized ? scannedUdi.serialNo : null;
  const udi = {
    ...scannedUdi,
    batchNo: scannedUdi.batchNo ?? fallbackBatchNo ?? '',
  };
  const candidates = lines.flatMap((line, lineIndex) => {
    const orderLine = order.lines.find(({id}) => id === line.orderLineId);
    const missingQty = getOpenQty(orderLine) - getReceiptQty([line]);
    return orderLine.productId === product.id
      ? [{line, lineIndex, missingQty}]
      : [];
  });
  if (candidates.length === 0) {
    return {problem: 'notOnOrder'};
  }
  if (isExpired(udi.expiresOn, today)) {
    return {problem: 'expired'};
  }
  if (
    candidates.some(({line}) => listSerialNumbers(line).includes(udi.serialNo))
  ) {
    return {problem: 'alreadyScanned'};
  }
  const candidate = selectCandidate(candidates, product, udi);
  if (!candidate) {
    return {problem: 'lineComplete'};
  }

  const {line, lineIndex, missingQty} = candidate;
  const batches = [...line.batches];
  const existingIndex = findBatchIndex(line, udi);
  const batchIndex = existingIndex >= 0 ? existingIndex : batches.length;
  batches[batchIndex] = fillBatch(
    batches[batchIndex] ?? buildReceiptBatch(product, missingQty),
    udi,
  );
  return {lineIndex, batches, batch: batches[batchIndex]};
}

/** Whether a line still lacks a batch number, or serial numbers for its open quantity. */
export function hasUnscannedGoods(lines, order) {
  return lines.some(line => {
    const orderLine = order.lines.find(({id}) => id === line.orderLineId);
    const isShort = getReceiptQty([line]) < getOpenQty(orderLine);
    return (
      !line.isSkipped &&
      line.batches.some(
        batch => !batch.batchNo || ('serialNumbers' in batch && isShort),
      )
    );
  });
}
