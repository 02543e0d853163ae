import {isExpired} from './dates';
import {joinParts} from './text';

export function getBatchLabel({batchNo, serialNo}) {
  return joinParts([batchNo, serialNo]);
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
