export const fulfilment = {
  orderDocuments: {purchase: 'Goods receipts', sales: 'Shipments'},
  document: {
    title: 'Stock document',
    order: 'Order',
    time: 'Time',
    user: 'Recorded by',
    licenceNo: 'Business licence',
    permitNumbers: 'Permit',
    goods: 'Goods',
  },
  documentTitles: {
    receive: 'Goods receipt',
    ship: 'Shipment',
    adjust: 'Stock count',
    customer_return: 'Customer return',
    supplier_return: 'Supplier return',
    dispose: 'Disposal',
    opening_stock: 'Opening stock',
    correction: 'Receipt correction',
  },
  errors: {
    duplicate_serial_no: 'Serial number {{serialNo}} is already in stock.',
    batch_dates_mismatch:
      'Batch {{batchNo}} is on file with other dates: made {{producedOn}}, expires {{expiresOn}}.',
    batch_not_saleable:
      'Batch {{batches.0.batchNo}} is expired, held or recalled and can’t be shipped.',
    qty_exceeds_open_qty:
      'That is more than the {{lines.0.openQty}} still open on this line.',
  },
};
