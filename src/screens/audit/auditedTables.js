import {ROUTES} from '../../navigation/routeNames';
import {getDocumentRouteName} from '../stock/getDocumentRouteName';

const linkToRecord = routeName => entry => [routeName, {id: entry.recordId}];
const linkToParent = routeName => entry => [routeName, {id: entry.parentId}];

/** `getRoute(entry)` returns the `[routeName, params]` that show an audit entry's record. */
export const AUDITED_TABLES = {
  customers: {
    icon: 'hospital-building',
    tone: 'info',
    getRoute: linkToRecord(ROUTES.customerDetail),
  },
  contacts: {
    icon: 'card-account-phone-outline',
    tone: 'info',
    getRoute: linkToParent(ROUTES.customerDetail),
  },
  touchpoints: {
    icon: 'message-text-outline',
    tone: 'info',
    getRoute: linkToParent(ROUTES.customerDetail),
  },
  opportunities: {
    icon: 'target',
    tone: 'info',
    getRoute: linkToRecord(ROUTES.opportunityForm),
  },
  partners: {
    icon: 'handshake-outline',
    tone: 'accent',
    getRoute: linkToRecord(ROUTES.partnerDetail),
  },
  products: {
    icon: 'tag-outline',
    tone: 'info',
    getRoute: linkToRecord(ROUTES.productDetail),
  },
  certificates: {
    icon: 'certificate-outline',
    tone: 'warning',
    getRoute: linkToRecord(ROUTES.certificateDetail),
  },
  orders: {
    icon: 'clipboard-text-outline',
    tone: 'info',
    getRoute: linkToRecord(ROUTES.orderDetail),
  },
  batches: {
    icon: 'package-variant-closed',
    tone: 'accent',
    getRoute: linkToRecord(ROUTES.batchDetail),
  },
  stock_documents: {
    icon: 'swap-vertical',
    tone: 'accent',
    getRoute: ({changes, recordId}) => [
      getDocumentRouteName(changes.reason.to),
      {id: recordId},
    ],
  },
  payments: {
    icon: 'cash',
    tone: 'success',
    getRoute: linkToParent(ROUTES.orderDetail),
  },
  credit_notes: {
    icon: 'cash-refund',
    tone: 'success',
    getRoute: linkToParent(ROUTES.orderDetail),
  },
  service_tickets: {
    icon: 'headset',
    tone: 'warning',
    getRoute: linkToRecord(ROUTES.ticketDetail),
  },
  // An image is uploaded before it belongs to a record.
  media: {icon: 'image-outline', tone: 'neutral'},
  users: {
    icon: 'account-outline',
    tone: 'neutral',
    getRoute: linkToRecord(ROUTES.memberDetail),
  },
  invites: {
    icon: 'ticket-account',
    tone: 'neutral',
    getRoute: () => [ROUTES.team],
  },
  companies: {
    icon: 'domain',
    tone: 'neutral',
    getRoute: () => [ROUTES.companyProfile],
  },
};
