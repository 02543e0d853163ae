export const productErrors = {
  classification_locked: 403,
  duplicate_sku: 409,
};
