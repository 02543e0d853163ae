import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, StatRow} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {OrderDetailScreen} from '../orders/OrderDetailScreen';
import {OrderRow} from '../orders/OrderRow';
import {OrderStatusBadge} from '../orders/OrderStatusBadge';

function SalesSummary({figures: {month, salesTotalFen, salesCreditFen}}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();

  return (
    <Card>
      <Column accessible>
        <AppText variant="caption" color="secondary">
          {formatMonth(month)}
        </AppText>
        <AppText variant="display">{formatMoney(salesTotalFen)}</AppText>
      </Column>
      <StatRow
        stats={[
          {
            label: t('finance.sales.approvedOrders'),
            value: formatMoney(salesTotalFen + salesCreditFen),
          },
          {
            label: t('finance.sales.credits'),
            value: formatMoney(-salesCreditFen),
          },
        ]}
      />
    </Card>
  );
}

/** The orders behind the Dashboard's sales figure. */
export const MonthlySalesScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {dashboard, finance, orders, today} = useStores();
  const {data: figures} = useServerQuery(dashboard.getFiguresQuery());
  const filters = useListFilters();

  const columns = [
    {
      title: t('finance.counterparty.sales'),
      flex: 1.8,
      renderCell: order => order.counterparty.name,
    },
    {title: t('finance.order'), flex: 1.1, renderCell: order => order.orderNo},
    {
      title: t('finance.sales.approvedOn'),
      renderCell: order => formatShortDate(order.approvedOn),
    },
    {
      title: t('finance.status'),
      renderCell: order => <OrderStatusBadge order={order} />,
    },
    {
      title: t('finance.orderTotal'),
      isNumeric: true,
      renderCell: order => formatMoney(order.totalFen),
    },
  ];

  return (
    <ListScreen
      title={t('finance.sales.title')}
      filters={filters}
      searchPlaceholder={t('finance.searchPlaceholder')}
      header={
        figures && !filters.isNarrowed && <SalesSummary figures={figures} />
      }
      items={filters.searchRecords(
        finance.getApprovedSales(figures?.month ?? today.slice(0, 7)),
      )}
      exportPath="/exports/orders"
      hasLoaded={orders.hasLoaded}
      renderRow={(order, rowProps) => <OrderRow order={order} {...rowProps} />}
      columns={columns}
      detail={{routeName: ROUTES.orderDetail, Component: OrderDetailScreen}}
      emptyState={{
        icon: 'chart-bar',
        title: t('finance.sales.emptyTitle'),
        message: t('finance.sales.emptyMessage'),
      }}
      createAction={
        orders.canCreate('sales') && {
          label: t('orders.sales.create'),
          onPress: () =>
            navigation.navigate(ROUTES.orderEditor, {kind: 'sales'}),
        }
      }
    />
  );
});
