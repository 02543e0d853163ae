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
import {ExportButton} from '../exporting/ExportButton';
import {BalanceSummary} from '../finance/BalanceSummary';
import {ReportColumns} from './ReportColumns';

const AgeingSection = observer(({kind}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {finance, orders} = useStores();
  const title = t(`reports.ageing.${kind}`);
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
          orders={finance.getUnsettledOrders(kind)}
          onSelectView={view => openFinance({view})}
        />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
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
