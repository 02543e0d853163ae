export const compliance = {
  errors: {
    certificate_invalid:
      'A certificate for this order is missing or not valid.',
  },
};
