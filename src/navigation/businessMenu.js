import {ROUTES} from './routeNames';

/** The lists without a tab: under More on a phone, in the sidebar on a desktop. */
export const BUSINESS_MENU = [
  {
    routeName: ROUTES.opportunityBoard,
    permission: 'pipeline.read',
    labelKey: 'settings.menu.opportunities',
    icon: 'target',
    tone: 'info',
  },
  {
    routeName: ROUTES.ticketList,
    permission: 'tickets.read',
    labelKey: 'tickets.title',
    icon: 'headset',
    tone: 'info',
  },
  {
    routeName: ROUTES.productList,
    permission: 'products.read',
    labelKey: 'settings.menu.products',
    icon: 'tag-outline',
    tone: 'info',
  },
  {
    routeName: ROUTES.partnerList,
    permission: 'partners.read',
    labelKey: 'settings.menu.partners',
    icon: 'handshake-outline',
    tone: 'accent',
  },
  {
    routeName: ROUTES.certificateList,
    permission: 'certificates.read',
    labelKey: 'settings.menu.certificates',
    icon: 'certificate-outline',
    tone: 'warning',
  },
  {
    routeName: ROUTES.finance,
    permission: 'payments.read',
    labelKey: 'settings.menu.finance',
    icon: 'cash-multiple',
    tone: 'success',
  },
  {
    routeName: ROUTES.reports,
    permission: 'orders.read',
    labelKey: 'reports.title',
    icon: 'chart-box-outline',
    tone: 'accent',
  },
  {
    routeName: ROUTES.auditLog,
    permission: 'audit.read',
    labelKey: 'audit.title',
    icon: 'history',
    tone: 'neutral',
  },
  {
    routeName: ROUTES.importData,
    permission: 'imports.read',
    labelKey: 'imports.title',
    icon: 'file-excel-outline',
    tone: 'success',
  },
  {
    routeName: ROUTES.exportData,
    permission: 'orders.read',
    labelKey: 'exporting.title',
    icon: 'tray-arrow-down',
    tone: 'success',
  },
];
