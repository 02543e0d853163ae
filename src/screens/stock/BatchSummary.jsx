import {observer} from 'mobx-react-lite';
import {AppText, Banner, SummaryCard} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {getProductIcon} from '../products/getProductIcon';
import {BatchBadge} from './BatchBadge';
import {useBatchDates} from './useBatchDates';

/** Without a trace, only the cached quantity is known. */
function listFigures(batch, totals) {
  if (!totals) {
    return batch.qtyOnHand === null ? [] : [['stock.onHand', batch.qtyOnHand]];
  }
  return [
    ['stock.trace.received', totals.openingQty + totals.receivedQty],
    ['stock.trace.shipped', totals.shippedQty],
    ['stock.trace.returned', totals.returnedQty],
    ['stock.onHand', totals.qtyOnHand],
  ];
}

/** `onAction(action)` opens the sheet of one of the batch's `allowedActions`. */
export const BatchSummary = observer(({batch, product, trace, onAction}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {stock} = useStores();
  const {productionText, expiryText} = useBatchDates(batch);
  const {holdStatus, holdReason, heldAt, quarantinedQty} = batch;
  const subtitleLines = [
    joinParts([product.spec, batch.serialNo]),
    productionText,
    expiryText,
  ];
  const isHeld = holdStatus !== 'none';
  const expiryStatus = stock.getExpiryStatus(batch);

  const getBannerAction = action =>
    batch.allowedActions.includes(action) && {
      label: t(`stock.actions.${action}.title`),
      onPress: () => onAction(action),
    };

  return (
    <SummaryCard
      {...getProductIcon(product)}
      title={product.name}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      badges={
        expiryStatus === 'nearExpiry' && !isHeld && <BatchBadge batch={batch} />
      }
      stats={listFigures(batch, trace?.totals).map(([labelKey, qty]) => ({
        label: t(labelKey),
        value: formatNumber(qty),
      }))}>
      {isHeld && (
        <Banner
          tone="danger"
          icon={holdStatus === 'held' ? 'lock' : 'alert-octagon'}
          title={t('stock.blockedNotice', {
            status: joinParts([
              t(`stock.blockReasons.${holdStatus}`),
              heldAt && formatShortDate(heldAt),
            ]),
          })}
          message={holdReason}>
          {trace?.batchCount > 1 && (
            <AppText variant="caption" color="danger">
              {t('stock.trace.coversSerials', {serialCount: trace.batchCount})}
            </AppText>
          )}
        </Banner>
      )}
      {expiryStatus === 'expired' && (
        <Banner
          tone="danger"
          title={t('stock.blockedNotice', {
            status: t('stock.blockReasons.expired'),
          })}
          action={getBannerAction('dispose')}
        />
      )}
      {quarantinedQty > 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message={t('stock.quarantineNotice', {
            qty: formatNumber(quarantinedQty),
          })}
          action={getBannerAction(
            holdStatus === 'recalled' ? 'dispose' : 'release_quarantine',
          )}
        />
      )}
    </SummaryCard>
  );
});
