import {createPageResponse} from '../schemas/common.js';
import {
  batchListQuery,
  batchWithActionsResponse,
  stockMoveListQuery,
  stockMoveResponse,
} from '../schemas/stock.js';
import {
  stockDocumentListQuery,
  stockDocumentResponse,
} from '../schemas/stockDocuments.js';
import {
  getStockDocument,
  listStockDocuments,
} from '../services/stock/stockDocumentQueries.js';
import {
  getBatch,
  getStockMove,
  listBatches,
  listStockMoves,
} from '../services/stock/stockQueries.js';
import {batchActionRoutes} from './batchActions.js';
import {stockCountRoutes} from './stockCounts.js';

export const stockRoutes = [
  {
    method: 'get',
    path: '/batches',
    summary: 'List batches',
    permission: 'batches.read',
    query: batchListQuery,
    response: createPageResponse(batchWithActionsResponse),
    handler: listBatches,
  },
  {
    method: 'get',
    path: '/batches/:id',
    summary: 'Get a batch',
    permission: 'batches.read',
    response: batchWithActionsResponse,
    handler: getBatch,
  },
  ...batchActionRoutes,
  ...stockCountRoutes,
  {
    method: 'get',
    path: '/stock-moves',
    summary: 'List stock moves',
    permission: 'stock.read',
    query: stockMoveListQuery,
    response: createPageResponse(stockMoveResponse),
    handler: listStockMoves,
  },
  {
    method: 'get',
    path: '/stock-moves/:id',
    summary: 'Get a stock move',
    permission: 'stock.read',
    response: stockMoveResponse,
    handler: getStockMove,
  },
  {
    method: 'get',
    path: '/stock-documents',
    summary: 'List receipts, shipments and other stock documents',
    permission: 'orders.read',
    query: stockDocumentListQuery,
    response: createPageResponse(stockDocumentResponse),
    handler: listStockDocuments,
  },
  {
    method: 'get',
    path: '/stock-documents/:id',
    summary: 'Get a stock document',
    permission: 'orders.read',
    response: stockDocumentResponse,
    handler: getStockDocument,
  },
];
