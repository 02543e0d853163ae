import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {DueBadge} from './DueBadge';

/** The table columns of the finance list, by order and by counterparty. */
export function useBalanceColumns(kind, view) {
  const {t} = useTranslation();
  const {finance} = useStores();
  const nameColumn = {title: t(`finance.counterparty.${kind}`), flex: 1.8};
  const statusColumn = {title: t('finance.status'), flex: 1.1};
  const amountColumn = {
    title: t([`finance.amountColumns.${view}`, 'finance.amount']),
    isNumeric: true,
  };

  return {
    orderColumns: [
      {...nameColumn, renderCell: order => order.counterparty.name},
      {
        title: t('finance.order'),
        flex: 1.1,
        renderCell: order => order.orderNo,
      },
      {...statusColumn, renderCell: order => <DueBadge order={order} />},
      {
        title: t('finance.invoiceNo'),
        renderCell: order => order.invoiceNo || '–',
      },
      {
        ...amountColumn,
        renderCell: order => formatMoney(finance.getAmountFen(order, view)),
      },
    ],
    counterpartyColumns: [
      {...nameColumn, renderCell: balance => balance.name},
      {
        title: t('common.tabs.orders'),
        renderCell: balance =>
          t('finance.orderCount', {count: balance.orders.length}),
      },
      {
        ...statusColumn,
        renderCell: balance => <DueBadge order={balance.orders[0]} />,
      },
      {...amountColumn, renderCell: balance => formatMoney(balance.amountFen)},
    ],
  };
}
