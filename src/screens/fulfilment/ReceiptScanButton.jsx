import {observer} from 'mobx-react-lite';
import {useFormContext} from 'react-hook-form';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {applyReceiptScan, hasUnscannedGoods} from '../../utils/receiptScans';
import {joinParts} from '../../utils/text';
import {OrderScanButton} from './OrderScanButton';

export const ReceiptScanButton = observer(({order}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {today} = useStores();
  const form = useFormContext();

  function enterLabel(label) {
    const {problem, lineIndex, batches, batch} = applyReceiptScan(
      form.getValues('lines'),
      label,
      {order, today},
    );
    if (problem) {
      return {problem};
    }
    const name = `lines.${lineIndex}`;
    form.setValue(`${name}.isSkipped`, false);
    form.setValue(`${name}.batches`, batches, {shouldDirty: true});
    form.clearErrors(name);
    if (!batch.batchNo) {
      return {
        message: t('fulfilment.receive.typeBatchNo', {
          name: label.product.name,
        }),
        isFinished: true,
      };
    }
    return {
      message: joinParts([
        t('fulfilment.receive.scanned', {batchNo: getBatchLabel(label.udi)}),
        batch.expiresOn &&
          t('stock.expiresOnDate', {date: formatDate(batch.expiresOn)}),
      ]),
      isFinished: !hasUnscannedGoods(form.getValues('lines'), order),
    };
  }

  return <OrderScanButton order={order} onScan={enterLabel} />;
});
