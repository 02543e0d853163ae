import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {useController} from 'react-hook-form';
import {AppText, Button, Card, Divider} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {sumBy} from '../../utils/collections';
import {formatNumber} from '../../utils/numbers';
import {getOpenQty} from '../../utils/orderLines';
import {getLineQty, isOverAllocated} from '../../utils/shipments';
import {BatchPicker} from '../stock/BatchPicker';
import {LineHeader} from './LineHeader';
import {ShipmentBatchRow} from './ShipmentBatchRow';

// A serialized product can have hundreds of batches; the rest are in a picker.
const VISIBLE_BATCH_COUNT = 4;

/** The first saleable batches and those that the line uses, then the first locked ones. */
function listVisibleBatches(batches, qtyByBatchId) {
  const isVisible = (batch, index) =>
    index < VISIBLE_BATCH_COUNT || batch.id in qtyByBatchId;
  return [
    ...batches.filter(batch => batch.saleableQty > 0).filter(isVisible),
    ...batches.filter(batch => batch.saleableQty === 0).filter(isVisible),
  ];
}

function describeDifference(t, {qty, openQty, saleableQty}) {
  if (qty > openQty) {
    return t('fulfilment.exceedsOpenQty', {qty: formatNumber(openQty)});
  }
  if (saleableQty === 0) {
    return t('fulfilment.ship.outOfStock');
  }
  const key =
    saleableQty < openQty ? 'fulfilment.ship.shortage' : 'fulfilment.remainder';
  return t(key, {
    qty: formatNumber(openQty - qty),
    saleableQty: formatNumber(saleableQty),
  });
}

/** `batches` are those of the line's product, and `lines` the values of the whole form. */
export const ShipmentLineCard = observer(({orderLine, batches, lines}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const picker = useDisclosure();
  const openQty = getOpenQty(orderLine);
  const {field} = useController({
    name: `lines.${orderLine.id}`,
    rules: {
      validate: (value, formValues) =>
        getLineQty(value) <= openQty &&
        !batches.some(batch => isOverAllocated(batch, formValues.lines)),
    },
  });
  const qtyByBatchId = field.value;
  const qty = getLineQty(qtyByBatchId);
  const saleableQty = sumBy(batches, batch => batch.saleableQty);
  const visibleBatches = listVisibleBatches(batches, qtyByBatchId);
  const otherBatches = batches.filter(
    batch => batch.saleableQty > 0 && !visibleBatches.includes(batch),
  );

  function setBatchQty(batch, batchQty) {
    field.onChange({...qtyByBatchId, [batch.id]: batchQty});
  }

  function addBatch(batch) {
    setBatchQty(batch, Math.min(batch.saleableQty, Math.max(openQty - qty, 0)));
  }

  return (
    <Card>
      <LineHeader
        product={products.getById(orderLine.productId)}
        qty={qty}
        openQty={openQty}
      />
      {visibleBatches.map(batch => (
        <Fragment key={batch.id}>
          <Divider />
          <ShipmentBatchRow
            batch={batch}
            qty={qtyByBatchId[batch.id] ?? 0}
            isOverAllocated={isOverAllocated(batch, lines)}
            onChange={batchQty => setBatchQty(batch, batchQty)}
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
      {qty !== openQty && (
        <>
          <Divider />
          <AppText
            role={qty > openQty ? 'alert' : undefined}
            variant="caption"
            color={qty > openQty ? 'danger' : 'secondary'}>
            {describeDifference(t, {qty, openQty, saleableQty})}
          </AppText>
        </>
      )}
      <BatchPicker
        {...picker.sheetProps}
        title={t('fulfilment.ship.chooseBatch')}
        batches={otherBatches}
        onSelect={addBatch}
      />
    </Card>
  );
});
