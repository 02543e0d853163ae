import {observer} from 'mobx-react-lite';
import {showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {ScanButton} from '../scanner/ScanButton';

/**
 * Scans the goods of `order`. `onScan({product, udi})` returns `{problem}`, or
 * `{message, isFinished}`; the sheet stays open until `isFinished`.
 */
export const OrderScanButton = observer(({order, onScan}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const productIds = new Set(order.lines.map(line => line.productId));

  function handleScan({product, udi}) {
    const {problem, message, isFinished} = onScan({product, udi});
    if (problem) {
      return {
        tone: problem === 'alreadyScanned' ? 'info' : 'danger',
        title: product.name,
        message: t(`fulfilment.scanProblems.${problem}`, {
          batchNo: getBatchLabel(udi),
        }),
      };
    }
    if (isFinished) {
      showToast(message);
      return null;
    }
    return {tone: 'success', title: product.name, message};
  }

  return (
    <ScanButton
      expectedProducts={products.getByIds([...productIds])}
      onScan={handleScan}
    />
  );
});
