import {ImportFileScreen} from '../../screens/imports/ImportFileScreen';
import {ImportScreen} from '../../screens/imports/ImportScreen';
import {ROUTES} from '../routeNames';

export const importScreens = [
  {
    name: ROUTES.importData,
    path: 'import',
    permission: 'imports.read',
    component: ImportScreen,
  },
  {
    name: ROUTES.importFile,
    path: 'import/:resource',
    permission: 'imports.read',
    component: ImportFileScreen,
  },
];
