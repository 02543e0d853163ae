export const orders = {
  errors: {
    invalid_transition:
      'This order has moved on, so that is no longer possible.',
  },
};
