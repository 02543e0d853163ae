import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  CardList,
  Column,
  EmptyCard,
  ListRow,
  QueryContent,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {OfflineBanner} from '../sync/OfflineBanner';
import {MOVE_REASON_ICONS} from './moveReasonIcons';
import {useStockMoves} from './useStockMoves';

function StockMoveRow({move, showsBatch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatShortDate} = useFormat();
  const {reason, delta, counterpartyName, documentId, documentNo} = move;
  const reasonText = t(`stock.moveReasons.${reason}`);
  return (
    <ListRow
      {...MOVE_REASON_ICONS[reason]}
      title={counterpartyName ?? reasonText}
      subtitle={joinParts([documentNo, counterpartyName && reasonText])}
      trailing={
        <AppText
          variant="heading"
          color={delta > 0 ? 'success' : 'text'}
          isNumeric>
          {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
        </AppText>
      }
      onPress={() =>
        navigation.navigate(ROUTES.stockDocument, {id: documentId})
      }>
      <AppText variant="caption" color="secondary">
        {joinParts([
          formatShortDate(move.postedOn),
          showsBatch && getBatchLabel(move),
        ])}
      </AppText>
    </ListRow>
  );
}

/** The body of a screen: `children`, then the moves of `filter`, `{productId}` or `{batchId}`. */
export const StockMoveList = observer(({filter, children}) => {
  const {t} = useTranslation();
  const {sync} = useStores();
  const {result, moves, hasOlderMoves, loadOlderMoves} = useStockMoves(filter);
  return (
    <CardList
      items={moves}
      renderRow={move => (
        <StockMoveRow move={move} showsBatch={!filter.batchId} />
      )}
      header={
        <>
          <OfflineBanner />
          {children}
          <Section title={t('stock.movements')} />
        </>
      }
      empty={
        <Column>
          <QueryContent result={result}>
            {() => (
              <EmptyCard
                icon="swap-vertical"
                message={t('stock.noMovements')}
              />
            )}
          </QueryContent>
        </Column>
      }
      footer={
        hasOlderMoves && (
          <Button
            variant="secondary"
            label={t('common.loadOlder')}
            onPress={loadOlderMoves}
          />
        )
      }
      onRefresh={() => Promise.all([sync.syncNow(), result.refresh()])}
    />
  );
});
