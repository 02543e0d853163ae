/**
 * Joins the barcodes of a split label, in either order. A barcode that
 * contradicts `previousUdi` starts another label.
 */
export function mergeUdiParts(previousUdi, udi) {
  const previousFields = Object.entries(previousUdi ?? {}).filter(
    ([, value]) => value !== null,
  );
  const isSameLabel = previousFields.every(
    ([name, value]) => udi[name] === null || udi[name] === value,
  );
  return isSameLabel ? {...udi, ...Object.fromEntries(previousFields)} : udi;
}

/** A product's UDI-DI may be on file as a 13-digit GTIN. */
export function findProductByUdiDi(products, udiDi) {
  return products.find(
    product => product.udiDi && product.udiDi.padStart(14, '0') === udiDi,
  );
}

/** Whether `udi` names one batch of `product`, or one unit of a serialized one. */
export function isCompleteUdi(udi, product) {
  return Boolean(udi.serialNo || (udi.batchNo && !product.isSerialized));
}

/** The ones of a product's `batches` that have the scanned batch and serial number. */
export function filterBatchesByUdi(batches, {batchNo, serialNo}) {
  return batches.filter(batch =>
    serialNo && batch.serialNo
      ? batch.serialNo === serialNo
      : batch.batchNo === (batchNo ?? serialNo),
  );
}
