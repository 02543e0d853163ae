import {OrderDetailScreen} from '../../screens/orders/OrderDetailScreen';
import {OrderEditorScreen} from '../../screens/orders/OrderEditorScreen';
import {OrderListScreen} from '../../screens/orders/OrderListScreen';
import {ShareOrderScreen} from '../../screens/orders/ShareOrderScreen';
import {ROUTES} from '../routeNames';

export const orderTab = {
  name: ROUTES.orderList,
  path: 'orders',
  permission: 'orders.read',
  component: OrderListScreen,
  labelKey: 'common.tabs.orders',
  icon: 'clipboard-text-outline',
  selectedIcon: 'clipboard-text',
};

export const orderScreens = [
  {
    name: ROUTES.orderEditor,
    path: 'orders/editor',
    permission: 'orders.write',
    component: OrderEditorScreen,
  },
  {
    name: ROUTES.orderDetail,
    path: 'orders/:id',
    permission: 'orders.read',
    component: OrderDetailScreen,
    storeNames: ['users', 'orders', 'products', 'payments'],
  },
  {
    name: ROUTES.shareOrder,
    path: 'orders/:id/share',
    permission: 'orders.read',
    component: ShareOrderScreen,
  },
];
