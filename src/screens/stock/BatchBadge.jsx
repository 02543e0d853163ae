import {observer} from 'mobx-react-lite';
import {Badge} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBlockReason} from '../../utils/batches';
import {countDays} from '../../utils/dates';

/** Why a batch needs attention; nothing for an ordinary one. */
export const BatchBadge = observer(({batch}) => {
  const {t} = useTranslation();
  const {stock, today} = useStores();
  const blockReason = getBlockReason(batch, today);
  if (blockReason) {
    return (
      <Badge tone="danger" label={t(`stock.blockReasons.${blockReason}`)} />
    );
  }
  if (stock.getExpiryStatus(batch) === 'nearExpiry') {
    const count = countDays(today, batch.expiresOn);
    return <Badge tone="warning" label={t('stock.daysLeft', {count})} />;
  }
  return null;
});
