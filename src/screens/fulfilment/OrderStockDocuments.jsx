import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  ListRow,
  QueryContent,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {groupBy, sumBy} from '../../utils/collections';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {MOVE_REASON_ICONS} from '../stock/moveReasonIcons';

function describeBatches(lines) {
  return joinParts(
    [...groupBy(lines, line => line.batchNo)].map(([batchNo, batchLines]) => {
      const qty = sumBy(batchLines, line => Math.abs(line.delta));
      return `${batchNo} × ${formatNumber(qty)}`;
    }),
  );
}

function StockDocumentRow({stockDocument}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatShortDate} = useFormat();
  const {id, documentNo, reason, postedOn, userName, lines, refusals} =
    stockDocument;
  const refusedQty = sumBy(refusals, refusal => refusal.qty);
  return (
    <ListRow
      {...MOVE_REASON_ICONS[reason]}
      title={documentNo}
      subtitle={joinParts([
        t(`stock.moveReasons.${reason}`),
        formatShortDate(postedOn),
        userName,
      ])}
      onPress={() => navigation.navigate(ROUTES.stockDocument, {id})}>
      <AppText variant="caption" color="secondary" numberOfLines={2}>
        {joinParts([
          describeBatches(lines),
          refusedQty > 0 &&
            t('fulfilment.refusal.refusedQty', {qty: formatNumber(refusedQty)}),
        ])}
      </AppText>
    </ListRow>
  );
}

/** The receipts, shipments and returns of `order`; nothing before the first one. */
export const OrderStockDocuments = observer(({order}) => {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  const hasStockMoves = order.lines.some(line => line.fulfilledQty > 0);
  // A wholly refused delivery has a document but no stock moves.
  const canHaveRefusals = order.kind === 'purchase' && order.approvedAt;
  const result = useServerQuery(
    hasStockMoves || canHaveRefusals
      ? fulfilment.getOrderDocumentsQuery(order.id)
      : null,
  );
  if (!hasStockMoves && !result.data?.length) {
    return null;
  }
  return (
    <Section title={t(`fulfilment.orderDocuments.${order.kind}`)}>
      <QueryContent result={result} skeletonRowCount={1}>
        {stockDocuments => (
          <RowGroup>
            {stockDocuments.map(stockDocument => (
              <StockDocumentRow
                key={stockDocument.id}
                stockDocument={stockDocument}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
});
