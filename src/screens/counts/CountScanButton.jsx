import {useState} from 'react';
import {Button, waitForSheetDismissal} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {filterBatchesByUdi, isCompleteUdi} from '../../utils/udiLabels';
import {ScanSheet} from '../scanner/ScanSheet';
import {CountedQtySheet} from './CountedQtySheet';
import {FoundBatchSheet} from './FoundBatchSheet';

/**
 * A scanned serial number counts as one unit, a batch asks for its quantity and
 * an unknown one is added. A label without either goes to `onSearch(searchText)`.
 */
export function CountScanButton({onSearch}) {
  const {t} = useTranslation();
  const {counts, batches} = useStores();
  const scanner = useDisclosure();
  const [scannedBatch, setScannedBatch] = useState(null);
  const [foundGoods, setFoundGoods] = useState(null);

  async function countLabel({product, udi}) {
    if (!isCompleteUdi(udi, product)) {
      onSearch(`${product.sku} ${udi.batchNo ?? ''}`);
      return undefined;
    }
    const [batch] = filterBatchesByUdi(
      batches.getProductBatches(product.id),
      udi,
    );
    if (batch?.serialNo) {
      counts.setCountedQty(batch, 1);
      return {
        tone: 'success',
        title: product.name,
        message: t('counts.serialCounted', {serialNo: batch.serialNo}),
      };
    }

    scanner.close();
    await waitForSheetDismissal();
    if (batch) {
      setScannedBatch(batch);
    } else {
      setFoundGoods({...udi, productId: product.id});
    }
    return undefined;
  }

  return (
    <>
      <Button
        fills
        variant="secondary"
        icon="barcode-scan"
        label={t('counts.scan')}
        onPress={scanner.open}
      />
      <ScanSheet {...scanner.sheetProps} onScan={countLabel} />
      {scannedBatch && (
        <CountedQtySheet
          batch={scannedBatch}
          onClose={() => setScannedBatch(null)}
        />
      )}
      {foundGoods && (
        <FoundBatchSheet
          goods={foundGoods}
          onClose={() => setFoundGoods(null)}
        />
      )}
    </>
  );
}
