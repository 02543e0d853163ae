import {TEST_LOGINS, TEST_PASSWORD} from '../../../dev/testLogins.mjs';
import {anonymous, createApiClient} from '../../support/api.mjs';

export function getDemoCredentials(role) {
  const {email} = TEST_LOGINS.find(login => login.role === role);
  return {email, password: TEST_PASSWORD};
}

const allowsAction = action => record => record.allowedActions.includes(action);

// The resource, its filters and a further condition of each record.
const SELECTOR_BY_NAME = {
  customer: ['/customers', {q: '杭州滨江人民医院'}],
  opportunity: ['/opportunities', {stage: 'quoted'}],
  partner: ['/partners', {q: '苏州安捷'}],
  product: ['/products', {isLowStock: true}],
  certificate: ['/certificates', {}, ({imageKeys}) => imageKeys.length > 0],
  unverifiedCertificate: ['/certificates', {}, ({verifiedAt}) => !verifiedAt],
  draftSale: ['/orders', {kind: 'sales', status: 'draft'}],
  blockedSale: ['/orders', {status: 'draft', q: '宁波永安'}],
  submittedSale: ['/orders', {kind: 'sales', status: 'submitted'}],
  saleToShip: ['/orders', {status: 'approved'}, allowsAction('ship')],
  purchaseToReceive: ['/orders', {status: 'approved'}, allowsAction('receive')],
  receivedPurchase: [
    '/orders',
    {kind: 'purchase', sort: 'newest'},
    allowsAction('correct'),
  ],
  unpaidSale: [
    '/orders',
    {kind: 'sales', status: 'fulfilled'},
    order => order.balanceFen > 0 && order.lines.length > 0,
  ],
  shipment: ['/stock-documents', {reason: 'ship'}],
  batch: ['/batches', {holdStatus: 'none'}, ({qtyOnHand}) => qtyOnHand > 1],
  recalledBatch: ['/batches', {holdStatus: 'recalled'}],
  stockCount: ['/stock-counts', {}],
  debtor: ['/customers', {}, ({balanceFen}) => balanceFen > 0],
  ticket: ['/service-tickets', {category: 'adverse_event'}],
  salesRep: ['/users', {}, ({role, active}) => role === 'sales' && active],
};

export async function createDemoManager() {
  return createApiClient(
    await anonymous.create('/auth/login', getDemoCredentials('manager')),
  );
}

export async function findDemoRecordId(demoManager, name) {
  const [path, filters, isMatch = Boolean] = SELECTOR_BY_NAME[name];
  const {items} = await demoManager.read(path, {...filters, limit: 500});
  const record = items.find(isMatch);
  if (!record) {
    throw new Error(`${path} of the demo company has no ${name}`);
  }
  return record.id;
}
