import {languageQuery} from '../schemas/exports.js';
import * as schemas from '../schemas/reports.js';
import {
  exportAgeingReport,
  exportPipelineReport,
  exportSalesReport,
  exportStockReport,
} from '../services/reports/exportReports.js';
import {listSalesEntries} from '../services/reports/listSalesEntries.js';
import {
  getPipelineReport,
  rankLostReasons,
  rankOpportunities,
} from '../services/reports/pipelineReport.js';
import {
  getSalesReport,
  rankSalesByCustomer,
  rankSalesByProduct,
  rankSalesByRep,
  rankSalesBySpecialty,
} from '../services/reports/salesReport.js';
import {
  getStockReport,
  rankBatches,
  rankStockByProduct,
} from '../services/reports/stockReport.js';
import {XLSX_MEDIA_TYPE} from '../spreadsheets/writeWorkbook.js';

const salesRoute = {method: 'get', permission: 'orders.read'};
const pipelineRoute = {method: 'get', permission: 'pipeline.read'};
// Stock values reveal purchase prices.
const stockRoute = {method: 'get', permission: 'purchaseOrders.read'};
const salesRankingRoute = {
  ...salesRoute,
  query: schemas.periodRankingQuery,
  response: schemas.rankingResponse,
};

export const reportRoutes = [
  {
    ...salesRoute,
    path: '/reports/sales',
    summary: 'Get the sales of a period and its trend, net of credit notes',
    query: schemas.periodQuery,
    response: schemas.salesReportResponse,
    handler: getSalesReport,
  },
  {
    ...salesRankingRoute,
    path: '/reports/sales/reps',
    summary: "Rank sales by each customer's current owner",
    permission: 'repSales.read',
    handler: rankSalesByRep,
  },
  {
    ...salesRankingRoute,
    path: '/reports/sales/customers',
    summary: 'Rank sales by customer',
    handler: rankSalesByCustomer,
  },
  {
    ...salesRankingRoute,
    path: '/reports/sales/products',
    summary: 'Rank sales by product',
    handler: rankSalesByProduct,
  },
  {
    ...salesRankingRoute,
    path: '/reports/sales/specialties',
    summary: "Rank sales by each product's current specialty",
    handler: rankSalesBySpecialty,
  },
  {
    ...salesRoute,
    path: '/reports/sales/entries',
    summary: 'List the approvals and credit notes behind a sales figure',
    query: schemas.salesEntryQuery,
    response: schemas.salesEntryPageResponse,
    handler: listSalesEntries,
  },
  {
    ...salesRoute,
    path: '/reports/sales/export',
    summary: 'Export the sales of a period, with a sheet for each breakdown',
    query: schemas.periodExportQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: exportSalesReport,
  },
  {
    ...pipelineRoute,
    path: '/reports/pipeline',
    summary: 'Get the pipeline by stage, and the win rate of a period',
    query: schemas.periodQuery,
    response: schemas.pipelineReportResponse,
    handler: getPipelineReport,
  },
  {
    ...pipelineRoute,
    path: '/reports/pipeline/lost-reasons',
    summary: 'Rank the reasons of the opportunities lost in a period',
    query: schemas.periodRankingQuery,
    response: schemas.rankingResponse,
    handler: rankLostReasons,
  },
  {
    ...pipelineRoute,
    path: '/reports/pipeline/opportunities',
    summary: 'List the opportunities behind a pipeline figure',
    query: schemas.opportunityRankingQuery,
    response: schemas.opportunityRankingResponse,
    handler: rankOpportunities,
  },
  {
    ...pipelineRoute,
    path: '/reports/pipeline/export',
    summary: 'Export the pipeline by stage and the lost reasons',
    query: schemas.periodExportQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: exportPipelineReport,
  },
  {
    ...stockRoute,
    path: '/reports/stock',
    summary: 'Get the value of stock at cost, by time to expiry',
    response: schemas.stockReportResponse,
    handler: getStockReport,
  },
  {
    ...stockRoute,
    path: '/reports/stock/products',
    summary: 'Rank products by the value of their stock',
    query: schemas.rankingQuery,
    response: schemas.rankingResponse,
    handler: rankStockByProduct,
  },
  {
    ...stockRoute,
    path: '/reports/stock/batches',
    summary: 'List the batches behind a stock value',
    query: schemas.batchRankingQuery,
    response: schemas.batchRankingResponse,
    handler: rankBatches,
  },
  {
    ...stockRoute,
    path: '/reports/stock/export',
    summary: 'Export the value of stock by time to expiry and by product',
    query: languageQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: exportStockReport,
  },
  {
    method: 'get',
    path: '/reports/ageing/export',
    summary: 'Export the ageing of each customer or supplier',
    permission: 'payments.read',
    query: schemas.ageingExportQuery,
    fileType: XLSX_MEDIA_TYPE,
    handler: exportAgeingReport,
  },
];
