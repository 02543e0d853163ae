import {observer} from 'mobx-react-lite';
import {AppText, Badge} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';

/** A shortage only warns: goods may be sold before they are bought. */
export const StockNote = observer(({kind, product, orderedQty}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const stockQty =
    kind === 'sales'
      ? Math.max(products.getSaleableQty(product) - product.claimedQty, 0)
      : product.qtyOnHand;
  const qty = formatNumber(stockQty);

  if (kind === 'sales' && orderedQty > stockQty) {
    return (
      <Badge
        tone="warning"
        icon="alert"
        label={
          stockQty > 0
            ? t('orders.editor.shortage', {qty})
            : t('orders.editor.outOfStock')
        }
      />
    );
  }
  return (
    <AppText variant="caption" color="secondary">
      {t(`orders.${kind}.stock`, {qty})}
    </AppText>
  );
});
