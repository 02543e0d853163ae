import {ContactFormScreen} from '../../screens/customers/ContactFormScreen';
import {CustomerDetailScreen} from '../../screens/customers/CustomerDetailScreen';
import {CustomerFormScreen} from '../../screens/customers/CustomerFormScreen';
import {CustomerListScreen} from '../../screens/customers/CustomerListScreen';
import {FollowUpsScreen} from '../../screens/touchpoints/FollowUpsScreen';
import {TouchpointFormScreen} from '../../screens/touchpoints/TouchpointFormScreen';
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
    storeNames: [
      'users',
      'customers',
      'contacts',
      'touchpoints',
      'opportunities',
      'orders',
      'payments',
    ],
  },
  {
    name: ROUTES.contactForm,
    path: 'contacts/form',
    section: 'customers',
    permission: 'customers.write',
    component: ContactFormScreen,
  },
  {
    name: ROUTES.touchpointForm,
    path: 'touchpoints/form',
    section: 'customers',
    permission: 'pipeline.write',
    component: TouchpointFormScreen,
  },
  {
    name: ROUTES.followUps,
    path: 'follow-ups',
    section: 'customers',
    permission: 'pipeline.read',
    component: FollowUpsScreen,
    storeNames: ['customers', 'touchpoints'],
  },
];
