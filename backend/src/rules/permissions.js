import {ApiError} from '../errors/ApiError.js';
import {ROLES} from './enums.js';

const ROLES_BY_PERMISSION = {
  'company.read': ROLES,
  'company.write': ['manager'],
  'profile.write': ROLES,
  'team.read': ROLES,
  'team.write': ['manager'],
  'audit.read': ['manager'],
  // The import screen and its templates. Each import needs its own write permission.
  'imports.read': ['manager', 'sales', 'warehouse', 'finance'],

  'customers.read': ['manager', 'sales', 'finance', 'service'],
  'customers.write': ['manager', 'sales'],
  'customers.reassign': ['manager'],
  // Touchpoints and opportunities.
  'pipeline.read': ['manager', 'sales'],
  'pipeline.write': ['manager', 'sales'],
  'repActivity.read': ['manager'],
  'repSales.read': ['manager', 'finance'],

  'products.read': ROLES,
  'products.write': ['manager', 'warehouse'],
  'products.reclassify': ['manager'],
  'partners.read': ['manager', 'warehouse', 'finance'],
  'partners.write': ['manager', 'warehouse'],
  'partners.copyToCustomer': ['manager'],

  'certificates.read': ROLES,
  'certificates.write': ['manager', 'sales', 'warehouse'],
  'certificates.verify': ['manager'],
  'companyCertificates.read': ['manager', 'sales', 'warehouse', 'finance'],
  'companyCertificates.write': ['manager'],
  'customerCertificates.read': ['manager', 'sales', 'finance'],
  'customerCertificates.write': ['manager', 'sales'],
  'partnerCertificates.read': ['manager', 'warehouse', 'finance'],
  'partnerCertificates.write': ['manager', 'warehouse'],
  'productCertificates.read': ROLES,
  'productCertificates.write': ['manager', 'warehouse'],

  'orders.read': ['manager', 'sales', 'warehouse', 'finance'],
  'orders.write': ['manager', 'sales', 'warehouse'],
  'orders.approve': ['manager'],
  'salesOrders.write': ['manager', 'sales'],
  'purchaseOrders.read': ['manager', 'warehouse', 'finance'],
  'purchaseOrders.write': ['manager', 'warehouse'],

  // Batch numbers and dates; quantities need stock.read.
  'batches.read': ['manager', 'warehouse', 'finance', 'service'],
  // A product's saleable and claimed units.
  'saleableStock.read': ['manager', 'sales', 'warehouse', 'finance'],
  'stock.read': ['manager', 'warehouse', 'finance'],
  'stock.write': ['manager', 'warehouse'],
  // Recalls, releases and returns without an order.
  'stock.supervise': ['manager'],

  'payments.read': ['manager', 'sales', 'finance'],
  'payments.write': ['manager', 'finance'],

  'tickets.read': ['manager', 'sales', 'service'],
  'tickets.write': ['manager', 'service'],
};

export const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION);

export function getRolesWithPermission(permission) {
  return ROLES_BY_PERMISSION[permission];
}

export function hasPermission(user, permission) {
  return ROLES_BY_PERMISSION[permission].includes(user.role);
}

export function getPermissions(user) {
  return PERMISSIONS.filter(permission => hasPermission(user, permission));
}

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    throw new ApiError(
      'forbidden',
      `role ${user.role} lacks permission ${permission}`,
      {role: user.role, permission},
    );
  }
}

export function canOwnCustomers(user) {
  return user.active && hasPermission(user, 'customers.write');
}

/** Whether the user's permissions apply only to customers that the user owns. */
export function isLimitedToOwnCustomers(user) {
  return user.role === 'sales';
}
