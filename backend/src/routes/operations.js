import {
  operationStatusQuery,
  operationStatusResponse,
} from '../schemas/operations.js';
import {getOperationStatus} from '../services/common/getOperationStatus.js';

export const operationRoutes = [
  {
    method: 'get',
    path: '/operation-status',
    summary: 'Check whether a write that got no response was applied',
    permission: 'company.read',
    query: operationStatusQuery,
    response: operationStatusResponse,
    handler: getOperationStatus,
  },
];
