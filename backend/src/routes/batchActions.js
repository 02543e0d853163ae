import {getBatchActionPermission} from '../rules/batchActions.js';
import {
  batchActionBody,
  batchDatesBody,
  batchQtyBody,
  batchTraceResponse,
  customerReturnBody,
  supplierReturnBody,
} from '../schemas/batchActions.js';
import {languageQuery} from '../schemas/exports.js';
import {batchWithActionsResponse} from '../schemas/stock.js';
import {
  holdBatch,
  recallBatch,
  releaseBatch,
} from '../services/stock/batchHolds.js';
import {correctBatchDates} from '../services/stock/correctBatchDates.js';
import {exportBatchTrace} from '../services/exports/exportBatchTrace.js';
import {releaseQuarantine} from '../services/stock/releaseQuarantine.js';
import {disposeOfBatch} from '../services/stock/removeBatchStock.js';
import {
  receiveCustomerReturn,
  returnToSupplier,
} from '../services/stock/returnsWithoutOrder.js';
import {traceBatch} from '../services/stock/traceBatch.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

export const batchActionRoutes = [
  {
    method: 'get',
    path: '/batches/:id/trace',
    summary: 'Trace a batch to its suppliers and customers',
    permission: 'batches.read',
    response: batchTraceResponse,
    handler: traceBatch,
  },
  {
    method: 'get',
    path: '/batches/:id/trace-export',
    summary: 'Export the customers that received a batch',
    permission: 'stock.read',
    query: languageQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: exportBatchTrace,
  },
  {
    method: 'post',
    path: '/batches/:id/hold',
    summary: 'Stop a batch from being shipped',
    permission: getBatchActionPermission('hold'),
    body: batchActionBody,
    response: batchWithActionsResponse,
    handler: holdBatch,
  },
  {
    method: 'post',
    path: '/batches/:id/recall',
    summary: 'Recall a batch, with every serial number of its batch number',
    permission: getBatchActionPermission('recall'),
    body: batchActionBody,
    response: batchWithActionsResponse,
    handler: recallBatch,
  },
  {
    method: 'post',
    path: '/batches/:id/release',
    summary: 'Lift a hold or a recall',
    permission: getBatchActionPermission('release'),
    body: batchActionBody,
    response: batchWithActionsResponse,
    handler: releaseBatch,
  },
  {
    method: 'post',
    path: '/batches/:id/release-quarantine',
    summary: 'Release returned units from quarantine',
    permission: getBatchActionPermission('release_quarantine'),
    body: batchQtyBody,
    response: batchWithActionsResponse,
    handler: releaseQuarantine,
  },
  {
    method: 'post',
    path: '/batches/:id/dispose',
    summary: 'Dispose of units, quarantined ones first',
    permission: getBatchActionPermission('dispose'),
    body: batchQtyBody,
    response: batchWithActionsResponse,
    handler: disposeOfBatch,
  },
  {
    method: 'post',
    path: '/batches/:id/correct-dates',
    summary: 'Correct a mistyped production or expiry date',
    permission: getBatchActionPermission('correct_dates'),
    body: batchDatesBody,
    response: batchWithActionsResponse,
    handler: correctBatchDates,
  },
  {
    method: 'post',
    path: '/batches/:id/return-to-supplier',
    summary: 'Return units to a supplier, with no order or credit',
    permission: getBatchActionPermission('return_to_supplier'),
    body: supplierReturnBody,
    response: batchWithActionsResponse,
    handler: returnToSupplier,
  },
  {
    method: 'post',
    path: '/customer-returns',
    summary: 'Take goods back from a customer, with no order or credit',
    permission: 'stock.supervise',
    body: customerReturnBody,
    response: batchWithActionsResponse,
    handler: receiveCustomerReturn,
  },
];
