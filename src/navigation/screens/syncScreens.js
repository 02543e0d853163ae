import {SyncStatusScreen} from '../../screens/sync/SyncStatusScreen';
import {UnsentChangeScreen} from '../../screens/sync/UnsentChangeScreen';
import {ROUTES} from '../routeNames';

export const syncScreens = [
  {
    name: ROUTES.syncStatus,
    path: 'sync',
    section: 'more',
    permission: 'company.read',
    component: SyncStatusScreen,
  },
  {
    name: ROUTES.unsentChange,
    path: 'sync/:id',
    section: 'more',
    permission: 'company.read',
    component: UnsentChangeScreen,
  },
];
