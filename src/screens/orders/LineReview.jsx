import {Badge, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';
import {StockNote} from './StockNote';

function ListPriceBadge({unitPriceFen, listPriceFen}) {
  const {t} = useTranslation();
  if (unitPriceFen === listPriceFen) {
    return <Badge label={t('orders.approval.atListPrice')} />;
  }
  const amounts = {
    difference: formatMoney(Math.abs(unitPriceFen - listPriceFen)),
    price: formatMoney(listPriceFen),
  };
  return unitPriceFen < listPriceFen ? (
    <Badge
      tone="warning"
      label={t('orders.approval.belowListPrice', amounts)}
    />
  ) : (
    <Badge tone="info" label={t('orders.approval.aboveListPrice', amounts)} />
  );
}

/** What an approver checks on a line: its price against the list price, and the stock. */
export function LineReview({order, line, product}) {
  const {t} = useTranslation();
  const orderedQty = sumBy(order.lines, ({productId, qty}) =>
    productId === product.id ? qty : 0,
  );
  const priceBadge =
    order.kind === 'sales' ? (
      <ListPriceBadge
        unitPriceFen={line.unitPriceFen}
        listPriceFen={product.priceFen}
      />
    ) : (
      <Badge
        tone={line.unitPriceFen > product.priceFen ? 'warning' : 'neutral'}
        label={t('orders.editor.listPrice', {
          price: formatMoney(product.priceFen),
        })}
      />
    );
  return (
    <Row wraps gap="xs" justify="space-between">
      {product.priceFen > 0 && priceBadge}
      <StockNote kind={order.kind} product={product} orderedQty={orderedQty} />
    </Row>
  );
}
