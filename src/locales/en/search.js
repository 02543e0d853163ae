export const search = {
  placeholder: 'Name, pinyin, SKU or number',
  emptyTitle: 'Search everything',
  cacheOnly: 'The server can’t be reached, so older records may be missing.',
  kinds: {
    customers: 'Customers',
    products: 'Products',
    partners: 'Partners',
    orders: 'Orders',
    batches: 'Batches',
  },
};
