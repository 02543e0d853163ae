export const stockErrors = {
  count_outdated: 409,
  insufficient_stock: 409,
  invalid_batch_action: 409,
};
