import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Banner,
  QueryContent,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useColors} from '../../theme';
import {joinParts} from '../../utils/text';
import {DonutCard} from './DonutCard';
import {Headline} from './Headline';
import {ReportColumns} from './ReportColumns';
import {ShareRow} from './ShareRow';
import {TopRanking} from './TopRanking';

function getColorByBucket({ageing, secondary}) {
  return {
    expired: ageing.daysOver90,
    days0To30: ageing.days61To90,
    days31To90: ageing.days31To60,
    days91To180: ageing.days1To30,
    daysOver180: ageing.notDue,
    noExpiry: secondary,
  };
}

function ExpiryExposure({report}) {
  const {t} = useTranslation();
  const {formatReportMoney} = useFormat();
  const navigation = useNavigation();
  const buckets = Object.entries(getColorByBucket(useColors()));
  const totalFen = report.all.amountFen;
  const getTitle = view => t(`reports.stock.views.${view}`);
  const formatCount = view =>
    t('reports.counts.batches', {count: report[view].count});
  const openView = view =>
    navigation.push(ROUTES.ranking, {
      name: 'batches',
      view,
      title: getTitle(view),
    });
  const buildStat = (view, color) => ({
    label: getTitle(view),
    value: formatReportMoney(report[view].amountFen),
    color,
    onPress: () => openView(view),
  });

  return (
    <>
      <DonutCard
        segments={buckets.map(([view, backgroundColor]) => ({
          name: view,
          value: report[view].amountFen,
          backgroundColor,
        }))}
        percent={
          totalFen > 0
            ? Math.round((100 * report.nearExpiry.amountFen) / totalFen)
            : null
        }
        label={getTitle('nearExpiry')}
        stats={[
          buildStat('nearExpiry', 'warning'),
          buildStat('expired', 'danger'),
        ]}
        onPress={() => openView('nearExpiry')}>
        <Headline
          label={joinParts([getTitle('all'), formatCount('all')])}
          amountFen={totalFen}
          onPress={() => openView('all')}
        />
      </DonutCard>
      {report.uncosted.count > 0 && (
        <Banner
          tone="warning"
          message={t('reports.stock.uncosted', {count: report.uncosted.count})}
          action={{
            label: t('reports.stock.openUncosted'),
            onPress: () => openView('uncosted'),
          }}
        />
      )}
      <Section title={t('reports.stock.byExpiry')}>
        <RowGroup>
          {buckets.map(([view, barColor]) => (
            <ShareRow
              key={view}
              title={getTitle(view)}
              amountFen={report[view].amountFen}
              totalFen={totalFen}
              barColor={barColor}
              onPress={() => openView(view)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export const StockReport = observer(() => {
  const {t} = useTranslation();
  const {reports} = useStores();
  const result = useServerQuery(reports.getReportQuery('stock'));

  return (
    <ReportColumns
      side={
        <Section title={t('reports.stock.byProduct')}>
          <TopRanking
            name="stockedProducts"
            emptyMessage={t('reports.stock.empty')}
          />
        </Section>
      }>
      <QueryContent result={result} skeletonRowCount={5}>
        {report => <ExpiryExposure report={report} />}
      </QueryContent>
      <AppText variant="footnote" color="secondary">
        {t('reports.stock.rule')}
      </AppText>
    </ReportColumns>
  );
});
