import {computed, makeObservable} from 'mobx';

import {
  getBalanceType,
  getOverdueFen,
  getUnsettledFen,
} from '../utils/balances';
import {groupBy, sortBy} from '../utils/collections';

const LAST_DATE = '9999-12-31';

/**
 * Receivables and payables, from the order cache, which holds every unsettled
 * order. A `view` is `owed`, `overdue`, `deposit` or `refund`.
 */
export class FinanceStore {
  constructor(workspace) {
    this.workspace = workspace;
    makeObservable(this, {ordersByBalanceType: computed});
  }

  get ordersByBalanceType() {
    const unsettledOrders = this.workspace.orders.records.filter(
      order => getBalanceType(order) !== null,
    );
    return groupBy(
      sortBy(
        unsettledOrders,
        order => (order.dueOn ?? LAST_DATE) + order.orderNo,
      ),
      getBalanceType,
    );
  }

  /** Earliest due date first. */
  getOrders(kind, view) {
    const {today} = this.workspace;
    if (view === 'overdue') {
      return this.getOrders(kind, 'owed').filter(
        order => getOverdueFen(order, today) > 0,
      );
    }
    return (this.ordersByBalanceType.get(view) ?? []).filter(
      order => order.kind === kind,
    );
  }

  /** The sales orders approved in `month` (YYYY-MM), latest first. */
  getApprovedSales(month) {
    const sales = this.workspace.orders
      .getOrdersOfKind('sales')
      .filter(
        order => order.approvedOn?.startsWith(month) && !order.isOpeningBalance,
      );
    return sortBy(sales, order => order.approvedAt, 'descending');
  }

  /** What `order` adds to the total of `view`. */
  getAmountFen(order, view) {
    return view === 'overdue'
      ? getOverdueFen(order, this.workspace.today)
      : getUnsettledFen(order);
  }
}
