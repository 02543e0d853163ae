import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Column,
  ListRow,
  Row,
  RowGroup,
  SkeletonRows,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {groupByCounterparty} from '../../utils/balances';
import {ExportButton} from '../exporting/ExportButton';
import {CounterpartyBalanceRow} from '../finance/BalanceRow';
import {BalanceSummary} from '../finance/BalanceSummary';
import {ReportColumns} from './ReportColumns';

const LARGEST_BALANCE_COUNT = 5;

const AgeingSection = observer(({kind}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {finance, orders, today} = useStores();
  const title = t(`reports.ageing.${kind}`);
  const unsettledOrders = finance.getUnsettledOrders(kind);
  const balances = groupByCounterparty(
    finance.filterOrders(unsettledOrders, 'owed'),
    'owed',
    today,
  );
  const openFinance = params =>
    navigation.navigate(ROUTES.finance, {kind, ...params});

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ExportButton
          accessibilityLabel={t('reports.ageing.export', {title})}
          path="/reports/ageing/export"
          query={{kind}}
          fileName={title}
        />
      </Row>
      {orders.hasLoaded ? (
        <BalanceSummary
          kind={kind}
          view="owed"
          orders={unsettledOrders}
          onSelectView={view => openFinance({view})}
        />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
      <RowGroup>
        {balances.slice(0, LARGEST_BALANCE_COUNT).map(balance => (
          <CounterpartyBalanceRow
            key={balance.id}
            balance={balance}
            onPress={() =>
              navigation.navigate(ROUTES.counterpartyBalance, {id: balance.id})
            }
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t(`finance.byCounterparty.${kind}`)}
          onPress={() => openFinance({grouping: 'counterparty'})}
        />
        <ListRow title={t('reports.ageing.byOrder')} onPress={openFinance} />
      </RowGroup>
    </Column>
  );
});

/** The Finance screen's ageing, each figure of which opens its list there. */
export const AgeingReport = observer(() => {
  const {hasPermission} = useStores();
  return (
    <ReportColumns
      side={
        hasPermission('purchaseOrders.read') && (
          <AgeingSection kind="purchase" />
        )
      }>
      <AgeingSection kind="sales" />
    </ReportColumns>
  );
});
