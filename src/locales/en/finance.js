export const finance = {
  errors: {
    payment_exceeds_balance: 'That is more than the {{balanceFen}} still owed.',
  },
};
