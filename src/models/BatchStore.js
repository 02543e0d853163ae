import {makeObservable} from 'mobx';
import {createBatchesApi} from '../services/api/batchesApi';
import {MAX_PAGE_SIZE} from '../services/api/resourceApi';
import {groupBy, sortBy} from '../utils/collections';
import {getDateSortKey} from '../utils/dates';
import {filterBatchesByUdi} from '../utils/udiLabels';
import {RecordStore} from './RecordStore';
import {retainedComputed} from './retainedComputed';

export class BatchStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'batches',
      api: createBatchesApi(workspace.client),
      readPermission: 'batches.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {batchesByProductId: retainedComputed});
  }

  get batchesByProductId() {
    return groupBy(this.records, batch => batch.productId);
  }

  findByBatchNo(productId, batchNo) {
    return this.batchesByProductId
      .get(productId)
      ?.find(batch => batch.batchNo === batchNo);
  }

  /** Earliest expiry first. */
  getProductBatches(productId) {
    const batches = this.batchesByProductId.get(productId) ?? [];
    return sortBy(
      batches,
      batch => `${getDateSortKey(batch.expiresOn)} ${batch.searchKey}`,
    );
  }

  /** Caches the batches of `{productId?, q?}` that were emptied long ago. Resolves to their number. */
  async fetchOlderBatches(query) {
    const cachedCount = this.cache.recordById.size;
    await this.fetchPage({...query, limit: MAX_PAGE_SIZE});
    return this.cache.recordById.size - cachedCount;
  }

  /** The batches of `product` that a label may belong to. Asks the server if none is cached. */
  async findScannedBatches({id: productId}, udi) {
    const scannedNumber = udi.batchNo ?? udi.serialNo;
    const findMatches = () => {
      const batches = this.getProductBatches(productId);
      return scannedNumber ? filterBatchesByUdi(batches, udi) : batches;
    };
    if (findMatches().length === 0) {
      await this.fetchOlderBatches({productId, q: scannedNumber ?? ''});
    }
    return findMatches();
  }

  /** `action` is one of the batch's `allowedActions`. */
  runBatchAction(batch, action, fields) {
    return this.runAction(batch, action.replaceAll('_', '-'), fields);
  }

  async receiveCustomerReturn(fields) {
    const batch = await this.sync.runAction(
      'customerReturn',
      fields,
      this.api.createCustomerReturn,
    );
    this.cache.putRecords([batch]);
  }

  getTraceQuery(id) {
    return {key: `batches/${id}/trace`, fetch: () => this.api.getTrace(id)};
  }
}
