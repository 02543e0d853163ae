export const fulfilment = {
  errors: {
    duplicate_serial_no: '序列号{{serialNo}}已在库。',
    batch_dates_mismatch:
      '批号{{batchNo}}已有不同的日期：生产日期{{producedOn}}，效期{{expiresOn}}。',
    batch_not_saleable:
      '批号{{batches.0.batchNo}}已过期、锁定或召回，不能出库。',
    qty_exceeds_open_qty: '超过了此行未完成的数量{{lines.0.openQty}}。',
  },
};
