import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner, Column, ErrorState, IconButton, Row} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {DetailScreen} from '../common/DetailScreen';
import {StockAlertsCard} from '../stock/StockAlertsCard';
import {HandOverBanner} from '../team/HandOverBanner';
import {MyTicketsSection} from '../tickets/MyTicketsSection';
import {RepActivitySection} from '../touchpoints/RepActivitySection';
import {DashboardSkeleton} from './DashboardSkeleton';
import {FigureTiles} from './FigureTiles';
import {MissingCertificateBanner} from './MissingCertificateBanner';
import {OpportunitiesCard} from './OpportunitiesCard';
import {RenewalBanner} from './RenewalBanner';
import {SalesCard} from './SalesCard';
import {SetupChecklist} from './SetupChecklist';
import {ShortcutRow} from './ShortcutRow';
import {WorkList} from './WorkList';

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
    <>
      <HandOverBanner />
      <SetupChecklist figures={figures} />
    </>
  ) : (
    <>
      <ShortcutRow />
      <HandOverBanner />
      {companyCertificates && (
        <MissingCertificateBanner {...companyCertificates} />
      )}
      <WorkList figures={figures} />
      <MyTicketsSection />
    </>
  );
  const stockAlerts = figures.stockAlerts && (
    <StockAlertsCard stockAlerts={figures.stockAlerts} />
  );
  const renewals = companyCertificates?.permitsToRenew.map(permit => (
    <RenewalBanner key={permit.id} permit={permit} />
  ));
  const opportunities = opportunitiesByStage && (
    <>
      <OpportunitiesCard stageTotals={opportunitiesByStage} />
      <RepActivitySection />
    </>
  );

  return isWide ? (
    <Row gap="lg" align="flex-start">
      <Column gap="md" style={styles.mainColumn}>
        {overview}
        {opportunities}
      </Column>
      <Column gap="md" style={styles.sideColumn}>
        {work}
        {stockAlerts}
        {renewals}
      </Column>
    </Row>
  ) : (
    <>
      {overview}
      {work}
      {stockAlerts}
      {renewals}
      {opportunities}
    </>
  );
}

export const DashboardScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const {dashboard, company, sync, today} = useStores();
  const isWide = useIsWideLayout();
  const {
    data: figures,
    error,
    refresh,
  } = useServerQuery(dashboard.getFiguresQuery());

  return (
    <DetailScreen
      title={t('common.tabs.dashboard')}
      overline={joinParts([formatMonth(figures?.month ?? today), company.name])}
      actions={
        <IconButton
          hasSurface
          icon="magnify"
          label={t('common.search')}
          onPress={() => navigation.navigate(ROUTES.search)}
        />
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
