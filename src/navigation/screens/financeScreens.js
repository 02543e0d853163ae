import {FinanceScreen} from '../../screens/finance/FinanceScreen';
import {ROUTES} from '../routeNames';

export const financeScreens = [
  {
    name: ROUTES.finance,
    path: 'finance',
    permission: 'payments.read',
    component: FinanceScreen,
  },
];
