import {observer} from 'mobx-react-lite';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  ListRow,
  Screen,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {PagedList} from '../common/PagedList';

export function AmountRow({amountFen, amountNote, ...rowProps}) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Column align="flex-end">
          <AppText
            variant="bodyStrong"
            color={amountFen < 0 ? 'danger' : 'text'}
            isNumeric>
            {formatMoney(amountFen)}
          </AppText>
          {amountNote ? (
            <AppText variant="footnote" color="secondary">
              {amountNote}
            </AppText>
          ) : null}
        </Column>
      }
    />
  );
}

/** The screen of the rows behind a figure, under their exact total. */
export const FigureList = observer(
  ({title, actions, query, getCaption, renderRow, emptyMessage}) => {
    const {t} = useTranslation();
    const {queries} = useStores();
    const firstPage = queries.getState(query.key).data;

    return (
      <Screen title={title} actions={actions}>
        <PagedList
          query={query}
          renderRow={renderRow}
          nextPageLabel={t('common.showMore')}
          empty={
            <EmptyState
              icon="chart-bar"
              title={t('reports.emptyTitle')}
              message={emptyMessage}
            />
          }>
          {firstPage && (
            <Card accessible gap="xxs">
              <AppText variant="caption" color="secondary">
                {getCaption(firstPage)}
              </AppText>
              <AppText variant="title">
                {formatMoney(firstPage.totalFen)}
              </AppText>
            </Card>
          )}
        </PagedList>
      </Screen>
    );
  },
);
