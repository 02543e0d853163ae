import {accountRoutes} from './accounts.js';
import {certificateRoutes} from './certificates.js';
import {customerRoutes} from './customers.js';
import {dashboardRoutes} from './dashboard.js';
import {financeRoutes} from './finance.js';
import {fulfilmentRoutes} from './fulfilment.js';
import {healthRoutes} from './health.js';
import {orderRoutes} from './orders.js';
import {partnerRoutes} from './partners.js';
import {productRoutes} from './products.js';
import {stockRoutes} from './stock.js';
import {teamRoutes} from './team.js';

/** @type {import('../http/createRouter.js').Route[]} */
export const routes = [
  ...healthRoutes,
  ...accountRoutes,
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
];
