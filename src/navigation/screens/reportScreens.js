import {RankingScreen} from '../../screens/reports/RankingScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import {SalesEntriesScreen} from '../../screens/reports/SalesEntriesScreen';
import {ROUTES} from '../routeNames';

export const reportScreens = [
  {
    name: ROUTES.reports,
    path: 'reports',
    permission: 'orders.read',
    component: ReportsScreen,
  },
  {
    name: ROUTES.ranking,
    path: 'reports/:name',
    permission: 'orders.read',
    component: RankingScreen,
  },
  {
    name: ROUTES.salesEntries,
    path: 'sales',
    permission: 'orders.read',
    component: SalesEntriesScreen,
  },
];
