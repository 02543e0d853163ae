export const products = {
  errors: {
    classification_locked:
      'This product has been traded. Only a manager can change its class, catalogue code or registration.',
    duplicate_sku: 'Another product already has this SKU.',
  },
};
