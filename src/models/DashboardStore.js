import {createDashboardApi} from '../services/api/dashboardApi';

export class DashboardStore {
  constructor(workspace) {
    this.api = createDashboardApi(workspace.client);
  }

  getFiguresQuery() {
    return {key: 'dashboard', fetch: () => this.api.getDashboard()};
  }
}
