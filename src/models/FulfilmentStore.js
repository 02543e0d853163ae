import {createFulfilmentApi} from '../services/api/fulfilmentApi';
import {fetchAllItems} from '../services/api/resourceApi';
import {createStockDocumentsApi} from '../services/api/stockApi';

/** Receipts, shipments and returns, and the documents that record them. */
export class FulfilmentStore {
  constructor(workspace) {
    this.workspace = workspace;
    this.api = createFulfilmentApi(workspace.client);
    this.documentsApi = createStockDocumentsApi(workspace.client);
  }

  /** Never cached: a proposal holds only for the stock of the moment. */
  async fetchShipmentProposal(orderId) {
    this.workspace.sync.assertOnline();
    return this.api.getShipmentProposal(orderId);
  }

  async fetchReturnableBatches(orderId) {
    this.workspace.sync.assertOnline();
    return this.api.listReturnableBatches(orderId);
  }

  /** Resolves to undefined on failure: the shipment itself is already saved. */
  async findLatestShipment(orderId) {
    const page = await this.documentsApi
      .listRecords({orderId, reason: 'ship', sort: 'newest', limit: 1})
      .catch(() => null);
    return page?.items[0];
  }

  getOrderDocumentsQuery(orderId) {
    return {
      key: `orders/${orderId}/stockDocuments`,
      fetch: () =>
        fetchAllItems(cursor =>
          this.documentsApi.listRecords({orderId, cursor}),
        ),
    };
  }

  getDocumentQuery(id) {
    return {
      key: `stockDocuments/${id}`,
      fetch: () => this.documentsApi.getRecord(id),
    };
  }
}
