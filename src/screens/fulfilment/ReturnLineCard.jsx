import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {useController} from 'react-hook-form';
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Stepper,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {BatchBadge} from '../stock/BatchBadge';
import {BatchPicker} from '../stock/BatchPicker';
import {useBatchDates} from '../stock/useBatchDates';

// A serialized product can have hundreds of batches; the rest are in a picker.
const VISIBLE_BATCH_COUNT = 6;

const ReturnBatchRow = observer(({kind, item, qty, onChange}) => {
  const {t} = useTranslation();
  const {batch, movedQty, returnableQty, maxQty} = item;
  const {expiryText} = useBatchDates(batch);
  const label = getBatchLabel(batch);
  const describeQty = (name, value) =>
    t(`fulfilment.batchQty.${name}`, {qty: formatNumber(value)});
  const isSale = kind === 'customerReturn';
  const quantityText = joinParts([
    describeQty(isSale ? 'shipped' : 'received', movedQty),
    returnableQty < movedQty &&
      describeQty('credited', movedQty - returnableQty),
  ]);
  const details = [
    expiryText,
    quantityText,
    !isSale && describeQty('onHand', batch.qtyOnHand),
  ];

  return (
    <Column gap="xs">
      <Row>
        <Column fills gap="xxs">
          <Row wraps gap="xs">
            <AppText variant="bodyStrong">{label}</AppText>
            <BatchBadge batch={batch} />
          </Row>
          <AppText variant="caption" color="secondary">
            {details.filter(Boolean).join('\n')}
          </AppText>
        </Column>
        {maxQty > 0 ? (
          <Stepper
            label={t(`fulfilment.${kind}.batchQty`, {batchNo: label})}
            value={qty}
            max={maxQty}
            onChange={onChange}
          />
        ) : (
          <Icon name="lock-outline" />
        )}
      </Row>
      {qty > maxQty && (
        <AppText role="alert" variant="caption" color="danger">
          {describeQty(
            maxQty < returnableQty ? 'exceedsOnHand' : 'exceedsMoved',
            maxQty,
          )}
        </AppText>
      )}
      {kind === 'correct' && qty > 0 && qty <= maxQty && (
        <AppText variant="label" color="info">
          {describeQty('corrected', returnableQty - qty)}
        </AppText>
      )}
    </Column>
  );
});

/** `items` are the returnable batches of `orderLine`. */
export const ReturnLineCard = observer(({kind, orderLine, items}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const picker = useDisclosure();
  const {name, sku, spec} = products.getById(orderLine.productId);
  const {field} = useController({
    name: `lines.${orderLine.id}`,
    rules: {
      validate: value =>
        !items.some(item => value[item.batch.id] > item.maxQty),
    },
  });
  const qtyByBatchId = field.value;
  const isVisible = (item, index) =>
    index < VISIBLE_BATCH_COUNT || item.batch.id in qtyByBatchId;
  const otherBatches = items
    .filter((item, index) => item.maxQty > 0 && !isVisible(item, index))
    .map(item => item.batch);

  function setBatchQty(batch, qty) {
    field.onChange({...qtyByBatchId, [batch.id]: qty});
  }

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinParts([sku, spec, formatMoney(orderLine.unitPriceFen)])}
        </AppText>
      </Column>
      {items.filter(isVisible).map(item => (
        <Fragment key={item.batch.id}>
          <Divider />
          <ReturnBatchRow
            kind={kind}
            item={item}
            qty={qtyByBatchId[item.batch.id] ?? 0}
            onChange={qty => setBatchQty(item.batch, qty)}
          />
        </Fragment>
      ))}
      {otherBatches.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={t('fulfilment.ship.chooseBatch')}
          onPress={picker.open}
        />
      )}
      <BatchPicker
        {...picker.sheetProps}
        title={t('fulfilment.ship.chooseBatch')}
        batches={otherBatches}
        onSelect={batch => setBatchQty(batch, 1)}
      />
    </Card>
  );
});
