import {Badge} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {SyncBadge} from '../sync/SyncBadge';

/** Renders nothing for a synced, active product with enough stock. */
export function ProductStatusBadge({product}) {
  const {t} = useTranslation();
  const {products, hasPermission} = useStores();
  return (
    <SyncBadge record={product}>
      {product.archivedAt && <Badge label={t('common.archived')} />}
      {hasPermission('stock.read') && products.isLowStock(product) && (
        <Badge tone="warning" label={t('products.lowStock')} />
      )}
    </SyncBadge>
  );
}
