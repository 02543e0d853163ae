import {computed, makeObservable} from 'mobx';

import {createPaymentsApi} from '../services/api/paymentsApi';
import {groupBy, sortBy} from '../utils/collections';
import {RecordStore} from './RecordStore';

export class PaymentStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'payments',
      api: createPaymentsApi(workspace.client),
      readPermission: 'payments.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {paymentsByOrderId: computed});
  }

  get paymentsByOrderId() {
    return groupBy(this.records, payment => payment.orderId);
  }

  /** Newest first. */
  getOrderPayments(orderId) {
    return sortBy(
      this.paymentsByOrderId.get(orderId) ?? [],
      payment => payment.paidOn + payment.createdAt,
      'descending',
    );
  }

  /** Adds the order's payments from outside the cache window. Resolves to their count. */
  async fetchOrderPayments(orderId) {
    let paymentCount = 0;
    let cursor;
    do {
      const page = await this.fetchPage({orderId, cursor});
      paymentCount += page.items.length;
      cursor = page.nextCursor;
    } while (cursor);
    return paymentCount;
  }

  getOrderPaymentsQuery(orderId) {
    return {
      key: `orders/${orderId}/paymentCount`,
      fetch: () => this.fetchOrderPayments(orderId),
    };
  }

  /** Needs a connection. A retry with the same `fields` is applied once. */
  async recordPayment(order, fields) {
    const payment = await this.sync.runAction(
      `${order.id}/pay`,
      {...fields, orderId: order.id},
      body => this.api.createRecord(body),
    );
    // The payment is saved; if this read fails, the next sync brings the new balance.
    await this.workspace.orders.fetchById(order.id).catch(() => {});
    this.cache.putRecords([payment]);
    return payment;
  }
}
