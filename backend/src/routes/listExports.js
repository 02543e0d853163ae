import {selectionBody} from '../schemas/exportFilters.js';
import {languageQuery} from '../schemas/exports.js';
import {exportCertificates} from '../services/exports/exportCertificates.js';
import {exportStockCounts} from '../services/exports/exportStockCounts.js';
import {exportTeam} from '../services/exports/exportTeam.js';
import {exportTickets} from '../services/exports/exportTickets.js';
import {exportBalances} from '../services/exports/financeExports.js';
import {
  exportSelectedCustomers,
  exportSelectedPartners,
  exportSelectedProducts,
} from '../services/exports/masterLists.js';
import {exportOrders} from '../services/exports/orderExports.js';
import {
  exportFollowUps,
  exportOpportunities,
} from '../services/exports/pipelineExports.js';
import {exportStock} from '../services/exports/stockExports.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

// A device searches and filters these lists itself, so it sends the ids of the
// rows that it shows. They do not fit in a URL.
const selectionRoute = {
  method: 'post',
  isReadOnly: true,
  query: languageQuery,
  body: selectionBody,
  fileType: XLSX_MEDIA_TYPE,
};

export const listExportRoutes = [
  {
    ...selectionRoute,
    path: '/exports/products',
    summary: 'Export selected products',
    permission: 'products.read',
    handler: exportSelectedProducts,
  },
  {
    ...selectionRoute,
    path: '/exports/customers',
    summary: 'Export selected customers',
    permission: 'customers.read',
    handler: exportSelectedCustomers,
  },
  {
    ...selectionRoute,
    path: '/exports/partners',
    summary: 'Export selected partners',
    permission: 'partners.read',
    handler: exportSelectedPartners,
  },
  {
    ...selectionRoute,
    path: '/exports/certificates',
    summary: 'Export certificates',
    permission: 'certificates.read',
    handler: exportCertificates,
  },
  {
    ...selectionRoute,
    path: '/exports/orders',
    summary: 'Export orders and their lines',
    permission: 'orders.read',
    handler: exportOrders,
  },
  {
    ...selectionRoute,
    path: '/exports/balances',
    summary: 'Export the receivables or payables of orders',
    permission: 'payments.read',
    handler: exportBalances,
  },
  {
    ...selectionRoute,
    path: '/exports/stock',
    summary: 'Export the stock and batches of products',
    permission: 'stock.read',
    handler: exportStock,
  },
  {
    ...selectionRoute,
    path: '/exports/opportunities',
    summary: 'Export opportunities',
    permission: 'pipeline.read',
    handler: exportOpportunities,
  },
  {
    ...selectionRoute,
    path: '/exports/follow-ups',
    summary: 'Export the follow-ups of customers',
    permission: 'pipeline.read',
    handler: exportFollowUps,
  },
  {
    ...selectionRoute,
    path: '/exports/service-tickets',
    summary: 'Export service tickets',
    permission: 'tickets.read',
    handler: exportTickets,
  },
  {
    ...selectionRoute,
    path: '/exports/users',
    summary: 'Export the team',
    permission: 'team.write',
    handler: exportTeam,
  },
  {
    ...selectionRoute,
    path: '/exports/stock-counts',
    summary: 'Export the lines of stock counts',
    permission: 'stock.read',
    handler: exportStockCounts,
  },
];
