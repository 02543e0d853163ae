import {observer} from 'mobx-react-lite';
import {Button, CardList, ChipRow, Row, Screen} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {parseView} from '../../utils/balances';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {useListFilters} from '../common/useListFilters';
import {ExportButton} from '../exporting/ExportButton';
import {OfflineBanner} from '../sync/OfflineBanner';
import {BalanceChips} from './BalanceChips';
import {BalanceRow} from './BalanceRow';
import {BalanceSummary} from './BalanceSummary';
import {useSettlementSheet} from './useSettlementSheet';

/** The unsettled orders of one customer or supplier. */
export const CounterpartyBalanceScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {finance, orders, sync, hasPermission} = useStores();
  const filters = useListFilters(['view']);
  const {sheet, openSheet} = useSettlementSheet();

  const {id} = route.params;
  const kind = orders.getKindForCounterparty(id);
  const counterparty = orders.getCounterpartyStore(kind).getById(id);
  const view = parseView(filters.values.view);
  const unsettledOrders = finance.getCounterpartyOrders(id);
  const listedOrders = finance.filterOrders(unsettledOrders, view);
  const title = counterparty?.name ?? t(`finance.kinds.${kind}`);
  const canRecordTransfer =
    hasPermission('payments.write') &&
    finance.filterOrders(unsettledOrders, 'owed').length > 0;

  const header = (
    <>
      <OfflineBanner />
      {unsettledOrders.length > 0 && (
        <>
          <BalanceSummary
            kind={kind}
            view={view}
            orders={unsettledOrders}
            onSelectView={value => filters.setFilter('view', value)}
          />
          <ChipRow>
            <BalanceChips filters={filters} orders={unsettledOrders} />
          </ChipRow>
        </>
      )}
    </>
  );
  const footer = (
    <Row gap="md" align="stretch">
      <Button
        fills
        variant="secondary"
        label={t('finance.statement.title')}
        onPress={() => navigation.push(ROUTES.statement, {id})}
      />
      {canRecordTransfer && (
        <Button
          fills
          label={t(`finance.transfer.record.${kind}`)}
          onPress={() =>
            navigation.push(ROUTES.transferForm, {kind, counterpartyId: id})
          }
        />
      )}
    </Row>
  );

  return (
    <>
      <Screen
        title={title}
        actions={
          <ExportButton
            path="/exports/balances"
            records={listedOrders}
            fileName={title}
          />
        }
        footer={footer}>
        <CardList
          items={listedOrders}
          header={header}
          renderRow={order => (
            <BalanceRow
              order={order}
              amountFen={finance.getAmountFen(order, view)}
              omitsCounterparty
              onSettle={openSheet}
              onPress={() =>
                navigation.push(ROUTES.orderDetail, {id: order.id})
              }
            />
          )}
          empty={
            <ListPlaceholder
              hasLoaded={orders.hasLoaded}
              filters={filters}
              emptyState={{
                icon: 'cash-check',
                tone: 'success',
                title: t(`finance.emptyTitle.${kind}`),
                message: t(`finance.emptyMessage.${kind}`),
              }}
            />
          }
          onRefresh={sync.syncNow}
        />
      </Screen>
      {sheet}
    </>
  );
});
