import {ExportScreen} from '../../screens/exporting/ExportScreen';
import {ROUTES} from '../routeNames';

export const exportScreens = [
  {
    name: ROUTES.exportData,
    path: 'export',
    permission: 'orders.read',
    component: ExportScreen,
  },
];
