import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, ListRow, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {getProductIcon} from '../products/getProductIcon';
import {BatchBadge} from './BatchBadge';
import {Quantity} from './Quantity';

/** The state that the list's `view` filters by, or else the item's most urgent one. */
export function StockBadge({item, view}) {
  const {t} = useTranslation();
  const {
    heldBatch,
    expiredBatch,
    quarantinedBatch,
    recalledBatch,
    nearExpiryBatch,
    isLowStock,
  } = item;
  if (view === 'recalled') {
    return <BatchBadge batch={recalledBatch} />;
  }
  const badgeByView = {
    held: heldBatch && <BatchBadge batch={heldBatch} />,
    expired: expiredBatch && <BatchBadge batch={expiredBatch} />,
    quarantined: quarantinedBatch && (
      <Badge tone="warning" label={t('stock.quarantined')} />
    ),
    lowStock: isLowStock && (
      <Badge tone="warning" label={t('stock.views.lowStock')} />
    ),
    nearExpiry: nearExpiryBatch && <BatchBadge batch={nearExpiryBatch} />,
  };
  return badgeByView[view] || Object.values(badgeByView).find(Boolean);
}

export const StockRow = memo(({item, view, ...rowProps}) => {
  const {t} = useTranslation();
  const {product, batches} = item;
  return (
    <ListRow
      {...getProductIcon(product)}
      title={product.name}
      subtitle={joinParts([
        product.sku,
        product.spec,
        batches.length > 0 && t('stock.batchCount', {count: batches.length}),
      ])}
      trailing={<Quantity qty={product.qtyOnHand} unit={product.unit} />}
      {...rowProps}>
      <Row style={styles.status}>
        <StockBadge item={item} view={view} />
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({status: {marginTop: spacing.xxs}});
