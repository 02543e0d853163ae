import {auditEntryListQuery, auditEntryResponse} from '../schemas/audit.js';
import {createPageResponse} from '../schemas/common.js';
import {listAuditEntries} from '../services/audit/auditQueries.js';

export const auditRoutes = [
  {
    method: 'get',
    path: '/audit-entries',
    summary: 'List who changed what, and when',
    permission: 'audit.read',
    query: auditEntryListQuery,
    response: createPageResponse(auditEntryResponse),
    handler: listAuditEntries,
  },
];
