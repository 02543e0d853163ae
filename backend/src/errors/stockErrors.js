export const stockErrors = {
  insufficient_stock: 409,
};
