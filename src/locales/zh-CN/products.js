export const products = {
  errors: {
    classification_locked:
      '此产品已有交易，只有管理员可以修改管理类别、分类编码或注册证。',
    duplicate_sku: '此商品编号已被其他产品使用。',
  },
};
