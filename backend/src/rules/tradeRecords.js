import {getLocalDateTime} from './dates.js';

// The records that an inspector asks for. They read only a stock document's
// snapshot, so later changes to products and counterparties cannot alter them.

function describeDocument({documentNo, reason, postedOn, snapshot}) {
  const {orderNo, userName, counterparty, delivery} = snapshot;
  return {
    documentNo,
    reason,
    postedOn,
    orderNo,
    userName,
    counterpartyName: counterparty.name,
    address: counterparty.address,
    contactName: counterparty.contactName || delivery?.contactName,
    phone: counterparty.phone || delivery?.contactPhone,
    licenceNo: counterparty.licenceNo,
    permitNumbers: counterparty.permitNumbers,
    carrier: delivery?.carrier,
    deliveryAddress: delivery?.address,
    transportConditions: delivery?.transportConditions,
  };
}

/** One record for each line. Only the quantity of a correction is negative. */
export function buildLineRecords(document) {
  const header = describeDocument(document);
  return document.snapshot.lines.map(line => {
    const {delta, unitPriceFen} = line;
    const qty = document.reason === 'correction' ? delta : Math.abs(delta);
    const amountFen = unitPriceFen === null ? null : qty * unitPriceFen;
    return {...header, ...line, qty, amountFen};
  });
}

/** The accepted lines of a receipt, then its refused goods. */
export function buildInspectionRecords(document, timeZone) {
  const {transport} = document.snapshot;
  const coldChain = transport && {
    ...transport,
    departedAt: getLocalDateTime(new Date(transport.departedAt), timeZone),
  };
  const acceptedRecords = buildLineRecords(document).map(record => ({
    ...record,
    acceptedQty: record.qty,
  }));
  const refusedRecords = document.snapshot.refusals.map(
    ({reason, ...refusal}) => ({
      ...describeDocument(document),
      ...refusal,
      qualityStatus: 'nonconforming',
      acceptedQty: 0,
      defect: reason,
    }),
  );
  return [...acceptedRecords, ...refusedRecords].map(record => ({
    ...record,
    ...coldChain,
  }));
}
