export const exporting = {
  title: '导出 Excel',
  export: '导出',
  exportNamed: '导出{{name}}',
  period: '导出期间',
  usePeriod: '使用此期间',
  hint: '各列表页也有导出按钮，按当前的搜索和筛选结果导出。每张工作表最多{{maxRowCount, number}}行。',
  sections: {tradeRecords: 'GSP 备查记录', activity: '业务数据'},
  kinds: {
    purchaseRecords: {name: '采购记录', contents: '供货者、单价和金额'},
    inspectionRecords: {name: '进货查验记录', contents: '验收合格与拒收的产品'},
    salesRecords: {name: '销售记录', contents: '购货者、许可证号和批号'},
    outboundRecords: {name: '出库复核记录', contents: '出库批次和复核人'},
    returnRecords: {name: '退货记录', contents: '销售退货和采购退货'},
    orders: {name: '订单', contents: '含订单明细'},
    stockMoves: {name: '出入库流水', contents: '每一笔出入库'},
    payments: {name: '收付款记录', contents: '含退款和冲销'},
    touchpoints: {name: '跟进记录', contents: '拜访、电话和消息'},
    auditEntries: {name: '操作日志', contents: '操作人、时间和变更内容'},
  },
  errors: {
    export_too_large:
      '一次最多导出{{maxRowCount, number}}行，请缩短期间或缩小筛选范围。',
    export_out_of_date:
      '列表中有记录尚未与服务器同步。请在“更多”中查看同步状态后再导出。',
  },
};
