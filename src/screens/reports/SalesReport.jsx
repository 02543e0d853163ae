import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Card,
  Divider,
  QueryContent,
  RowGroup,
  SegmentedControl,
  StatRow,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {isSelectablePeriod, parsePeriod} from '../../utils/periods';
import {joinParts} from '../../utils/text';
import {buildOptions} from '../common/buildOptions';
import {Headline} from './Headline';
import {ReportColumns} from './ReportColumns';
import {SalesTrendChart} from './SalesTrendChart';
import {ShareRow} from './ShareRow';
import {TopRanking} from './TopRanking';

function SalesSummary({report, onSelectMonth}) {
  const {t} = useTranslation();
  const {formatReportMoney} = useFormat();
  const navigation = useNavigation();
  const {period, totalFen, chargedFen, creditFen, orderCount} = report;

  function openEntries(title, filters) {
    navigation.push(ROUTES.salesEntries, {title, period, ...filters});
  }

  function buildStat(label, amountFen, isCredit) {
    return {
      label,
      value: formatReportMoney(amountFen),
      onPress: () => openEntries(label, {isCredit}),
    };
  }

  return (
    <Card>
      <Headline
        label={joinParts([
          t('reports.sales.net'),
          t('finance.orderCount', {count: orderCount}),
        ])}
        amountFen={totalFen}
        onPress={() => openEntries(t('reports.sales.net'))}
      />
      <SalesTrendChart report={report} onSelectMonth={onSelectMonth} />
      <Divider />
      <StatRow
        stats={[
          buildStat(t('reports.sales.approved'), chargedFen, 'false'),
          buildStat(t('reports.sales.credited'), -creditFen, 'true'),
        ]}
      />
    </Card>
  );
}

const MonthRows = observer(({report}) => {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const navigation = useNavigation();
  const {today} = useStores();
  const months = report.months.filter(
    ({month, isInPeriod}) => isInPeriod && isSelectablePeriod(month, today),
  );
  const maxFen = Math.max(...months.map(({totalFen}) => totalFen));

  return (
    <RowGroup>
      {months.map(({month, totalFen, orderCount}) => (
        <ShareRow
          key={month}
          title={formatMonth(month)}
          subtitle={t('finance.orderCount', {count: orderCount})}
          amountFen={totalFen}
          totalFen={report.totalFen}
          maxFen={maxFen}
          onPress={() => navigation.push(ROUTES.salesEntries, {period: month})}
        />
      ))}
    </RowGroup>
  );
});

export const SalesReport = observer(({period, onChangePeriod}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {params} = useRoute();
  const {reports, hasPermission} = useStores();
  const result = useServerQuery(reports.getReportQuery('sales', period));

  const breakdowns = [
    hasPermission('repSales.read') && 'reps',
    'customers',
    'products',
    'specialties',
    parsePeriod(period).unit !== 'month' && 'months',
  ].filter(Boolean);
  const breakdown = breakdowns.includes(params?.breakdown)
    ? params.breakdown
    : breakdowns[0];

  const side = (
    <>
      <SegmentedControl
        label={t('reports.sales.breakdown')}
        options={buildOptions(t, 'reports.sales.breakdowns', breakdowns)}
        value={breakdown}
        onChange={value => navigation.setParams({breakdown: value})}
      />
      {breakdown === 'months' ? (
        <QueryContent result={result}>
          {report => <MonthRows report={report} />}
        </QueryContent>
      ) : (
        <TopRanking
          name={breakdown}
          period={period}
          emptyMessage={t('reports.sales.empty')}
        />
      )}
      <AppText variant="footnote" color="secondary">
        {t(`reports.sales.${breakdown === 'reps' ? 'repRule' : 'rule'}`)}
      </AppText>
    </>
  );

  return (
    <ReportColumns side={side}>
      <QueryContent result={result} skeletonRowCount={4}>
        {report => (
          <SalesSummary report={report} onSelectMonth={onChangePeriod} />
        )}
      </QueryContent>
    </ReportColumns>
  );
});
