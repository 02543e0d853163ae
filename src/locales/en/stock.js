export const stock = {
  batchTitle: 'Batch {{batchNo}}',
  producedOnDate: 'Made {{date}}',
  expiresOnDate: 'Expires {{date}}',
  expiredOnDate: 'Expired {{date}}',
  noExpiry: 'No expiry',
  moveReasons: {
    receive: 'Received',
    ship: 'Shipped',
    adjust: 'Count adjustment',
    customer_return: 'Customer return',
    supplier_return: 'Returned to supplier',
    dispose: 'Disposed of',
    opening_stock: 'Opening stock',
    correction: 'Receipt corrected',
  },
  errors: {
    insufficient_stock:
      'Batch {{batches.0.batchNo}} has only {{batches.0.availableQty}} available.',
  },
};
