export const orders = {
  unnumbered: '新草稿',
  recentOrders: '近期订单',
  noRecentOrders: '近期没有订单，新订单会显示在这里。',
  statuses: {
    draft: '草稿',
    submitted: '待审批',
    approved: '已审批',
    fulfilled: '已完成',
    closed: '已中止',
    cancelled: '已取消',
  },
  errors: {invalid_transition: '订单状态已变化，无法执行此操作。'},
};
