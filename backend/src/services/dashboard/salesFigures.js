import {
  addMonths,
  getMonth,
  getTrendMonths,
  summarizeSales,
} from '../../rules/monthlySales.js';
import {hasPermission} from '../../rules/permissions.js';
import {selectDailySales} from '../reports/salesLedger.js';

const HIDDEN_FIGURES = {
  salesTotalFen: null,
  salesCreditFen: null,
  salesOrderCount: null,
  previousSalesTotalFen: null,
  salesTrend: null,
};

export async function getSalesFigures(context, month) {
  const {user, today} = context;
  if (!hasPermission(user, 'orders.read')) {
    return HIDDEN_FIGURES;
  }

  const months = [
    addMonths(month, -1),
    ...getTrendMonths(month, getMonth(today)),
  ].sort();
  const dailySales = await selectDailySales(context, months);
  return summarizeSales({dailySales, month, today});
}
