import {observer} from 'mobx-react-lite';
import {AppText, Badge, Column, Icon, Row, Stepper} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {BatchBadge} from '../stock/BatchBadge';
import {useBatchDates} from '../stock/useBatchDates';

export const ShipmentBatchRow = observer(
  ({batch, qty, isOverAllocated, onChange}) => {
    const {t} = useTranslation();
    const {expiryText} = useBatchDates(batch);
    const {blockReason, saleableQty, qtyOnHand} = batch;
    const label = getBatchLabel(batch);
    const stockText = blockReason
      ? t(`fulfilment.ship.blockedQty.${blockReason}`, {
          qty: formatNumber(qtyOnHand),
        })
      : t('fulfilment.ship.availableQty', {qty: formatNumber(saleableQty)});

    return (
      <Column gap="xs">
        <Row>
          <Column fills gap="xxs">
            <Row wraps gap="xs">
              <AppText variant="bodyStrong">{label}</AppText>
              {saleableQty === 0 ? (
                <Badge tone="danger" label={t('fulfilment.ship.locked')} />
              ) : (
                <BatchBadge batch={batch} />
              )}
            </Row>
            <AppText variant="caption" color="secondary">
              {`${expiryText}\n${stockText}`}
            </AppText>
          </Column>
          {saleableQty === 0 && qty === 0 ? (
            <Icon name="lock-outline" />
          ) : (
            <Stepper
              label={t('fulfilment.ship.batchQty', {batchNo: label})}
              value={qty}
              max={saleableQty}
              onChange={onChange}
            />
          )}
        </Row>
        {isOverAllocated && qty > 0 && (
          <AppText role="alert" variant="caption" color="danger">
            {t('fulfilment.ship.exceedsStock', {
              count: saleableQty,
              qty: formatNumber(saleableQty),
            })}
          </AppText>
        )}
      </Column>
    );
  },
);
