import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {isSelectablePeriod} from '../../utils/periods';
import {joinParts} from '../../utils/text';
import {AmountRow, FigureList} from './FigureList';
import {RANKING_BY_NAME} from './rankings';
import {useDescribeItem} from './useDescribeItem';
import {useFormatPeriod} from './useFormatPeriod';

/** The ranking `name`. The other params, except `title`, are the filters of its API route. */
export const RankingScreen = observer(({route}) => {
  const {t} = useTranslation();
  const formatPeriod = useFormatPeriod();
  const {reports, today} = useStores();
  const {name: requestedName, title, ...filters} = route.params;
  const name = Object.keys(RANKING_BY_NAME).includes(requestedName)
    ? requestedName
    : 'customers';
  const describeItem = useDescribeItem(name, filters.period);

  return (
    <FigureList
      title={title ?? t('reports.title')}
      query={reports.getListQuery(RANKING_BY_NAME[name].path, filters)}
      getCaption={({totalCount}) =>
        joinParts([
          isSelectablePeriod(filters.period, today) &&
            formatPeriod(filters.period),
          t(`reports.counts.${name}`, {count: totalCount}),
        ])
      }
      renderRow={item => (
        <AmountRow amountFen={item.amountFen} {...describeItem(item)} />
      )}
      emptyMessage={t('reports.emptyMessage')}
    />
  );
});
