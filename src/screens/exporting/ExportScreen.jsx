import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Banner,
  Card,
  Column,
  ListRow,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {MAX_EXPORT_ROW_COUNT} from '../../services/api/exportsApi';
import {getPeriod} from '../../utils/statementPeriods';
import {DetailScreen} from '../common/DetailScreen';
import {StatementPeriodChips} from '../finance/StatementPeriodChips';
import {ExportButton} from './ExportButton';
import {PERIOD_EXPORTS_BY_SECTION} from './periodExports';

function ExportRow({kind: {name, path, icon, tone}, period}) {
  const {t} = useTranslation();
  const title = t(`exporting.kinds.${name}.name`);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={t(`exporting.kinds.${name}.contents`)}
      trailing={
        <ExportButton
          path={path}
          query={period}
          fileName={`${title} ${period.startOn} ${period.endOn}.xlsx`}
          accessibilityLabel={t('exporting.exportNamed', {name: title})}
        />
      }
    />
  );
}

export const ExportScreen = observer(() => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {today, hasPermission} = useStores();
  const [selection, setSelection] = useState({
    name: 'thisMonth',
    period: getPeriod('thisMonth', today),
  });
  const {period} = selection;
  const sections = Object.entries(PERIOD_EXPORTS_BY_SECTION)
    .map(([name, kinds]) => ({
      name,
      kinds: kinds.filter(kind => hasPermission(kind.permission)),
    }))
    .filter(section => section.kinds.length > 0);

  return (
    <DetailScreen title={t('exporting.title')}>
      <StatementPeriodChips
        selection={selection}
        submitLabel={t('exporting.usePeriod')}
        onChange={setSelection}
      />
      <Card>
        <Column accessible>
          <AppText variant="caption" color="secondary">
            {t('exporting.period')}
          </AppText>
          <AppText variant="heading">{`${formatDate(period.startOn)} – ${formatDate(period.endOn)}`}</AppText>
        </Column>
      </Card>
      {sections.map(({name, kinds}) => (
        <Section key={name} title={t(`exporting.sections.${name}`)}>
          <RowGroup>
            {kinds.map(kind => (
              <ExportRow key={kind.name} kind={kind} period={period} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Banner
        icon="information-outline"
        message={t('exporting.hint', {maxRowCount: MAX_EXPORT_ROW_COUNT})}
      />
    </DetailScreen>
  );
});
