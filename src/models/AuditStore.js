import {createAuditApi} from '../services/api/auditApi';

const PAGE_SIZE = 30;

export class AuditStore {
  constructor(workspace) {
    this.api = createAuditApi(workspace.client);
  }

  getEntriesQuery(filters) {
    return {
      key: `auditEntries/${JSON.stringify(filters)}`,
      fetch: cursor =>
        this.api.listRecords({
          ...filters,
          cursor,
          sort: 'newest',
          limit: PAGE_SIZE,
        }),
    };
  }
}
