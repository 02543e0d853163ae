import {ROUTES} from '../../navigation/routeNames';

/** The label of a shortcut is the text `dashboard.shortcuts.<name>`. */
const SHORTCUT_BY_NAME = {
  logVisit: {icon: 'map-marker-check', routeName: ROUTES.touchpointForm},
  newCustomer: {icon: 'account-plus', routeName: ROUTES.customerForm},
  newSale: {
    icon: 'file-document-plus',
    routeName: ROUTES.orderEditor,
    params: {kind: 'sales'},
  },
  newPurchase: {
    icon: 'cart-plus',
    routeName: ROUTES.orderEditor,
    params: {kind: 'purchase'},
  },
  scan: {icon: 'barcode-scan', routeName: ROUTES.scanBatch},
  receive: {
    icon: 'tray-arrow-down',
    routeName: ROUTES.orderList,
    params: {kind: 'purchase', status: 'approved'},
  },
  ship: {
    icon: 'truck',
    routeName: ROUTES.orderList,
    params: {kind: 'sales', status: 'approved'},
  },
  collect: {
    icon: 'cash-plus',
    routeName: ROUTES.finance,
    params: {kind: 'sales'},
  },
  pay: {
    icon: 'cash-minus',
    routeName: ROUTES.finance,
    params: {kind: 'purchase'},
  },
  newTicket: {icon: 'wrench', routeName: ROUTES.ticketForm},
  tickets: {icon: 'headset', routeName: ROUTES.ticketList},
  customers: {icon: 'account-search', routeName: ROUTES.customerList},
  partners: {icon: 'handshake', routeName: ROUTES.partnerList},
  products: {icon: 'tag', routeName: ROUTES.productList},
};

const SHORTCUT_NAMES_BY_ROLE = {
  manager: ['logVisit', 'newSale', 'newPurchase', 'collect', 'scan'],
  sales: ['logVisit', 'newSale', 'newCustomer', 'products'],
  warehouse: ['receive', 'ship', 'newPurchase', 'scan'],
  finance: ['collect', 'pay', 'customers', 'partners'],
  service: ['newTicket', 'tickets', 'products', 'scan'],
};

export function getShortcuts(role) {
  return SHORTCUT_NAMES_BY_ROLE[role].map(name => ({
    name,
    ...SHORTCUT_BY_NAME[name],
  }));
}
