import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {createStockCountsApi} from '../services/api/stockCountsApi';
import {coalesceCalls} from '../services/sync/taskScheduling';
import {getBatchLabel} from '../utils/batches';
import {pickFields} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {buildCountBody, getBatchKey, needsReason} from '../utils/stockCounts';

const STORAGE_KEY = 'stockCount';
const PAGE_SIZE = 20;
const BATCH_FIELDS = [
  'id',
  'productId',
  'batchNo',
  'serialNo',
  'producedOn',
  'expiresOn',
];

function buildLine(product, batch) {
  const batchText = normalizeSearchText(getBatchLabel(batch));
  return {
    id: getBatchKey(batch),
    product,
    batch,
    searchKey: `${product.searchKey} ${batchText}`,
  };
}

/** The count in progress, which stays on the device until it is confirmed, and past counts. */
export class StockCountStore {
  /** `{startedAt, productIds}`, or null. `productIds` is null for all products. */
  draft = null;
  /** See utils/stockCounts.js. */
  entryByKey = observable.map({}, {deep: false});
  isRestored = false;
  hasSaveFailed = false;

  constructor(workspace) {
    this.workspace = workspace;
    this.api = createStockCountsApi(workspace.client);
    this.persistDraft = coalesceCalls(() => this.writeDraft());
    makeObservable(this, {
      draft: observableRef,
      isRestored: observable,
      hasSaveFailed: observable,
      entries: computed,
      stockedLineByKey: computed,
      lines: computed,
      countedEntries: computed,
      setDraft: action,
      updateEntry: action,
      fillMissingReasons: action,
      markMovedLines: action,
    });
    this.restoreDraft();
  }

  async restoreDraft() {
    const savedState = await this.workspace.storage
      .readValue(STORAGE_KEY)
      .catch(() => null);
    runInAction(() => {
      this.draft = savedState?.draft ?? null;
      savedState?.entries.forEach(entry =>
        this.entryByKey.set(getBatchKey(entry.batch), entry),
      );
      this.isRestored = true;
    });
  }

  async writeDraft() {
    const {
      draft,
      workspace: {storage},
    } = this;
    const entries = [...this.entryByKey.values()];
    let hasSaveFailed = false;
    try {
      await (draft
        ? storage.writeValue(STORAGE_KEY, {draft, entries})
        : storage.removeValue(STORAGE_KEY));
    } catch {
      hasSaveFailed = true;
    }
    runInAction(() => {
      this.hasSaveFailed = hasSaveFailed;
    });
  }

  /** Omits goods of a product that was created offline and then discarded. */
  get entries() {
    const {products} = this.workspace;
    return [...this.entryByKey.values()].filter(entry =>
      products.getById(entry.batch.productId),
    );
  }

  get stockedLineByKey() {
    const chosenIds = this.draft?.productIds && new Set(this.draft.productIds);
    const lines = this.workspace.stock.items
      .filter(item => !chosenIds || chosenIds.has(item.id))
      .flatMap(({product, batches}) =>
        batches.map(batch => buildLine(product, batch)),
      );
    return new Map(lines.map(line => [line.id, line]));
  }

  /** The batches that the user added, then those in stock of the chosen products. */
  get lines() {
    const {stockedLineByKey, workspace} = this;
    const addedLines = this.entries
      .filter(({batch}) => !stockedLineByKey.has(getBatchKey(batch)))
      .map(({batch}) =>
        buildLine(workspace.products.getById(batch.productId), batch),
      );
    return [...addedLines, ...stockedLineByKey.values()];
  }

  get countedEntries() {
    return this.entries.filter(entry => entry.countedQty !== null);
  }

  /** Returns null for a blank line. */
  getCountedQty(batch) {
    return this.entryByKey.get(getBatchKey(batch))?.countedQty ?? null;
  }

  /** The book quantity when `batch` was counted, or now if it is still blank. */
  getExpectedQty(batch) {
    return this.getCountedQty(batch) === null
      ? (this.workspace.batches.getById(batch.id)?.qtyOnHand ?? 0)
      : this.entryByKey.get(getBatchKey(batch)).expectedQty;
  }

  setDraft(draft) {
    this.draft = draft;
    this.entryByKey.clear();
    this.persistDraft();
  }

  startCount(productIds) {
    this.setDraft({startedAt: new Date().toISOString(), productIds});
  }

  discardCount() {
    this.setDraft(null);
  }

  updateEntry(batch, changes) {
    const key = getBatchKey(batch);
    this.entryByKey.set(key, {
      reason: '',
      ...this.entryByKey.get(key),
      ...changes,
    });
    this.persistDraft();
  }

  setCountedQty(batch, countedQty) {
    this.updateEntry(batch, {
      batch: pickFields(batch, BATCH_FIELDS),
      expectedQty: this.getExpectedQty(batch),
      countedQty,
    });
  }

  /** Goods whose batch turns out to be on file count towards that batch. */
  addFoundGoods({qty, reason, ...goods}) {
    const batch =
      this.workspace.batches
        .getProductBatches(goods.productId)
        .find(candidate => getBatchKey(candidate) === getBatchKey(goods)) ??
      goods;
    this.setCountedQty(
      batch,
      batch.serialNo ? 1 : (this.getCountedQty(batch) ?? 0) + qty,
    );
    this.updateEntry(batch, {reason});
  }

  fillMissingReasons(reason) {
    for (const {batch} of this.countedEntries.filter(needsReason)) {
      this.updateEntry(batch, {reason});
    }
  }

  /** `movedLines` are the details of a `count_outdated` refusal. */
  markMovedLines(movedLines) {
    for (const line of movedLines) {
      const {batch} = this.entryByKey.get(getBatchKey(line));
      this.updateEntry(batch, {
        batch: {...batch, id: line.batchId},
        expectedQty: line.qtyOnHand,
        previousExpectedQty: line.expectedQty,
      });
    }
  }

  /** Resolves to the recorded count. After a refusal the draft stays. */
  async confirmCount() {
    try {
      const stockCount = await this.workspace.sync.runAction(
        'stockCount',
        buildCountBody(this.countedEntries),
        this.api.createRecord,
      );
      this.discardCount();
      return stockCount;
    } catch (error) {
      if (error.code === 'count_outdated') {
        this.markMovedLines(error.details.lines);
      }
      throw error;
    }
  }

  getPastCountsQuery() {
    return {
      key: 'stockCounts',
      fetch: cursor =>
        this.api.listRecords({cursor, sort: 'newest', limit: PAGE_SIZE}),
    };
  }

  getCountQuery(id) {
    return {key: `stockCounts/${id}`, fetch: () => this.api.getRecord(id)};
  }
}
