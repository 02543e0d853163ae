import {and, eq, isNull} from 'drizzle-orm';
import {certificates} from '../../models/certificates.js';
import {customers} from '../../models/customers.js';
import {orders} from '../../models/orders.js';
import {partners} from '../../models/partners.js';
import {products} from '../../models/products.js';
import {reviewCompanyCertificates} from '../../rules/companyCertificates.js';
import {getMonth} from '../../rules/monthlySales.js';
import {hasPermission} from '../../rules/permissions.js';
import {
  getCertificateScope,
  matchExpiringCertificates,
} from '../certificates/certificateQueries.js';
import {matchCompany} from '../common/records.js';
import {matchLowStock} from '../products/productQueries.js';
import {sumOpenOpportunities} from '../reports/pipelineReport.js';
import {countStockAlerts} from '../stock/countStockAlerts.js';
import {getBalanceFigures, getWaitingOrderFigures} from './orderFigures.js';
import {getSalesFigures} from './salesFigures.js';

function countRecords(context, table, conditions) {
  return context.db.$count(
    table,
    and(matchCompany(context, table), ...conditions),
  );
}

async function hasRecords(context, table) {
  const rows = await context.db
    .select({id: table.id})
    .from(table)
    .where(matchCompany(context, table))
    .limit(1);
  return rows.length > 0;
}

function countLowStockProducts(context) {
  return countRecords(context, products, [matchLowStock()]);
}

function countUnverifiedCertificates(context) {
  return countRecords(context, certificates, [
    isNull(certificates.verifiedAt),
    isNull(certificates.archivedAt),
  ]);
}

async function getCompanyCertificateReview(context) {
  const currentCertificates = await context.db
    .select()
    .from(certificates)
    .where(
      and(
        matchCompany(context, certificates),
        eq(certificates.ownerId, context.company.id),
        eq(certificates.ownerType, 'company'),
        eq(certificates.isCurrent, true),
      ),
    )
    .orderBy(certificates.validTo);
  return reviewCompanyCertificates(currentCertificates, context.today);
}

async function getSetupProgress(context) {
  return {
    hasPartner: await hasRecords(context, partners),
    hasProduct: await hasRecords(context, products),
    hasCustomer: await hasRecords(context, customers),
    hasOrder: await hasRecords(context, orders),
  };
}

export async function getDashboard(context) {
  const {user, today, query} = context;
  const month = query.month ?? getMonth(today);
  const readIfPermitted = (permission, readFigure) =>
    hasPermission(user, permission) ? readFigure(context) : null;

  // The slowest figures run at once, each on its own connection.
  const [salesFigures, balanceFigures, waitingOrderFigures, stockAlerts] =
    await Promise.all([
      getSalesFigures(context, month),
      getBalanceFigures(context),
      getWaitingOrderFigures(context),
      readIfPermitted('stock.write', countStockAlerts),
    ]);
  return {
    month,
    ...salesFigures,
    ...balanceFigures,
    ...waitingOrderFigures,
    stockAlerts,
    expiringCertificateCount: await countRecords(context, certificates, [
      getCertificateScope(context),
      matchExpiringCertificates(today),
    ]),
    unverifiedCertificateCount: await readIfPermitted(
      'certificates.verify',
      countUnverifiedCertificates,
    ),
    lowStockCount: await readIfPermitted('stock.read', countLowStockProducts),
    opportunitiesByStage: await readIfPermitted(
      'pipeline.read',
      sumOpenOpportunities,
    ),
    companyCertificates: await readIfPermitted(
      'companyCertificates.write',
      getCompanyCertificateReview,
    ),
    setup: await readIfPermitted('company.write', getSetupProgress),
  };
}
