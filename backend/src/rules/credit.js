import {ApiError} from '../errors/ApiError.js';

/** The counterparty's position if `order` is approved. A supplier has no limit. */
export function getCreditPosition(counterparty, order) {
  const {balanceFen, creditLimitFen = null} = counterparty;
  // The order's deposits are already deducted from balanceFen.
  const balanceAfterApprovalFen =
    balanceFen + (order.approvedAt ? 0 : order.totalFen);
  const excessFen =
    creditLimitFen === null
      ? 0
      : Math.max(balanceAfterApprovalFen - creditLimitFen, 0);
  return {creditLimitFen, balanceFen, balanceAfterApprovalFen, excessFen};
}

/** A confirmation covers the excess that the manager saw, and no later increase. */
export function assertExcessConfirmed(
  {creditLimitFen, excessFen},
  confirmedExcessFen = 0,
) {
  if (excessFen > confirmedExcessFen) {
    throw new ApiError(
      'credit_limit_exceeded',
      `excessFen ${excessFen} over creditLimitFen ${creditLimitFen} exceeds confirmedExcessFen ${confirmedExcessFen}`,
      {creditLimitFen, excessFen},
    );
  }
}
