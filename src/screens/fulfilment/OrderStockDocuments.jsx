import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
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
  const {id, documentNo, reason, postedOn, userName, lines} = stockDocument;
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
        {describeBatches(lines)}
      </AppText>
    </ListRow>
  );
}

/** The receipts or shipments of `order`; nothing before goods have moved. */
export const OrderStockDocuments = observer(({order}) => {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  const hasStockMoves = order.lines.some(line => line.fulfilledQty > 0);
  const result = useServerQuery(
    hasStockMoves ? fulfilment.getOrderDocumentsQuery(order.id) : null,
  );
  if (!hasStockMoves) {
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
