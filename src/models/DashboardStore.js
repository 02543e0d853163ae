import {createDashboardApi} from '../services/api/dashboardApi';

export class DashboardStore {
  constructor(workspace) {
    this.api = createDashboardApi(workspace.client);
  }

  /** Without `month`, the sales are those of the current month. */
  getFiguresQuery(month) {
    return {
      key: month ? `dashboard/${month}` : 'dashboard',
      fetch: () => this.api.getDashboard({month}),
    };
  }
}
