export const orders = {
  errors: {invalid_transition: '订单状态已变化，无法执行此操作。'},
};
