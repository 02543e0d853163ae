import {languageQuery} from '../schemas/exports.js';
import {
  importBody,
  importQuery,
  importResponse,
  templateParams,
} from '../schemas/imports.js';
import {getImportTemplate} from '../services/imports/getImportTemplate.js';
import {importCustomers} from '../services/imports/importCustomers.js';
import {importOpeningBalances} from '../services/imports/importOpeningBalances.js';
import {importOpeningStock} from '../services/imports/importOpeningStock.js';
import {importPartners} from '../services/imports/importPartners.js';
import {importProducts} from '../services/imports/importProducts.js';
import {MAX_FILE_BYTES} from '../spreadsheets/limits.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

const importRoute = {
  method: 'post',
  query: importQuery,
  body: importBody,
  maxFileBytes: MAX_FILE_BYTES,
  response: importResponse,
};

export const importRoutes = [
  {
    ...importRoute,
    path: '/imports/products',
    summary: 'Import products and their registrations',
    permission: 'products.write',
    handler: importProducts,
  },
  {
    ...importRoute,
    path: '/imports/customers',
    summary: 'Import customers with their contacts and certificates',
    permission: 'customers.write',
    handler: importCustomers,
  },
  {
    ...importRoute,
    path: '/imports/partners',
    summary: 'Import partners and their certificates',
    permission: 'partners.write',
    handler: importPartners,
  },
  {
    ...importRoute,
    path: '/imports/opening-stock',
    summary: 'Import the batches in stock',
    permission: 'stock.write',
    handler: importOpeningStock,
  },
  {
    ...importRoute,
    path: '/imports/opening-balances',
    summary: 'Import receivables and payables from before Lotwise',
    permission: 'payments.write',
    handler: importOpeningBalances,
  },
  {
    method: 'get',
    path: '/imports/:resource/template',
    summary: 'Get an empty workbook for an import',
    permission: 'imports.read',
    params: templateParams,
    query: languageQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: getImportTemplate,
  },
];
