export const fulfilment = {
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
