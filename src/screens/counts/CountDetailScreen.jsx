import {observer} from 'mobx-react-lite';
import {
  AppText,
  CardList,
  QueryContent,
  Screen,
  Section,
  SummaryCard,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {sortBy} from '../../utils/collections';
import {formatNumber} from '../../utils/numbers';
import {getDifference} from '../../utils/stockCounts';
import {joinParts} from '../../utils/text';
import {ExportButton} from '../exporting/ExportButton';
import {MOVE_REASON_ICONS} from '../stock/moveReasonIcons';
import {OfflineBanner} from '../sync/OfflineBanner';
import {CountResultRow} from './CountResultRow';

const CountSummary = observer(({stockCount}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {users} = useStores();
  const {documentNo, createdAt, userId, lineCount, differenceCount} =
    stockCount;
  return (
    <>
      <SummaryCard
        {...MOVE_REASON_ICONS.adjust}
        title={documentNo}
        subtitle={joinParts([
          formatDateTime(createdAt),
          users.getDisplayName(userId),
        ])}
        stats={[
          {label: t('counts.counted'), value: formatNumber(lineCount)},
          {
            label: t('counts.matches'),
            value: formatNumber(lineCount - differenceCount),
          },
          {
            label: t('counts.differences'),
            value: formatNumber(differenceCount),
          },
        ]}
      />
      <Section title={t('stock.batches')} />
    </>
  );
});

export const CountDetailScreen = observer(({route, navigation}) => {
  const {t} = useTranslation();
  const {counts} = useStores();
  const result = useServerQuery(counts.getCountQuery(route.params.id));
  const lines = sortBy(
    result.data?.lines ?? [],
    line => Math.abs(getDifference(line)),
    'descending',
  );

  return (
    <Screen
      title={t('counts.title')}
      actions={
        result.data && (
          <ExportButton
            path="/exports/stock-counts"
            records={[result.data]}
            fileName={result.data.documentNo}
          />
        )
      }>
      <CardList
        items={lines}
        keyExtractor={line => line.batchId}
        header={
          <>
            <OfflineBanner />
            <QueryContent result={result}>
              {stockCount => <CountSummary stockCount={stockCount} />}
            </QueryContent>
          </>
        }
        renderRow={line => (
          <CountResultRow
            line={line}
            onPress={() =>
              navigation.navigate(ROUTES.batchDetail, {id: line.batchId})
            }>
            {line.reason ? (
              <AppText variant="caption">{line.reason}</AppText>
            ) : null}
          </CountResultRow>
        )}
      />
    </Screen>
  );
});
