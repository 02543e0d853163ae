import {makeObservable} from 'mobx';
import {getBalanceType, getViewAmountFen} from '../utils/balances';
import {groupBy, sortBy} from '../utils/collections';
import {getDateSortKey} from '../utils/dates';
import {normalizeSearchText} from '../utils/search';
import {MAX_ALLOCATION_COUNT} from '../utils/transfers';
import {retainedComputed} from './retainedComputed';

function addInvoiceToSearchKey(order) {
  return order.invoiceNo
    ? {
        ...order,
        searchKey: `${order.searchKey} ${normalizeSearchText(order.invoiceNo)}`,
      }
    : order;
}

/**
 * Receivables and payables, from the order cache, which holds every unsettled
 * order. A `view` is `owed`, `overdue`, `deposit`, `refund` or an ageing bucket.
 */
export class FinanceStore {
  constructor(workspace) {
    this.workspace = workspace;
    makeObservable(this, {
      unsettledOrders: retainedComputed,
      ordersByKind: retainedComputed,
      ordersByCounterpartyId: retainedComputed,
    });
  }

  /** Earliest due date first. */
  get unsettledOrders() {
    const orders = this.workspace.orders.records
      .filter(order => getBalanceType(order) !== null)
      .map(addInvoiceToSearchKey);
    return sortBy(orders, order => getDateSortKey(order.dueOn) + order.orderNo);
  }

  get ordersByKind() {
    return groupBy(this.unsettledOrders, order => order.kind);
  }

  get ordersByCounterpartyId() {
    return groupBy(this.unsettledOrders, order => order.counterpartyId);
  }

  getUnsettledOrders(kind) {
    return this.ordersByKind.get(kind) ?? [];
  }

  getCounterpartyOrders(counterpartyId) {
    return this.ordersByCounterpartyId.get(counterpartyId) ?? [];
  }

  /** The orders that one transfer can settle. */
  getTransferOrders(counterpartyId) {
    const orders = this.getCounterpartyOrders(counterpartyId);
    return this.filterOrders(orders, 'owed').slice(0, MAX_ALLOCATION_COUNT);
  }

  /** Those of `orders` that `view` lists. */
  filterOrders(orders, view) {
    const {today} = this.workspace;
    return orders.filter(order => getViewAmountFen(order, view, today) > 0);
  }

  /** What `order` adds to the total of `view`. */
  getAmountFen(order, view) {
    return getViewAmountFen(order, view, this.workspace.today);
  }
}
