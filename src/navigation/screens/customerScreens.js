import {CustomerDetailScreen} from '../../screens/customers/CustomerDetailScreen';
import {CustomerFormScreen} from '../../screens/customers/CustomerFormScreen';
import {CustomerListScreen} from '../../screens/customers/CustomerListScreen';
import {ROUTES} from '../routeNames';

export const customerTab = {
  name: ROUTES.customerList,
  path: 'customers',
  permission: 'customers.read',
  component: CustomerListScreen,
  labelKey: 'common.tabs.customers',
  icon: 'account-group-outline',
  selectedIcon: 'account-group',
};

export const customerScreens = [
  {
    name: ROUTES.customerForm,
    path: 'customers/form',
    permission: 'customers.write',
    component: CustomerFormScreen,
  },
  {
    name: ROUTES.customerDetail,
    path: 'customers/:id',
    permission: 'customers.read',
    component: CustomerDetailScreen,
  },
];
