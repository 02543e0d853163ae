import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {Banner, Column, ErrorState, IconButton, Row} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {DetailScreen} from '../common/DetailScreen';
import {StockAlertsCard} from '../stock/StockAlertsCard';
import {HandOverBanner} from '../team/HandOverBanner';
import {MyTicketsSection} from '../tickets/MyTicketsSection';
import {RepActivitySection} from '../touchpoints/RepActivitySection';
import {DashboardSkeleton} from './DashboardSkeleton';
import {FigureTiles} from './FigureTiles';
import {MissingCertificateBanner} from './MissingCertificateBanner';
import {OpportunitiesCard} from './OpportunitiesCard';
import {ReceivablesCard} from './ReceivablesCard';
import {RenewalBanner} from './RenewalBanner';
import {SalesCard} from './SalesCard';
import {SetupChecklist} from './SetupChecklist';
import {ShortcutRow} from './ShortcutRow';
import {WorkList} from './WorkList';

const WORK_ROW_COUNT = 5;
// Keeps the open opportunities on a phone's first screen.
const SHORT_WORK_ROW_COUNT = 2;

function DashboardContent({figures}) {
  const isWide = useIsWideLayout();
  const {setup, companyCertificates, salesTrend, opportunitiesByStage} =
    figures;
  const isNewCompany = setup !== null && !setup.hasOrder;

  const overview = (
    <>
      {salesTrend && <SalesCard figures={figures} />}
      <FigureTiles figures={figures} />
    </>
  );
  const work = isNewCompany ? (
    <SetupChecklist figures={figures} />
  ) : (
    <>
      <ShortcutRow />
      <WorkList
        figures={figures}
        collapsedRowCount={
          opportunitiesByStage && !isWide
            ? SHORT_WORK_ROW_COUNT
            : WORK_ROW_COUNT
        }
      />
    </>
  );
  const summaries = (
    <>
      <MyTicketsSection />
      <ReceivablesCard />
      {opportunitiesByStage && (
        <OpportunitiesCard stageTotals={opportunitiesByStage} />
      )}
    </>
  );
  const reminders = (
    <>
      {companyCertificates?.permitsToRenew.map(permit => (
        <RenewalBanner key={permit.id} permit={permit} />
      ))}
      {companyCertificates && !isNewCompany && (
        <MissingCertificateBanner {...companyCertificates} />
      )}
      <HandOverBanner />
      {figures.stockAlerts && (
        <StockAlertsCard stockAlerts={figures.stockAlerts} />
      )}
    </>
  );

  return isWide ? (
    <Row gap="lg" align="flex-start">
      <Column gap="md" style={styles.mainColumn}>
        {overview}
        {summaries}
        <RepActivitySection />
      </Column>
      <Column gap="md" style={styles.sideColumn}>
        {work}
        {reminders}
      </Column>
    </Row>
  ) : (
    <>
      {overview}
      {work}
      {summaries}
      {reminders}
      <RepActivitySection />
    </>
  );
}

export const DashboardScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {dashboard, company, sync, hasPermission} = useStores();
  const isWide = useIsWideLayout();
  const {
    data: figures,
    error,
    refresh,
  } = useServerQuery(dashboard.getFiguresQuery());

  return (
    <DetailScreen
      title={t('common.tabs.dashboard')}
      overline={company.name}
      actions={
        <>
          {hasPermission('orders.read') && (
            <IconButton
              hasSurface
              icon="chart-box-outline"
              label={t('reports.title')}
              onPress={() => navigation.navigate(ROUTES.reports)}
            />
          )}
          <IconButton
            hasSurface
            icon="magnify"
            label={t('common.search')}
            onPress={() => navigation.navigate(ROUTES.search)}
          />
        </>
      }
      isFullWidth={isWide}
      onRefresh={refresh}>
      {figures && error && !sync.isDisconnected && (
        <Banner
          tone="warning"
          message={t('dashboard.refreshFailed')}
          action={{label: t('common.retry'), onPress: refresh}}
        />
      )}
      {figures && <DashboardContent figures={figures} />}
      {!figures && error && <ErrorState error={error} onRetry={refresh} />}
      {!figures && !error && <DashboardSkeleton />}
    </DetailScreen>
  );
});

const styles = StyleSheet.create({
  mainColumn: {flex: 3},
  sideColumn: {flex: 2},
});
