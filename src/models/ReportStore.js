import {createReportsApi} from '../services/api/reportsApi';

const TOP_ROW_COUNT = 8;
const PAGE_SIZE = 50;

/** Reports come from the server, so they reach further back than the record caches. */
export class ReportStore {
  constructor(workspace) {
    this.api = createReportsApi(workspace.client);
  }

  /** `name` is sales, pipeline or stock. */
  getReportQuery(name, period) {
    return {
      key: `reports/${name}/${period ?? 'today'}`,
      fetch: () => this.api.getReport(name, {period}),
    };
  }

  getListQuery(path, filters, limit = PAGE_SIZE) {
    return {
      key: `reports/${path}/${limit}/${JSON.stringify(filters)}`,
      fetch: (cursor = filters.cursor) =>
        this.api.getPage(path, {...filters, cursor, limit}),
    };
  }

  getTopRowsQuery(path, period) {
    return this.getListQuery(path, {period}, TOP_ROW_COUNT);
  }
}
