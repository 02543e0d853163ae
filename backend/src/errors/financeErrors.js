export const financeErrors = {
  payment_exceeds_balance: 422,
};
