export const stock = {
  batchTitle: '批号 {{batchNo}}',
  producedOnDate: '生产日期 {{date}}',
  expiresOnDate: '效期 {{date}}',
  expiredOnDate: '{{date}}已过期',
  noExpiry: '不限效期',
  moveReasons: {
    receive: '采购入库',
    ship: '销售出库',
    adjust: '盘点调整',
    customer_return: '销售退货',
    supplier_return: '采购退货',
    dispose: '报损销毁',
    opening_stock: '期初库存',
    correction: '入库更正',
  },
  errors: {
    insufficient_stock:
      '批号{{batches.0.batchNo}}可用库存只有{{batches.0.availableQty}}。',
  },
};
