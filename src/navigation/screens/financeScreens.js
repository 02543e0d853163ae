import {CounterpartyBalanceScreen} from '../../screens/finance/CounterpartyBalanceScreen';
import {FinanceScreen} from '../../screens/finance/FinanceScreen';
import {StatementScreen} from '../../screens/finance/StatementScreen';
import {TransferFormScreen} from '../../screens/finance/TransferFormScreen';
import {ROUTES} from '../routeNames';

export const financeScreens = [
  {
    name: ROUTES.finance,
    path: 'finance',
    permission: 'payments.read',
    component: FinanceScreen,
  },
  {
    name: ROUTES.counterpartyBalance,
    path: 'balances/:id',
    section: 'finance',
    permission: 'payments.read',
    component: CounterpartyBalanceScreen,
  },
  {
    name: ROUTES.statement,
    path: 'statements/:id',
    section: 'finance',
    permission: 'payments.read',
    component: StatementScreen,
  },
  {
    name: ROUTES.transferForm,
    path: 'finance/transfer',
    permission: 'payments.write',
    component: TransferFormScreen,
  },
];
