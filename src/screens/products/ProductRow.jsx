import {observer} from 'mobx-react-lite';
import {AppText, Column, ListRow} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {getProductIcon} from './getProductIcon';
import {ProductStatusBadge} from './ProductStatusBadge';

const StockCaption = observer(({product}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const saleableQty = products.getSaleableQty(product);
  const {claimedQty} = product;
  return (
    <AppText
      variant="caption"
      color={claimedQty > saleableQty ? 'warning' : 'secondary'}>
      {joinParts([
        t('products.saleableQty', {qty: formatNumber(saleableQty)}),
        claimedQty > 0 &&
          t('products.claimedQty', {qty: formatNumber(claimedQty)}),
      ])}
    </AppText>
  );
});

export const ProductRow = observer(({product, ...rowProps}) => {
  const {hasPermission} = useStores();
  return (
    <ListRow
      {...getProductIcon(product)}
      title={product.name}
      subtitle={joinParts([product.sku, product.spec])}
      trailing={
        <Column gap="xs" align="flex-end">
          <AppText variant="bodyStrong" isNumeric>
            {formatMoney(product.priceFen)}
          </AppText>
          <ProductStatusBadge product={product} />
        </Column>
      }
      {...rowProps}>
      {hasPermission('saleableStock.read') && (
        <StockCaption product={product} />
      )}
    </ListRow>
  );
});
