import {makeObservable} from 'mobx';

import {createPaymentsApi} from '../services/api/paymentsApi';
import {fetchAllItems} from '../services/api/resourceApi';
import {groupBy, sortBy} from '../utils/collections';
import {RecordStore} from './RecordStore';
import {retainedComputed} from './retainedComputed';

export class PaymentStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'payments',
      api: createPaymentsApi(workspace.client),
      readPermission: 'payments.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {paymentsByOrderId: retainedComputed});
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
    const payments = await fetchAllItems(cursor =>
      this.fetchPage({orderId, cursor}),
    );
    return payments.length;
  }

  getOrderPaymentsQuery(orderId) {
    return {
      key: `orders/${orderId}/paymentCount`,
      fetch: () => this.fetchOrderPayments(orderId),
    };
  }

  getStatementQuery(counterpartyId, period) {
    return {
      key: `statements/${counterpartyId}/${period.startOn}/${period.endOn}`,
      fetch: () => this.api.getStatement(counterpartyId, period),
    };
  }

  /** Needs a connection. A retry with the same `fields` is applied once. */
  async postPayment(actionName, fields, sendBody) {
    const payment = await this.sync.runAction(actionName, fields, sendBody);
    // The payment is saved; if this read fails, the next sync brings the new balance.
    await this.workspace.orders.fetchById(payment.orderId).catch(() => {});
    this.cache.putRecords([payment]);
    return payment;
  }

  recordPayment(order, fields) {
    return this.postPayment(
      `${order.id}/pay`,
      {...fields, orderId: order.id},
      this.api.createRecord,
    );
  }

  recordRefund(order, fields) {
    return this.postPayment(
      `${order.id}/refund`,
      {...fields, orderId: order.id},
      this.api.createRefund,
    );
  }

  reversePayment({id}, reason) {
    return this.postPayment(`${id}/reverse`, {reason}, body =>
      this.api.postAction(id, 'reverse', body),
    );
  }

  /** An empty allocation is sent as 0, so the indexes in a refusal are the form's. */
  async recordTransfer({method, paidOn, reference, allocations}) {
    const fields = {
      method,
      paidOn,
      reference,
      allocations: allocations.map(({orderId, amountFen}) => ({
        orderId,
        amountFen: amountFen ?? 0,
      })),
    };
    const transfer = await this.sync.runAction(
      'transfer',
      fields,
      this.api.createTransfer,
    );
    this.workspace.orders.cache.putRecords(transfer.orders);
    this.cache.putRecords(transfer.payments);
  }
}
