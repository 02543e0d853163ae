import {computed, makeObservable} from 'mobx';
import {createStockMovesApi} from '../services/api/stockApi';
import {getExpiryStatus} from '../utils/batches';
import {memoizeByObject, sortBy} from '../utils/collections';
import {addDays} from '../utils/dates';
import {retainedComputed} from './retainedComputed';

const MOVE_PAGE_SIZE = 30;

/** Stock by product, derived from the cached products and batches, and its moves. */
export class StockStore {
  /** Takes a product and everything else that `buildItem` reads. */
  getMemoizedItem = memoizeByObject(product => this.buildItem(product));

  constructor(workspace) {
    this.workspace = workspace;
    this.movesApi = createStockMovesApi(workspace.client);
    makeObservable(this, {
      hasLoaded: computed,
      nearExpiryEndDate: computed,
      items: retainedComputed,
      itemsByView: retainedComputed,
      batchItems: computed,
    });
  }

  get hasLoaded() {
    const {products, batches} = this.workspace;
    return products.hasLoaded && batches.hasLoaded;
  }

  get nearExpiryEndDate() {
    const {today, company} = this.workspace;
    return addDays(today, company.nearExpiryDays);
  }

  getExpiryStatus(batch) {
    const {workspace, nearExpiryEndDate} = this;
    return getExpiryStatus(batch, {today: workspace.today, nearExpiryEndDate});
  }

  /** A product with its batches in stock, and the first batch of each kind that needs attention. */
  buildItem(product) {
    const productBatches = this.workspace.batches.getProductBatches(product.id);
    const batches = productBatches.filter(batch => batch.qtyOnHand > 0);
    const findByExpiryStatus = status =>
      batches.find(batch => this.getExpiryStatus(batch) === status);
    return {
      id: product.id,
      product,
      batches,
      searchKey: [product, ...productBatches]
        .map(record => record.searchKey)
        .join(' '),
      isLowStock: this.workspace.products.isLowStock(product),
      nearExpiryBatch: findByExpiryStatus('nearExpiry'),
      expiredBatch: findByExpiryStatus('expired'),
      heldBatch: batches.find(batch => batch.holdStatus !== 'none'),
      quarantinedBatch: batches.find(batch => batch.quarantinedQty > 0),
      // Its units may all be with customers.
      recalledBatch: productBatches.find(
        batch => batch.holdStatus === 'recalled',
      ),
    };
  }

  getItem(product) {
    const {batches, today} = this.workspace;
    return this.getMemoizedItem(
      product,
      today,
      this.nearExpiryEndDate,
      ...(batches.batchesByProductId.get(product.id) ?? []),
    );
  }

  /** Empty until `hasLoaded`. An archived product stays listed while it has stock. */
  get items() {
    if (!this.hasLoaded) {
      return [];
    }
    return this.workspace.products.sortedRecords
      .filter(product => !product.archivedAt || product.qtyOnHand > 0)
      .map(product => this.getItem(product));
  }

  get itemsByView() {
    const {items} = this;
    return {
      lowStock: items.filter(item => item.isLowStock),
      nearExpiry: items.filter(item => item.nearExpiryBatch),
      expired: items.filter(item => item.expiredBatch),
      held: items.filter(item => item.heldBatch),
      quarantined: items.filter(item => item.quarantinedBatch),
      recalled: items.filter(item => item.recalledBatch),
    };
  }

  /** Every cached batch with its product, the latest change first. */
  get batchItems() {
    const {batches, products} = this.workspace;
    return sortBy(
      batches.records,
      batch => batch.updatedAt,
      'descending',
    ).flatMap(batch => {
      const product = products.getById(batch.productId);
      return product
        ? {
            id: batch.id,
            batch,
            product,
            searchKey: `${batch.searchKey} ${product.searchKey}`,
          }
        : [];
    });
  }

  /** The supplier of the latest cached purchase of a product, unless archived. */
  findLastSupplierId(productId) {
    const {orders, partners} = this.workspace;
    const purchases = orders.records.filter(
      order =>
        order.kind === 'purchase' &&
        order.lines.some(
          line => line.productId === productId && line.fulfilledQty > 0,
        ) &&
        !partners.getById(order.counterpartyId)?.archivedAt,
    );
    return sortBy(purchases, order => order.createdAt).at(-1)?.counterpartyId;
  }

  /** The order editor's params for buying `product`, up to its minimum stock. */
  getPurchaseParams({id, minStock, qtyOnHand}) {
    const suppliers = this.workspace.partners.getProductSuppliers(id);
    const soleSupplierId = suppliers.length === 1 ? suppliers[0].id : undefined;
    return {
      kind: 'purchase',
      counterpartyId: this.findLastSupplierId(id) ?? soleSupplierId,
      productId: id,
      qty: String(Math.max(minStock - qtyOnHand, 1)),
    };
  }

  /** `filter` is `{productId}` or `{batchId}`. Newest first. */
  getMovesQuery(filter) {
    return {
      key: `stockMoves/${filter.batchId ?? filter.productId}`,
      fetch: cursor =>
        this.movesApi.listRecords({
          ...filter,
          cursor,
          sort: 'newest',
          limit: MOVE_PAGE_SIZE,
        }),
    };
  }
}
