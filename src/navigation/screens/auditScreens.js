import {AuditLogScreen} from '../../screens/audit/AuditLogScreen';
import {ROUTES} from '../routeNames';

export const auditScreens = [
  {
    name: ROUTES.auditLog,
    path: 'audit-log',
    permission: 'audit.read',
    component: AuditLogScreen,
  },
];
