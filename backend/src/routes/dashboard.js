import {dashboardQuery, dashboardResponse} from '../schemas/dashboard.js';
import {getDashboard} from '../services/dashboard/getDashboard.js';

export const dashboardRoutes = [
  {
    method: 'get',
    path: '/dashboard',
    summary: "Get the Dashboard figures within the user's reach",
    permission: 'company.read',
    query: dashboardQuery,
    response: dashboardResponse,
    handler: getDashboard,
  },
];
