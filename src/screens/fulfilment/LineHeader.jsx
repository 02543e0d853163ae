import {AppText, Badge, Column, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

function getBadgeStyle(qty, openQty) {
  if (qty === openQty) {
    return {tone: 'success', icon: 'check'};
  }
  return qty > openQty
    ? {tone: 'danger', icon: 'alert-circle'}
    : {tone: 'warning'};
}

/** An order line's product, and how much of its open quantity is entered. */
export function LineHeader({product, qty, openQty}) {
  const {t} = useTranslation();
  const {name, sku, spec, deviceClass} = product;
  return (
    <Row align="flex-start">
      <Column fills>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinParts([
            sku,
            spec,
            deviceClass && t(`common.deviceClasses.${deviceClass}`),
          ])}
        </AppText>
      </Column>
      <Badge
        {...getBadgeStyle(qty, openQty)}
        label={t('fulfilment.qtyOfOpen', {
          qty: formatNumber(qty),
          openQty: formatNumber(openQty),
        })}
      />
    </Row>
  );
}
