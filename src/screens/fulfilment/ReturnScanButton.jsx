import {useFormContext} from 'react-hook-form';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {applyReturnScan} from '../../utils/returns';
import {OrderScanButton} from './OrderScanButton';

export function ReturnScanButton({order, items}) {
  const {t} = useTranslation();
  const form = useFormContext();

  function addUnit(label) {
    const {problem, item, qty} = applyReturnScan(
      form.getValues('lines'),
      label,
      items,
    );
    if (problem) {
      return {problem};
    }
    const name = `lines.${item.orderLineId}`;
    form.setValue(
      name,
      {...form.getValues(name), [item.batch.id]: qty},
      {shouldDirty: true},
    );
    return {
      message: t('fulfilment.scannedQty', {
        batchNo: getBatchLabel(item.batch),
        qty: formatNumber(qty),
      }),
    };
  }

  return <OrderScanButton order={order} onScan={addUnit} />;
}
