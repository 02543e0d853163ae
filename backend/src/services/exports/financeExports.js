import {orders} from '../../models/orders.js';
import {payments} from '../../models/payments.js';
import {groupBy} from '../../rules/collections.js';
import {getUnsettledAmounts} from '../../rules/unsettledAmounts.js';
import {
  counterpartyBalanceLayout,
  orderBalanceLayout,
  paymentLayout,
  statementLayout,
} from '../../spreadsheets/layouts/financeLayouts.js';
import {getCustomerChildScope} from '../customers/customerScope.js';
import {getStatement} from '../finance/getStatement.js';
import {getOrderScope} from '../orders/orderQueries.js';
import {createExportFile, createWorkbookFile} from './createExportFile.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
  matchDatePeriod,
  selectRows,
} from './exportQueries.js';

/** The selected orders, and on a second sheet their totals by counterparty. */
export async function exportBalances(context) {
  const {today} = context;
  const rows = await loadSelection(context, orders, getOrderScope(context));
  const orderRecords = rows.map(order => ({
    ...order,
    counterpartyName: order.counterparty.name,
    ...getUnsettledAmounts([order], today),
  }));
  const ordersByCounterpartyId = groupBy(rows, order => order.counterpartyId);
  const counterpartyRecords = [...ordersByCounterpartyId.values()]
    .map(counterpartyOrders => ({
      counterpartyName: counterpartyOrders[0].counterparty.name,
      orderCount: counterpartyOrders.length,
      ...getUnsettledAmounts(counterpartyOrders, today),
    }))
    .sort((first, second) => second.owedFen - first.owedFen);
  return createWorkbookFile(context, [
    {...orderBalanceLayout, records: orderRecords},
    {...counterpartyBalanceLayout, records: counterpartyRecords},
  ]);
}

export async function exportPayments(context) {
  const rows = await selectRows(context, payments, {
    conditions: [
      getCustomerChildScope(context, payments.customerId),
      matchDatePeriod(context, payments.paidOn),
    ],
    orderBy: [payments.paidOn, payments.createdAt],
  });
  const orderById = await loadReferences(context, orders, rows, 'orderId');
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(payment => {
    const {orderNo, kind, counterparty} = orderById.get(payment.orderId);
    return {
      ...payment,
      orderNo,
      orderKind: kind,
      counterpartyName: counterparty.name,
      userName: userNamesById.get(payment.userId),
    };
  });
  return createExportFile(context, paymentLayout, records);
}

export async function exportStatement(context) {
  const {
    counterparty,
    startOn,
    endOn,
    openingBalanceFen,
    closingBalanceFen,
    entries,
  } = await getStatement(context);
  const records = [
    {kind: 'period_start', postedOn: startOn, balanceFen: openingBalanceFen},
    ...entries,
    {kind: 'period_end', postedOn: endOn, balanceFen: closingBalanceFen},
  ].map(entry => ({...entry, counterpartyName: counterparty.name}));
  return createExportFile(context, statementLayout, records);
}
