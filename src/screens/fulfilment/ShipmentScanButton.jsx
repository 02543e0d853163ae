import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {sumBy} from '../../utils/collections';
import {formatNumber} from '../../utils/numbers';
import {getOpenQty} from '../../utils/orderLines';
import {getBatchQty, listShipmentEntries} from '../../utils/shipments';
import {applyShipmentScan} from '../../utils/shipmentScans';
import {OrderScanButton} from './OrderScanButton';

export function ShipmentScanButton({order, batches}) {
  const {t} = useTranslation();
  const form = useFormContext();
  const [scannedBatchIds] = useState(() => new Set());

  function pickBatch(label) {
    const {problem, batch, changedLines} = applyShipmentScan(
      form.getValues('lines'),
      label,
      {order, batches, scannedBatchIds},
    );
    if (problem) {
      return {problem};
    }
    scannedBatchIds.add(batch.id);
    for (const [orderLineId, qtyByBatchId] of Object.entries(changedLines)) {
      form.setValue(`lines.${orderLineId}`, qtyByBatchId, {shouldDirty: true});
    }
    const scannedQty = sumBy(
      listShipmentEntries(form.getValues('lines')),
      entry => (scannedBatchIds.has(entry.batchId) ? entry.qty : 0),
    );
    return {
      message: t('fulfilment.scannedQty', {
        batchNo: getBatchLabel(batch),
        qty: formatNumber(getBatchQty(batch, changedLines)),
      }),
      isFinished: scannedQty >= sumBy(order.lines, getOpenQty),
    };
  }

  return <OrderScanButton order={order} onScan={pickBatch} />;
}
