import {
  assertNoErrors,
  getEntryErrors,
  getLinePathPrefix,
} from './batchFields.js';
import {isExpired} from './dates.js';

/** Unlike a count or a return, a receipt also refuses expired goods. */
export function getReceiptErrors(entry, today) {
  const errors = getEntryErrors(entry, today);
  return isExpired(entry.expiresOn, today)
    ? {...errors, expiresOn: 'expired'}
    : errors;
}

export function assertReceivable(entries, today) {
  assertNoErrors(
    entries,
    entry => getReceiptErrors(entry, today),
    getLinePathPrefix,
  );
}
