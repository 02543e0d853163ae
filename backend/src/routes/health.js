import {checkHealth} from '../services/common/checkHealth.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    permission: null,
    status: 204,
    handler: checkHealth,
  },
];
