import {computed, makeObservable} from 'mobx';
import {createBatchesApi} from '../services/api/batchesApi';
import {groupBy, sortBy} from '../utils/collections';
import {RecordStore} from './RecordStore';

const NO_EXPIRY_SORT_KEY = '9999-12-32';

export class BatchStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'batches',
      api: createBatchesApi(workspace.client),
      readPermission: 'batches.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {batchesByProductId: computed});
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
      batch => `${batch.expiresOn ?? NO_EXPIRY_SORT_KEY} ${batch.searchKey}`,
    );
  }
}
