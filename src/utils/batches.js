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

/** Returns `expired`, `nearExpiry` or null. */
export function getExpiryStatus({expiresOn}, {today, nearExpiryEndDate}) {
  if (isExpired(expiresOn, today)) {
    return 'expired';
  }
  return expiresOn !== null && expiresOn <= nearExpiryEndDate
    ? 'nearExpiry'
    : null;
}
