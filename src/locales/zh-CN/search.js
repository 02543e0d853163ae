export const search = {
  placeholder: '名称、拼音、编号、单号或批号',
  emptyTitle: '全局搜索',
  cacheOnly: '无法连接服务器，较早的记录可能搜不到。',
  kinds: {
    customers: '客户',
    products: '产品',
    partners: '供应商与经销商',
    orders: '订单',
    batches: '批次',
  },
};
