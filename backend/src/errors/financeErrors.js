export const financeErrors = {
  payment_exceeds_balance: 422,
  refund_exceeds_refund_due: 422,
  payment_already_reversed: 409,
  reversal_not_reversible: 409,
  payment_refunded: 409,
  statement_too_long: 422,
};
