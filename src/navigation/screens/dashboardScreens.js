import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {ROUTES} from '../routeNames';

export const dashboardTab = {
  name: ROUTES.dashboard,
  path: 'dashboard',
  permission: 'company.read',
  component: DashboardScreen,
  labelKey: 'common.tabs.dashboard',
  icon: 'view-dashboard-outline',
  selectedIcon: 'view-dashboard',
};
