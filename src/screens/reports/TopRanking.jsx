import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {EmptyCard, QueryContent, RowGroup} from '../../components';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useColors} from '../../theme';
import {sumBy} from '../../utils/collections';
import {RANKING_BY_NAME} from './rankings';
import {ShareRow} from './ShareRow';
import {useDescribeItem} from './useDescribeItem';

function RankingRows({name, period, page}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const describeItem = useDescribeItem(name, period);
  const {items, totalFen, totalCount, nextCursor} = page;
  const remainderFen = totalFen - sumBy(items, item => item.amountFen);
  const scale = {totalFen, maxFen: items[0].amountFen};

  return (
    <RowGroup>
      {items.map(item => (
        <ShareRow
          key={item.id}
          amountFen={item.amountFen}
          {...scale}
          {...describeItem(item)}
        />
      ))}
      {nextCursor ? (
        <ShareRow
          title={t('reports.others')}
          subtitle={t(`reports.counts.${name}`, {
            count: totalCount - items.length,
          })}
          amountFen={remainderFen}
          barColor={colors.secondary}
          {...scale}
          onPress={() =>
            navigation.push(ROUTES.ranking, {
              name,
              title: t('reports.others'),
              cursor: nextCursor,
              ...(period && {period}),
            })
          }
        />
      ) : null}
    </RowGroup>
  );
}

/** The largest rows of a ranking, and a row for the remainder. */
export const TopRanking = observer(({name, period, emptyMessage}) => {
  const {reports} = useStores();
  const result = useServerQuery(
    reports.getTopRowsQuery(RANKING_BY_NAME[name].path, period),
  );
  return (
    <QueryContent result={result}>
      {page =>
        page.items.length === 0 ? (
          <EmptyCard icon="chart-bar" message={emptyMessage} />
        ) : (
          <RankingRows name={name} period={period} page={page} />
        )
      }
    </QueryContent>
  );
});
