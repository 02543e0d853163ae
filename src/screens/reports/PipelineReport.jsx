import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Column,
  QueryContent,
  RowContainer,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useColors} from '../../theme';
import {sumBy} from '../../utils/collections';
import {joinParts} from '../../utils/text';
import {TONE_BY_STAGE} from '../opportunities/stageTones';
import {DonutCard} from './DonutCard';
import {Headline} from './Headline';
import {ReportColumns} from './ReportColumns';
import {ShareRow} from './ShareRow';
import {TopRanking} from './TopRanking';

function WinRateCard({report: {period, closedStages, winPercent}, onOpenList}) {
  const {t} = useTranslation();
  const {formatReportMoney} = useFormat();
  const colors = useColors();

  return (
    <DonutCard
      segments={closedStages.map(({stage, count}) => ({
        name: stage,
        value: count,
        backgroundColor: colors[TONE_BY_STAGE[stage]],
      }))}
      percent={winPercent}
      label={t('reports.pipeline.winRate')}
      stats={closedStages.map(({stage, count, amountFen}) => ({
        label: t(`reports.pipeline.${stage}`, {count}),
        value: formatReportMoney(amountFen),
        color: TONE_BY_STAGE[stage],
        onPress: () =>
          onOpenList({
            stage,
            period,
            title: t(`opportunities.stages.${stage}`),
          }),
      }))}
      onPress={() =>
        onOpenList({
          stage: 'closed',
          period,
          title: t('reports.pipeline.closed'),
        })
      }
    />
  );
}

function OpenStages({stageTotals, onOpenList}) {
  const {t} = useTranslation();
  const totalFen = sumBy(stageTotals, total => total.amountFen);
  const formatCount = count => t('reports.counts.opportunities', {count});

  return (
    <RowGroup>
      <RowContainer>
        <Column fills>
          <Headline
            label={joinParts([
              t('reports.pipeline.open'),
              formatCount(sumBy(stageTotals, total => total.count)),
            ])}
            amountFen={totalFen}
            onPress={() =>
              onOpenList({stage: 'open', title: t('reports.pipeline.open')})
            }
          />
        </Column>
      </RowContainer>
      {stageTotals.map(({stage, count, amountFen}) => (
        <ShareRow
          key={stage}
          title={t(`opportunities.stages.${stage}`)}
          subtitle={formatCount(count)}
          amountFen={amountFen}
          totalFen={totalFen}
          onPress={() =>
            onOpenList({stage, title: t(`opportunities.stages.${stage}`)})
          }
        />
      ))}
    </RowGroup>
  );
}

export const PipelineReport = observer(({period}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {reports} = useStores();
  const result = useServerQuery(reports.getReportQuery('pipeline', period));
  const openList = params =>
    navigation.push(ROUTES.ranking, {name: 'opportunities', ...params});

  return (
    <QueryContent result={result} skeletonRowCount={5}>
      {report => (
        <ReportColumns
          side={
            <OpenStages stageTotals={report.openStages} onOpenList={openList} />
          }>
          <WinRateCard report={report} onOpenList={openList} />
          <Section title={t('reports.pipeline.lostReasons')}>
            <TopRanking
              name="lostReasons"
              period={period}
              emptyMessage={t('reports.pipeline.noneLost')}
            />
          </Section>
        </ReportColumns>
      )}
    </QueryContent>
  );
});
