import {getSpecialtyLabel} from '../../constants/specialties';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {formatNumber, formatQty} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

function linkToSalesEntries(title, filters, period) {
  return {
    title,
    routeName: ROUTES.salesEntries,
    params: {title, period, ...filters},
  };
}

function linkToRanking(title, params) {
  return {title, routeName: ROUTES.ranking, params: {title, ...params}};
}

/**
 * The server's lists in order of amount. `describeItem(item, {t, language,
 * formatDate, period})` returns a row's `title` and `subtitle`, and the
 * `routeName` and `params` of the list or record behind it.
 */
export const RANKING_BY_NAME = {
  reps: {
    path: 'sales/reps',
    describeItem: ({id, name}, {t, period}) =>
      id
        ? linkToSalesEntries(name, {ownerId: id}, period)
        : linkToSalesEntries(
            t('customers.unassigned'),
            {blankField: 'ownerId'},
            period,
          ),
  },
  customers: {
    path: 'sales/customers',
    describeItem: ({id, name}, {period}) =>
      linkToSalesEntries(name, {customerId: id}, period),
  },
  products: {
    path: 'sales/products',
    describeItem: (product, {period}) => ({
      ...linkToSalesEntries(product.name, {productId: product.id}, period),
      subtitle: joinParts([formatQty(product.qty, product.unit), product.spec]),
    }),
  },
  specialties: {
    path: 'sales/specialties',
    describeItem: ({id}, {t, language, period}) =>
      id
        ? linkToSalesEntries(
            getSpecialtyLabel(id, language),
            {specialty: id},
            period,
          )
        : linkToSalesEntries(
            t('reports.sales.noSpecialty'),
            {blankField: 'specialty'},
            period,
          ),
  },
  lostReasons: {
    path: 'pipeline/lost-reasons',
    describeItem: ({id, qty}, {t, period}) => ({
      ...linkToRanking(id, {
        name: 'opportunities',
        stage: 'lost',
        lostReason: id,
        period,
      }),
      subtitle: t('reports.counts.opportunities', {count: qty}),
    }),
  },
  opportunities: {
    path: 'pipeline/opportunities',
    describeItem: ({id, name, customerName, stage, lostReason}, {t}) => ({
      title: name,
      subtitle: joinParts([
        customerName,
        t(`opportunities.stages.${stage}`),
        lostReason,
      ]),
      routeName: ROUTES.opportunityForm,
      params: {id},
    }),
  },
  stockedProducts: {
    path: 'stock/products',
    describeItem: product => ({
      ...linkToRanking(product.name, {name: 'batches', productId: product.id}),
      subtitle: joinParts([formatQty(product.qty, product.unit), product.spec]),
    }),
  },
  batches: {
    path: 'stock/batches',
    describeItem: (batch, {t, formatDate}) => ({
      title: joinParts([batch.name, batch.spec]),
      subtitle: joinParts([
        batch.serialNo ?? batch.batchNo,
        batch.expiresOn &&
          t('reports.stock.expiry', {date: formatDate(batch.expiresOn)}),
      ]),
      amountNote:
        batch.unitCostFen === null
          ? joinParts([
              formatQty(batch.qty, batch.unit),
              t('reports.stock.noCost'),
            ])
          : `${formatNumber(batch.qty)} × ${formatMoney(batch.unitCostFen)}`,
      routeName: ROUTES.batchDetail,
      params: {id: batch.id},
    }),
  },
};
