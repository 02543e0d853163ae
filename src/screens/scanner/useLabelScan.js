import {useRef, useState} from 'react';
import {waitForSheetDismissal} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {parseUdi, UdiError} from '../../utils/parseUdi';
import {
  findProductByUdiDi,
  isBatchPartOf,
  isCompleteUdi,
  mergeUdiParts,
} from '../../utils/udiLabels';
import {useConflictSheet} from '../sync/useConflictSheet';

/**
 * Collects barcodes until they name a product and a batch. `pendingLabel` is the
 * `{product?, udi}` read so far, and `notice` the outcome of the last barcode.
 */
export function useLabelScan({expectedProducts = [], onScan, onClose}) {
  const {t} = useTranslation();
  const {products, sync} = useStores();
  const {resolveConflicts, conflictSheet} = useConflictSheet();
  const [pendingLabel, setPendingLabel] = useState(null);
  const [notice, setNotice] = useState(null);
  const submittedUdi = useRef(null);

  function showError(error) {
    const message =
      error instanceof UdiError
        ? t(`scanner.problems.${error.code}`)
        : describeError(error);
    setNotice({tone: 'danger', message});
  }

  async function submitLabel(label) {
    setPendingLabel(null);
    submittedUdi.current = label.udi;
    const result = await onScan(label);
    if (result?.message) {
      setNotice(result);
    } else {
      onClose();
    }
  }

  async function updateLabel({product, udi}) {
    setNotice(null);
    if (product && isCompleteUdi(udi, product)) {
      await submitLabel({product, udi});
    } else {
      setPendingLabel({product, udi});
    }
  }

  /** Just after a launch or sign-in, a known code would look unknown. */
  async function waitForProducts() {
    await sync.restoreState();
    if (!products.hasLoaded) {
      await sync.syncNow();
    }
  }

  async function readBarcode(text) {
    const udiPart = parseUdi(text);
    // Otherwise the last label's batch would be joined to the next product.
    if (!pendingLabel && isBatchPartOf(udiPart, submittedUdi.current)) {
      return;
    }
    const udi = mergeUdiParts(pendingLabel?.udi, udiPart);
    if (!products.hasLoaded) {
      await waitForProducts();
    }
    const product = findProductByUdiDi(
      [
        ...expectedProducts,
        ...products.activeRecords,
        ...products.archivedRecords,
      ],
      udi.udiDi,
    );
    await updateLabel({product, udi});
  }

  async function linkProduct(product) {
    const {udi} = pendingLabel;
    await waitForSheetDismissal();
    const {isDiscarded} = await resolveConflicts(
      products.updateRecord(product, {udiDi: udi.udiDi}),
    );
    if (!isDiscarded) {
      await updateLabel({product: products.getById(product.id), udi});
    }
  }

  /** Resolves to whether `promise` was fulfilled. A toast would be hidden by the sheet. */
  async function reportFailure(promise) {
    try {
      await promise;
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    pendingLabel,
    notice,
    conflictSheet,
    readBarcode: text => reportFailure(readBarcode(text)),
    linkProduct: product => reportFailure(linkProduct(product)),
    submitPendingLabel: () => reportFailure(submitLabel(pendingLabel)),
  };
}
