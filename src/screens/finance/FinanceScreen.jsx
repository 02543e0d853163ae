import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../components';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {AllChip, ToggleChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {OrderDetailScreen} from '../orders/OrderDetailScreen';
import {BalanceRow} from './BalanceRow';
import {BalanceSummary} from './BalanceSummary';
import {DueBadge} from './DueBadge';
import {PaymentSheet} from './PaymentSheet';

const FILTERED_VIEWS = ['overdue', 'deposit', 'refund'];

const FinanceChips = observer(({filters, kind}) => {
  const {t} = useTranslation();
  const {finance} = useStores();
  const countOrders = view => finance.getOrders(kind, view).length;
  const views = FILTERED_VIEWS.filter(
    view => countOrders(view) > 0 || view === filters.values.view,
  );

  return (
    <>
      <AllChip filters={filters} count={countOrders('owed')} />
      {views.map(view => (
        <ToggleChip
          key={view}
          filters={filters}
          name="view"
          value={view}
          label={t(`finance.views.${view}`, {
            count: countOrders(view),
          })}
        />
      ))}
    </>
  );
});

export const FinanceScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {finance, orders, hasPermission} = useStores();
  const filters = useListFilters(['view']);
  const [paymentOrderId, setPaymentOrderId] = useState(null);

  const canReadPayables = hasPermission('purchaseOrders.read');
  const kind =
    canReadPayables && route.params?.kind === 'purchase' ? 'purchase' : 'sales';
  const view = FILTERED_VIEWS.includes(filters.values.view)
    ? filters.values.view
    : 'owed';
  const items = filters.searchRecords(finance.getOrders(kind, view));
  const paymentOrder = orders.getById(paymentOrderId);

  const columns = [
    {
      title: t(`finance.counterparty.${kind}`),
      flex: 1.8,
      renderCell: order => order.counterparty.name,
    },
    {title: t('finance.order'), flex: 1.1, renderCell: order => order.orderNo},
    {
      title: t('finance.status'),
      flex: 1.1,
      renderCell: order => <DueBadge order={order} />,
    },
    {
      title: t('finance.orderTotal'),
      isNumeric: true,
      renderCell: order => formatMoney(order.totalFen),
    },
    {
      title: t(`finance.amountColumns.${view}`),
      isNumeric: true,
      renderCell: order => formatMoney(finance.getAmountFen(order, view)),
    },
  ];

  return (
    <>
      <ListScreen
        title={canReadPayables ? t('finance.title') : t('finance.kinds.sales')}
        toolbar={
          canReadPayables && (
            <SegmentedControl
              label={t('finance.title')}
              options={['sales', 'purchase'].map(value => ({
                value,
                label: t(`finance.kinds.${value}`),
              }))}
              value={kind}
              onChange={value =>
                navigation.setParams({kind: value, selectedId: undefined})
              }
            />
          )
        }
        filters={filters}
        searchPlaceholder={t('finance.searchPlaceholder')}
        chips={<FinanceChips filters={filters} kind={kind} />}
        header={
          items.length > 0 && (
            <BalanceSummary kind={kind} view={view} orders={items} />
          )
        }
        items={items}
        hasLoaded={orders.hasLoaded}
        renderRow={(order, rowProps) => (
          <BalanceRow
            order={order}
            amountFen={finance.getAmountFen(order, view)}
            onRecordPayment={() => setPaymentOrderId(order.id)}
            {...rowProps}
          />
        )}
        columns={columns}
        detail={{routeName: ROUTES.orderDetail, Component: OrderDetailScreen}}
        emptyState={{
          icon: 'cash-check',
          tone: 'success',
          title: t(`finance.emptyTitle.${kind}`),
          message: t(`finance.emptyMessage.${kind}`),
          action: {
            label: t('finance.openOrders'),
            variant: 'secondary',
            onPress: () =>
              navigation.popTo(ROUTES.home, {
                screen: ROUTES.orderList,
                params: {kind},
              }),
          },
        }}
      />
      {paymentOrder && (
        <PaymentSheet
          order={paymentOrder}
          onClose={() => setPaymentOrderId(null)}
        />
      )}
    </>
  );
});
