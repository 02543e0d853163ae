import {
  customerExportQuery,
  partnerExportQuery,
  productExportQuery,
} from '../schemas/exports.js';
import {
  exportCustomers,
  exportPartners,
  exportProducts,
} from '../services/exports/masterLists.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

const exportRoute = {method: 'get', fileType: XLSX_MEDIA_TYPE};

export const exportRoutes = [
  {
    ...exportRoute,
    path: '/exports/products',
    summary: 'Export products and their registrations',
    permission: 'products.read',
    query: productExportQuery,
    handler: exportProducts,
  },
  {
    ...exportRoute,
    path: '/exports/customers',
    summary: 'Export customers with their contacts and certificates',
    permission: 'customers.read',
    query: customerExportQuery,
    handler: exportCustomers,
  },
  {
    ...exportRoute,
    path: '/exports/partners',
    summary: 'Export partners and their certificates',
    permission: 'partners.read',
    query: partnerExportQuery,
    handler: exportPartners,
  },
];
