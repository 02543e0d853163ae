import {observer} from 'mobx-react-lite';
import {SegmentedControl} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {groupBy, memoizeByObject} from '../../utils/collections';
import {formatMoney} from '../../utils/money';
import {
  getDisplayStatus,
  getStatusQuery,
  ORDER_KINDS,
} from '../../utils/orders';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {OlderOrdersButton} from './OlderOrdersButton';
import {OrderChips} from './OrderChips';
import {OrderDetailScreen} from './OrderDetailScreen';
import {OrderRow} from './OrderRow';
import {OrderStatusBadge} from './OrderStatusBadge';

const groupByStatus = memoizeByObject(orders =>
  groupBy(orders, getDisplayStatus),
);

function useOrderColumns(kind) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  return [
    {
      title: t('orders.list.number'),
      flex: 1.2,
      renderCell: order => order.orderNo ?? t('orders.unnumbered'),
    },
    {
      title: t(`orders.${kind}.counterparty`),
      flex: 1.8,
      renderCell: order => order.counterparty.name,
    },
    {
      title: t('orders.list.date'),
      renderCell: order => formatShortDate(order.createdAt),
    },
    {
      title: t('orders.list.status'),
      renderCell: order => <OrderStatusBadge order={order} />,
    },
    {
      title: t('orders.total'),
      flex: 1.2,
      isNumeric: true,
      renderCell: order => formatMoney(order.totalFen),
    },
  ];
}

export const OrderListScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {orders, hasPermission} = useStores();
  const filters = useListFilters(['status', 'counterpartyId']);
  const {status, counterpartyId} = filters.values;
  const canReadPurchases = hasPermission('purchaseOrders.read');
  const kind =
    canReadPurchases && route.params?.kind === 'purchase'
      ? 'purchase'
      : 'sales';
  const columns = useOrderColumns(kind);
  const canCreate = orders.canCreate(kind);

  const allOrders = counterpartyId
    ? orders.getCounterpartyOrders(counterpartyId)
    : orders.getOrdersOfKind(kind);
  const ordersByStatus = groupByStatus(allOrders);
  const items = filters.searchRecords(
    status ? (ordersByStatus.get(status) ?? []) : allOrders,
  );
  const serverQuery = {
    kind,
    counterpartyId,
    q: filters.searchText.trim() || undefined,
    ...getStatusQuery(status),
  };

  function selectKind(selectedKind) {
    navigation.setParams({
      kind: selectedKind,
      counterpartyId: undefined,
      selectedId: undefined,
    });
  }

  return (
    <ListScreen
      title={t('common.tabs.orders')}
      toolbar={
        canReadPurchases && (
          <SegmentedControl
            label={t('orders.list.kind')}
            options={ORDER_KINDS.map(value => ({
              value,
              label: t(`orders.${value}.segment`),
            }))}
            value={kind}
            onChange={selectKind}
          />
        )
      }
      filters={filters}
      searchPlaceholder={t(`orders.${kind}.searchPlaceholder`)}
      chips={
        (!orders.hasLoaded || allOrders.length > 0 || filters.hasFilters) && (
          <OrderChips
            kind={kind}
            filters={filters}
            ordersByStatus={ordersByStatus}
          />
        )
      }
      items={items}
      exportPath="/exports/orders"
      hasLoaded={orders.hasLoaded}
      previewName={`${kind}Orders`}
      renderRow={(order, rowProps) => <OrderRow order={order} {...rowProps} />}
      columns={columns}
      detail={{routeName: ROUTES.orderDetail, Component: OrderDetailScreen}}
      footer={
        orders.hasLoaded &&
        orders.mayHaveOlderOrders && (
          <OlderOrdersButton
            key={JSON.stringify(serverQuery)}
            query={serverQuery}
          />
        )
      }
      emptyState={{
        icon: 'clipboard-text-outline',
        title: t(`orders.${kind}.emptyTitle`),
        message: canCreate
          ? t(`orders.${kind}.emptyMessage`)
          : t('orders.list.readOnlyEmptyMessage'),
      }}
      createAction={
        canCreate && {
          label: t(`orders.${kind}.create`),
          onPress: () =>
            navigation.navigate(ROUTES.orderEditor, {kind, counterpartyId}),
        }
      }
    />
  );
});
