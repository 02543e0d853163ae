import {MAX_PAGE_SIZE} from '../services/api/resourceApi';
import {buildTimeline} from '../utils/timeline';

/** A customer's history, joined from the stores that the user's role reads. */
export class TimelineStore {
  constructor(workspace) {
    this.workspace = workspace;
  }

  getEntries(customer) {
    const {touchpoints, orders, payments} = this.workspace;
    const customerOrders = orders.getCounterpartyOrders(customer.id);
    return buildTimeline({
      customer,
      touchpoints: touchpoints.getCustomerTouchpoints(customer.id),
      orders: customerOrders,
      payments: customerOrders.flatMap(order =>
        payments.getOrderPayments(order.id),
      ),
    });
  }

  /** Adds the newest `limit` records of each kind from outside the cache window. */
  async fetchHistory(customerId, limit) {
    const {touchpoints, opportunities, orders, payments, hasPermission} =
      this.workspace;
    if (hasPermission('pipeline.read')) {
      await touchpoints.fetchPage({customerId, limit});
      await opportunities.fetchPage({customerId, limit});
    }
    if (hasPermission('payments.read')) {
      const {items} = await orders.fetchPage({
        counterpartyId: customerId,
        limit,
      });
      const olderPaidOrders = items.filter(
        order =>
          order.paidFen !== 0 && order.createdAt < orders.cacheWindowStart,
      );
      await Promise.all(
        olderPaidOrders.map(order => payments.fetchOrderPayments(order.id)),
      );
    }
    return limit;
  }

  /** Null if the cache window covers the customer's whole history. */
  getHistoryQuery(customer, entryCount) {
    if (customer.createdAt >= this.workspace.orders.cacheWindowStart) {
      return null;
    }
    const limit = Math.min(entryCount, MAX_PAGE_SIZE);
    return {
      key: `customers/${customer.id}/history/${limit}`,
      fetch: () => this.fetchHistory(customer.id, limit),
    };
  }
}
