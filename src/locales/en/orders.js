export const orders = {
  unnumbered: 'New draft',
  recentOrders: 'Recent orders',
  noRecentOrders: 'No recent orders. New ones appear here.',
  statuses: {
    draft: 'Draft',
    submitted: 'Submitted',
    approved: 'Approved',
    fulfilled: 'Fulfilled',
    closed: 'Closed short',
    cancelled: 'Cancelled',
  },
  errors: {
    invalid_transition:
      'This order has moved on, so that is no longer possible.',
  },
};
