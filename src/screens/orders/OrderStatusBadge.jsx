import {Badge} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {getDisplayStatus} from '../../utils/orders';
import {SyncBadge} from '../sync/SyncBadge';

const TONE_BY_STATUS = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'info',
  fulfilled: 'success',
  closed: 'accent',
  cancelled: 'danger',
};

export function OrderStatusBadge({order}) {
  const {t} = useTranslation();
  if (order.isOpeningBalance) {
    return <Badge label={t('orders.detail.openingBalance')} />;
  }
  const status = getDisplayStatus(order);
  return (
    <SyncBadge record={order}>
      <Badge
        tone={TONE_BY_STATUS[status]}
        label={t(`orders.statuses.${status}`)}
      />
    </SyncBadge>
  );
}
