import {isExpired} from './dates';
import {joinParts} from './text';

export function getBatchLabel({batchNo, serialNo}) {
  return joinParts([batchNo, serialNo]);
}

/** Returns `held`, `recalled`, `expired`, or null for a saleable batch. */
export function getBlockReason({holdStatus, expiresOn}, today) {
  if (holdStatus !== 'none') {
    return holdStatus;
  }
  return isExpired(expiresOn, today) ? 'expired' : null;
}

export function getSaleableQty(batch, today) {
  return getBlockReason(batch, today)
    ? 0
    : batch.qtyOnHand - batch.quarantinedQty;
}

/** Returns `expired` or `nearExpiry` for a batch in stock, otherwise null. */
export function getExpiryStatus(
  {expiresOn, qtyOnHand},
  {today, nearExpiryEndDate},
) {
  if (qtyOnHand === 0) {
    return null;
  }
  if (isExpired(expiresOn, today)) {
    return 'expired';
  }
  return expiresOn !== null && expiresOn <= nearExpiryEndDate
    ? 'nearExpiry'
    : null;
}
