function listKnownFields(udi) {
  return Object.entries(udi ?? {}).filter(([, value]) => value !== null);
}

/**
 * Joins the barcodes of a split label, in either order. A barcode starts another
 * label if it contradicts `previousUdi`, or has both a product and a batch.
 */
export function mergeUdiParts(previousUdi, udi) {
  const previousFields = listKnownFields(previousUdi);
  const startsLabel =
    (udi.udiDi && udi.batchNo) ||
    previousFields.some(
      ([name, value]) => udi[name] !== null && udi[name] !== value,
    );
  return startsLabel ? udi : {...udi, ...Object.fromEntries(previousFields)};
}

/** Whether `udi` is the batch barcode of `labelUdi`, read once more. */
export function isBatchPartOf(udi, labelUdi) {
  return (
    !udi.udiDi &&
    listKnownFields(udi).every(([name, value]) => labelUdi?.[name] === value)
  );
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
