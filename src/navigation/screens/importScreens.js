import {ImportScreen} from '../../screens/imports/ImportScreen';
import {ROUTES} from '../routeNames';

export const importScreens = [
  {
    name: ROUTES.importData,
    path: 'import',
    permission: 'imports.read',
    component: ImportScreen,
  },
];
