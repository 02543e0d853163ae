import {FinanceScreen} from '../../screens/finance/FinanceScreen';
import {MonthlySalesScreen} from '../../screens/finance/MonthlySalesScreen';
import {ROUTES} from '../routeNames';

export const financeScreens = [
  {
    name: ROUTES.finance,
    path: 'finance',
    permission: 'payments.read',
    component: FinanceScreen,
  },
  {
    name: ROUTES.monthlySales,
    path: 'sales',
    permission: 'orders.read',
    component: MonthlySalesScreen,
  },
];
