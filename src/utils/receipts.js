import {sumBy} from './collections';

export const MAX_RECEIPT_ENTRY_COUNT = 1000;

// The receipt form holds `lines`, each `{orderLineId, isSkipped, batches,
// refusals}`. A batch has `serialNumbers`, as typed, if its product is
// serialized, else `qty`.

export function parseSerialNumbers(text) {
  return text
    .split(/[\n\r\t,，、;；]/)
    .map(serialNo => serialNo.trim())
    .filter(Boolean);
}

export function buildReceiptBatch(product, qty) {
  return {
    batchNo: '',
    producedOn: null,
    expiresOn: null,
    ...(product.isSerialized
      ? {serialNumbers: ''}
      : {qty: qty > 0 ? qty : null}),
  };
}

function listBatchEntries({serialNumbers, ...batch}) {
  if (serialNumbers === undefined) {
    return [batch];
  }
  return parseSerialNumbers(serialNumbers).map(serialNo => ({
    ...batch,
    serialNo,
    qty: 1,
  }));
}

/** The request's lines, each with the path of the form's batch that it came from. */
export function listReceiptEntries(lines) {
  return lines.flatMap(({orderLineId, isSkipped, batches}, lineIndex) =>
    (isSkipped ? [] : batches).flatMap((batch, batchIndex) =>
      listBatchEntries(batch).map(entry => ({
        formPath: `lines.${lineIndex}.batches.${batchIndex}`,
        requestLine: {orderLineId, ...entry},
      })),
    ),
  );
}

/** A quantity that is blank or not yet a number counts as 0. */
export function getReceiptQty(lines) {
  return sumBy(listReceiptEntries(lines), ({requestLine: {qty}}) =>
    Number.isInteger(qty) ? qty : 0,
  );
}

export function listRefusals(lines) {
  return lines.flatMap(({orderLineId, isSkipped, refusals}) =>
    isSkipped ? [] : refusals.map(refusal => ({orderLineId, ...refusal})),
  );
}

export function getRefusedQty(lines) {
  return sumBy(listRefusals(lines), refusal => refusal.qty);
}

/** The line's batches after `qty` more units are refused. A quantity that the user changed stays. */
export function subtractRefusedQty(line, qty, openQty) {
  const expectedQty = openQty - getRefusedQty([line]);
  const [batch, otherBatch] = line.batches;
  const isUnchanged =
    !otherBatch && (batch?.qty === expectedQty || batch?.serialNumbers === '');
  if (!isUnchanged) {
    return line.batches;
  }
  if (qty >= expectedQty) {
    return [];
  }
  return 'qty' in batch ? [{...batch, qty: expectedQty - qty}] : [batch];
}

/** Renames the keys of a refusal's `details.fields` from request paths to form paths. */
export function mapReceiptFields(fields, entries) {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([path, code]) => {
      const [listName, index, name] = path.split('.');
      if (listName !== 'lines') {
        return [[path, code]];
      }
      const formName = name === 'serialNo' ? 'serialNumbers' : name;
      return name ? [[`${entries[index].formPath}.${formName}`, code]] : [];
    }),
  );
}
