import {subDays} from 'date-fns/subDays';
import {makeObservable} from 'mobx';
import {createOrdersApi} from '../services/api/ordersApi';
import {CACHE_WINDOW_DAYS} from '../services/sync/pullResource';
import {groupBy, sortBy} from '../utils/collections';
import {getDraftFields, getTotalFen} from '../utils/orders';
import {RecordStore} from './RecordStore';
import {retainedComputed} from './retainedComputed';

// An order with 200 lines takes about 50 KB, and a stored value at most 2 MB.
const ORDERS_PER_CHUNK = 30;
const OLDER_PAGE_SIZE = 100;

const NEW_DRAFT = {
  orderNo: null,
  status: 'draft',
  counterparty: {name: '', type: 'other', region: '', paymentTermDays: 0},
  opportunityId: null,
  invoiceNo: '',
  isOpeningBalance: false,
  paidFen: 0,
  creditNoteTotalFen: 0,
  fulfilledFen: 0,
  dueFen: 0,
  dueOn: null,
  approvedBy: null,
  approvedAt: null,
  approvedOn: null,
  creditExcessFen: 0,
  closedAt: null,
  terminationReason: '',
  allowedActions: ['edit', 'submit', 'cancel'],
};

export class OrderStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'orders',
      api: createOrdersApi(workspace.client),
      readPermission: 'orders.read',
      hasCacheWindow: true,
      chunkSize: ORDERS_PER_CHUNK,
    });
    makeObservable(this, {
      sortedRecords: retainedComputed,
      ordersByKind: retainedComputed,
      ordersByCounterpartyId: retainedComputed,
    });
  }

  getCounterpartyStore(kind) {
    const {customers, partners} = this.workspace;
    return kind === 'sales' ? customers : partners;
  }

  /** The kind of the orders that a customer or partner has. */
  getKindForCounterparty(counterpartyId) {
    return this.workspace.partners.getById(counterpartyId)
      ? 'purchase'
      : 'sales';
  }

  canCreate(kind) {
    return this.workspace.hasPermission(`${kind}Orders.write`);
  }

  completeUnsentRecord(record) {
    const order = {...NEW_DRAFT, createdBy: this.workspace.user.id, ...record};
    const counterparty = this.getCounterpartyStore(order.kind).getById(
      order.counterpartyId,
    );
    const totalFen = getTotalFen(order.lines);
    return {
      ...order,
      counterparty: {type: 'supplier', ...(counterparty ?? order.counterparty)},
      searchKey: order.searchKey ?? counterparty?.searchKey ?? '',
      lines: order.lines.map((line, lineIndex) => ({
        id: `${order.id}/${lineIndex}`,
        fulfilledQty: 0,
        returnedQty: 0,
        ...line,
      })),
      totalFen,
      balanceFen: totalFen - order.creditNoteTotalFen - order.paidFen,
    };
  }

  /** Newest first. */
  get sortedRecords() {
    return sortBy(
      this.records,
      order => `${order.createdAt} ${order.orderNo}`,
      'descending',
    );
  }

  get ordersByKind() {
    return groupBy(this.sortedRecords, order => order.kind);
  }

  get ordersByCounterpartyId() {
    return groupBy(this.sortedRecords, order => order.counterpartyId);
  }

  getOrdersOfKind(kind) {
    return this.ordersByKind.get(kind) ?? [];
  }

  getCounterpartyOrders(counterpartyId) {
    return this.ordersByCounterpartyId.get(counterpartyId) ?? [];
  }

  getCreditQuery(id) {
    return {key: `orders/${id}/credit`, fetch: () => this.api.getCredit(id)};
  }

  getLastPricesQuery(counterpartyId) {
    return {
      key: `lastPrices/${counterpartyId}`,
      fetch: () => this.api.listLastPrices(counterpartyId),
    };
  }

  /** The cache holds every order created since this time. */
  get cacheWindowStart() {
    return subDays(this.workspace.now, CACHE_WINDOW_DAYS).toISOString();
  }

  get mayHaveOlderOrders() {
    return this.workspace.company.createdAt < this.cacheWindowStart;
  }

  /**
   * Fetches pages from before the cache window until one adds an order.
   * Resolves to the next cursor, or null after the last page.
   */
  async fetchOlderOrders(query, cursor) {
    const cachedCount = this.cache.recordById.size;
    const {nextCursor} = await this.fetchPage({
      ...query,
      createdBefore: this.cacheWindowStart,
      limit: OLDER_PAGE_SIZE,
      cursor,
    });
    return nextCursor && this.cache.recordById.size === cachedCount
      ? this.fetchOlderOrders(query, nextCursor)
      : nextCursor;
  }

  /** Compares lines without their server-owned fields, so unchanged lines are not sent. */
  updateDraft(order, fields) {
    return this.updateRecord({...order, ...getDraftFields(order)}, fields);
  }
}
