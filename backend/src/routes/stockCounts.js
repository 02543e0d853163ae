import {createPageResponse, listQuery} from '../schemas/common.js';
import {
  stockCountBody,
  stockCountResponse,
  stockCountSummaryResponse,
} from '../schemas/stockCounts.js';
import {postStockCount} from '../services/stock/postStockCount.js';
import {
  getStockCount,
  listStockCounts,
} from '../services/stock/stockCountQueries.js';

export const stockCountRoutes = [
  {
    method: 'get',
    path: '/stock-counts',
    summary: 'List stock counts',
    permission: 'stock.read',
    query: listQuery,
    response: createPageResponse(stockCountSummaryResponse),
    handler: listStockCounts,
  },
  {
    method: 'get',
    path: '/stock-counts/:id',
    summary: 'Get a stock count',
    permission: 'stock.read',
    response: stockCountResponse,
    handler: getStockCount,
  },
  {
    method: 'post',
    path: '/stock-counts',
    summary: 'Record a stock count and adjust its differences',
    permission: 'stock.write',
    body: stockCountBody,
    status: 201,
    response: stockCountResponse,
    handler: postStockCount,
  },
];
