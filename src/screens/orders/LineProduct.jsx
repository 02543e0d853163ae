import {AppText, Column} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

/** `product` is undefined until the pull that brings it has finished. */
export function LineProduct({product, fills}) {
  const {t} = useTranslation();
  return (
    <Column fills={fills}>
      <AppText variant="bodyStrong">
        {product?.name ?? t('orders.unknownProduct')}
      </AppText>
      {product && (
        <AppText variant="caption" color="secondary">
          {joinParts([product.sku, product.spec])}
        </AppText>
      )}
    </Column>
  );
}
