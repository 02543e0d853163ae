export const stock = {
  errors: {
    insufficient_stock:
      '批号{{batches.0.batchNo}}可用库存只有{{batches.0.availableQty}}。',
  },
};
