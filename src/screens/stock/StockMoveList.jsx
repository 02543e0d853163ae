import {useNavigation} from '@react-navigation/native';
import {
  AppText,
  Column,
  EmptyCard,
  ListRow,
  Row,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {joinParts} from '../../utils/text';
import {PagedList} from '../common/PagedList';
import {ExportButton} from '../exporting/ExportButton';
import {getDocumentRouteName} from './getDocumentRouteName';
import {MOVE_REASON_ICONS} from './moveReasonIcons';
import {SignedQuantity} from './SignedQuantity';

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
      trailing={<SignedQuantity delta={delta} />}
      onPress={() =>
        navigation.navigate(getDocumentRouteName(reason), {id: documentId})
      }>
      <AppText variant="caption" color="secondary">
        {joinParts([
          formatShortDate(move.postedOn),
          showsBatch && getBatchLabel(move),
          move.note,
        ])}
      </AppText>
    </ListRow>
  );
}

/** The body of a screen: `children`, then the moves of `filter`, `{productId}` or `{batchId}`. */
export function StockMoveList({filter, children}) {
  const {t} = useTranslation();
  const {stock} = useStores();
  const exportName = t('exporting.kinds.stockMoves.name');
  return (
    <PagedList
      query={stock.getMovesQuery(filter)}
      renderRow={move => (
        <StockMoveRow move={move} showsBatch={!filter.batchId} />
      )}
      empty={
        <EmptyCard icon="swap-vertical" message={t('stock.noMovements')} />
      }>
      {children}
      <Row>
        <Column fills>
          <Section title={t('stock.movements')} />
        </Column>
        <ExportButton
          path="/exports/stock-moves"
          query={filter}
          fileName={exportName}
          accessibilityLabel={t('exporting.exportNamed', {name: exportName})}
        />
      </Row>
    </PagedList>
  );
}
