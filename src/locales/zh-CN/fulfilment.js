export const fulfilment = {
  orderDocuments: {purchase: '入库记录', sales: '出库记录'},
  document: {
    title: '库存单据',
    order: '订单',
    time: '时间',
    user: '经办人',
    licenceNo: '营业执照',
    permitNumbers: '许可证',
    goods: '商品明细',
  },
  documentTitles: {
    receive: '入库单',
    ship: '出库单',
    adjust: '盘点单',
    customer_return: '销售退货单',
    supplier_return: '采购退货单',
    dispose: '报损单',
    opening_stock: '期初库存单',
    correction: '入库更正单',
  },
  errors: {
    duplicate_serial_no: '序列号{{serialNo}}已在库。',
    batch_dates_mismatch:
      '批号{{batchNo}}已有不同的日期：生产日期{{producedOn}}，效期{{expiresOn}}。',
    batch_not_saleable:
      '批号{{batches.0.batchNo}}已过期、锁定或召回，不能出库。',
    qty_exceeds_open_qty: '超过了此行未完成的数量{{lines.0.openQty}}。',
  },
};
