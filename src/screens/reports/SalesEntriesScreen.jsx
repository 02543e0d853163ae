import {observer} from 'mobx-react-lite';
import {IconButton} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {AmountRow, FigureList} from './FigureList';
import {useFormatPeriod} from './useFormatPeriod';

/**
 * The orders and credit notes behind a sales figure. The params, except
 * `title`, are the filters of its API route.
 */
export const SalesEntriesScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const formatPeriod = useFormatPeriod();
  const {reports, today} = useStores();
  const {title, period = today.slice(0, 7), ...filters} = route.params ?? {};

  return (
    <FigureList
      title={title ?? t('reports.sales.title')}
      actions={
        !title && (
          <IconButton
            icon="chart-box-outline"
            label={t('reports.sales.openReport')}
            onPress={() => navigation.navigate(ROUTES.reports, {period})}
          />
        )
      }
      query={reports.getListQuery('sales/entries', {period, ...filters})}
      getCaption={() => formatPeriod(period)}
      renderRow={entry => (
        <AmountRow
          title={entry.customerName}
          subtitle={joinParts([
            entry.orderNo,
            entry.kind !== 'order' && t(`finance.entryKinds.${entry.kind}`),
          ])}
          amountFen={entry.amountFen}
          amountNote={formatShortDate(entry.postedOn)}
          onPress={() =>
            navigation.navigate(ROUTES.orderDetail, {id: entry.orderId})
          }
        />
      )}
      emptyMessage={t('reports.sales.rule')}
    />
  );
});
