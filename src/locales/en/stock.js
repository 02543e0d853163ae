export const stock = {
  errors: {
    insufficient_stock:
      'Batch {{batches.0.batchNo}} has only {{batches.0.availableQty}} available.',
  },
};
