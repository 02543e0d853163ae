import {observer} from 'mobx-react-lite';
import {SegmentedControl} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {isSelectablePeriod} from '../../utils/periods';
import {DetailScreen} from '../common/DetailScreen';
import {ExportButton} from '../exporting/ExportButton';
import {AgeingReport} from './AgeingReport';
import {PeriodPicker} from './PeriodPicker';
import {PipelineReport} from './PipelineReport';
import {ReportColumns} from './ReportColumns';
import {SalesReport} from './SalesReport';
import {StockReport} from './StockReport';

const REPORTS = [
  {
    name: 'sales',
    permission: 'orders.read',
    hasPeriod: true,
    Report: SalesReport,
  },
  {
    name: 'pipeline',
    permission: 'pipeline.read',
    hasPeriod: true,
    Report: PipelineReport,
  },
  {name: 'stock', permission: 'purchaseOrders.read', Report: StockReport},
  {
    name: 'ageing',
    permission: 'payments.read',
    hasOwnExports: true,
    Report: AgeingReport,
  },
];

export const ReportsScreen = observer(({navigation, route: {params = {}}}) => {
  const {t} = useTranslation();
  const {today, hasPermission} = useStores();
  const isWide = useIsWideLayout();

  const reports = REPORTS.filter(report => hasPermission(report.permission));
  const {name, hasPeriod, hasOwnExports, Report} =
    reports.find(report => report.name === params.report) ?? reports[0];
  const period = isSelectablePeriod(params.period, today)
    ? params.period
    : today.slice(0, 7);
  const changePeriod = value => navigation.setParams({period: value});

  return (
    <DetailScreen
      title={t('reports.title')}
      isFullWidth={isWide}
      actions={
        !hasOwnExports && (
          <ExportButton
            path={`/reports/${name}/export`}
            query={hasPeriod ? {period} : undefined}
            fileName={`${t(`reports.${name}.fileName`)} ${hasPeriod ? period : today}.xlsx`}
          />
        )
      }>
      <ReportColumns
        side={
          hasPeriod && <PeriodPicker value={period} onChange={changePeriod} />
        }>
        <SegmentedControl
          label={t('reports.title')}
          options={reports.map(report => ({
            value: report.name,
            label: t(`reports.${report.name}.title`),
          }))}
          value={name}
          onChange={value => navigation.setParams({report: value})}
        />
      </ReportColumns>
      <Report period={period} onChangePeriod={changePeriod} />
    </DetailScreen>
  );
});
