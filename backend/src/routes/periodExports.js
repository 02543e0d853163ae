import {
  auditEntryExportQuery,
  periodExportQuery,
  stockMoveExportQuery,
} from '../schemas/exportFilters.js';
import {exportAuditEntries} from '../services/exports/exportAuditEntries.js';
import {
  exportPayments,
  exportStatement,
} from '../services/exports/financeExports.js';
import {exportPeriodOrders} from '../services/exports/orderExports.js';
import {exportTouchpoints} from '../services/exports/pipelineExports.js';
import {exportStockMoves} from '../services/exports/stockExports.js';
import {
  exportInspectionRecords,
  exportOutboundRecords,
  exportPurchaseRecords,
  exportReturnRecords,
  exportSalesRecords,
} from '../services/exports/tradeRecordExports.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

const periodRoute = {
  method: 'get',
  query: periodExportQuery,
  fileType: XLSX_MEDIA_TYPE,
};
const tradeRecordRoute = {...periodRoute, permission: 'stock.read'};

export const periodExportRoutes = [
  {
    ...tradeRecordRoute,
    path: '/exports/purchase-records',
    summary: 'Export the purchase records of a period',
    handler: exportPurchaseRecords,
  },
  {
    ...tradeRecordRoute,
    path: '/exports/inspection-records',
    summary: 'Export the incoming inspection records of a period',
    handler: exportInspectionRecords,
  },
  {
    ...tradeRecordRoute,
    path: '/exports/sales-records',
    summary: 'Export the sales records of a period',
    handler: exportSalesRecords,
  },
  {
    ...tradeRecordRoute,
    path: '/exports/outbound-records',
    summary: 'Export the outbound review records of a period',
    handler: exportOutboundRecords,
  },
  {
    ...tradeRecordRoute,
    path: '/exports/return-records',
    summary: 'Export the return records of a period',
    handler: exportReturnRecords,
  },
  {
    ...periodRoute,
    path: '/exports/orders',
    summary: 'Export the orders created in a period, and their lines',
    permission: 'orders.read',
    handler: exportPeriodOrders,
  },
  {
    ...periodRoute,
    path: '/exports/stock-moves',
    summary: 'Export stock moves',
    permission: 'stock.read',
    query: stockMoveExportQuery,
    handler: exportStockMoves,
  },
  {
    ...periodRoute,
    path: '/exports/payments',
    summary: 'Export the payments of a period',
    permission: 'payments.read',
    handler: exportPayments,
  },
  {
    ...periodRoute,
    path: '/exports/statements/:id',
    summary: 'Export the statement of a customer or partner',
    permission: 'payments.read',
    handler: exportStatement,
  },
  {
    ...periodRoute,
    path: '/exports/touchpoints',
    summary: 'Export the touchpoints of a period',
    permission: 'pipeline.read',
    handler: exportTouchpoints,
  },
  {
    ...periodRoute,
    path: '/exports/audit-entries',
    summary: 'Export the audit log',
    permission: 'audit.read',
    query: auditEntryExportQuery,
    handler: exportAuditEntries,
  },
];
