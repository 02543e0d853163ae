// Enough rows to fill a desktop window.
const PREVIEW_ROW_COUNT = 15;
const STORAGE_KEY = 'cache/listPreviews';

/**
 * The first rows of the main lists, stored apart from the caches. A list shows
 * them after a launch, until its whole cache has been read.
 */
export class ListPreviewStore {
  rowsByListName = null;

  constructor(workspace) {
    this.workspace = workspace;
  }

  /** Returns undefined once the caches have been read, or without stored rows. */
  getRows(listName) {
    return this.workspace.sync.caches.isRestored
      ? undefined
      : this.rowsByListName?.[listName];
  }

  /** Never rejects: without a preview, a list shows its loading state. */
  async restoreRows() {
    this.rowsByListName = await this.workspace.storage
      .readValue(STORAGE_KEY)
      .catch(() => null);
  }

  writeRows(rowsByListName) {
    return this.workspace.storage
      .writeValue(STORAGE_KEY, rowsByListName)
      .catch(() => {});
  }

  async saveRows() {
    const {sync, customers, orders, products, stock} = this.workspace;
    if (!sync.caches.isRestored) {
      return;
    }
    const getFirstRows = rows => rows.slice(0, PREVIEW_ROW_COUNT);
    await this.writeRows({
      customers: getFirstRows(customers.activeRecords),
      salesOrders: getFirstRows(orders.getOrdersOfKind('sales')),
      purchaseOrders: getFirstRows(orders.getOrdersOfKind('purchase')),
      products: getFirstRows(products.activeRecords),
      stock: getFirstRows(stock.items),
    });
  }

  clearRows() {
    return this.writeRows(null);
  }
}
