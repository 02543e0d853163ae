import {observer} from 'mobx-react-lite';
import {Chip, SegmentedControl} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {groupByCounterparty, parseView} from '../../utils/balances';
import {ORDER_KINDS} from '../../utils/orders';
import {buildOptions} from '../common/buildOptions';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {ExportButton} from '../exporting/ExportButton';
import {OrderDetailScreen} from '../orders/OrderDetailScreen';
import {BalanceChips} from './BalanceChips';
import {BalanceRow, CounterpartyBalanceRow} from './BalanceRow';
import {BalanceSummary} from './BalanceSummary';
import {CounterpartyBalanceScreen} from './CounterpartyBalanceScreen';
import {useBalanceColumns} from './useBalanceColumns';
import {useSettlementSheet} from './useSettlementSheet';

export const FinanceScreen = observer(({navigation, route: {params = {}}}) => {
  const {t} = useTranslation();
  const {finance, orders, today, hasPermission} = useStores();
  const filters = useListFilters(['view']);
  const {sheet, openSheet} = useSettlementSheet();

  const canReadPayables = hasPermission('purchaseOrders.read');
  const kind =
    canReadPayables && params.kind === 'purchase' ? 'purchase' : 'sales';
  const view = parseView(filters.values.view);
  const isGrouped = params.grouping === 'counterparty';
  const {orderColumns, counterpartyColumns} = useBalanceColumns(kind, view);
  const unsettledOrders = filters.searchRecords(
    finance.getUnsettledOrders(kind),
  );
  const listedOrders = finance.filterOrders(unsettledOrders, view);

  const listProps = isGrouped
    ? {
        items: groupByCounterparty(listedOrders, view, today),
        renderRow: (balance, rowProps) => (
          <CounterpartyBalanceRow balance={balance} {...rowProps} />
        ),
        columns: counterpartyColumns,
        detail: {
          routeName: ROUTES.counterpartyBalance,
          Component: CounterpartyBalanceScreen,
          params: {view: filters.values.view},
        },
      }
    : {
        items: listedOrders,
        renderRow: (order, rowProps) => (
          <BalanceRow
            order={order}
            amountFen={finance.getAmountFen(order, view)}
            onSettle={openSheet}
            {...rowProps}
          />
        ),
        columns: orderColumns,
        detail: {routeName: ROUTES.orderDetail, Component: OrderDetailScreen},
      };

  function changeList(listParams) {
    navigation.setParams({...listParams, selectedId: undefined});
  }

  return (
    <>
      <ListScreen
        {...listProps}
        title={canReadPayables ? t('finance.title') : t('finance.kinds.sales')}
        actions={
          <ExportButton
            path="/exports/balances"
            records={listedOrders}
            fileName={t(`finance.kinds.${kind}`)}
          />
        }
        toolbar={
          canReadPayables && (
            <SegmentedControl
              label={t('finance.title')}
              options={buildOptions(t, 'finance.kinds', ORDER_KINDS)}
              value={kind}
              onChange={value => changeList({kind: value})}
            />
          )
        }
        filters={filters}
        searchPlaceholder={t('finance.searchPlaceholder')}
        chips={
          (unsettledOrders.length > 0 || filters.isNarrowed) && (
            <>
              <Chip
                icon="format-list-group"
                label={t(`finance.byCounterparty.${kind}`)}
                isSelected={isGrouped}
                onPress={() =>
                  changeList({grouping: isGrouped ? undefined : 'counterparty'})
                }
              />
              <BalanceChips filters={filters} orders={unsettledOrders} />
            </>
          )
        }
        header={
          unsettledOrders.length > 0 && (
            <BalanceSummary
              kind={kind}
              view={view}
              orders={unsettledOrders}
              onSelectView={value => filters.setFilter('view', value)}
            />
          )
        }
        hasLoaded={orders.hasLoaded}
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
        createAction={
          hasPermission('payments.write') && {
            label: t(`finance.transfer.record.${kind}`),
            onPress: () => navigation.navigate(ROUTES.transferForm, {kind}),
          }
        }
      />
      {sheet}
    </>
  );
});
