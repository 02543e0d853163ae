import {accountRoutes} from './accounts.js';
import {auditRoutes} from './audit.js';
import {certificateRoutes} from './certificates.js';
import {customerRoutes} from './customers.js';
import {dashboardRoutes} from './dashboard.js';
import {exportRoutes} from './exports.js';
import {financeRoutes} from './finance.js';
import {fulfilmentRoutes} from './fulfilment.js';
import {healthRoutes} from './health.js';
import {importRoutes} from './imports.js';
import {listExportRoutes} from './listExports.js';
import {mediaRoutes} from './media.js';
import {operationRoutes} from './operations.js';
import {opportunityRoutes} from './opportunities.js';
import {orderRoutes} from './orders.js';
import {partnerRoutes} from './partners.js';
import {periodExportRoutes} from './periodExports.js';
import {productRoutes} from './products.js';
import {reportRoutes} from './reports.js';
import {stockRoutes} from './stock.js';
import {teamRoutes} from './team.js';
import {ticketRoutes} from './tickets.js';
import {touchpointRoutes} from './touchpoints.js';

/** @type {import('../http/createRouter.js').Route[]} */
export const routes = [
  ...healthRoutes,
  ...accountRoutes,
  ...operationRoutes,
  ...teamRoutes,
  ...customerRoutes,
  ...partnerRoutes,
  ...productRoutes,
  ...certificateRoutes,
  ...orderRoutes,
  ...fulfilmentRoutes,
  ...stockRoutes,
  ...financeRoutes,
  ...dashboardRoutes,
  ...touchpointRoutes,
  ...opportunityRoutes,
  ...ticketRoutes,
  ...mediaRoutes,
  ...auditRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...listExportRoutes,
  ...periodExportRoutes,
  ...reportRoutes,
];
