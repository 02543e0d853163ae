import {stockDocuments} from '../../models/stockMoves.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

/** Prices are read from the order, under the order's permissions. */
function formatDocumentLine({unitPriceFen, ...line}) {
  return line;
}

function formatStockDocument({snapshot, ...document}) {
  return {
    ...document,
    ...snapshot,
    lines: snapshot.lines.map(formatDocumentLine),
  };
}

export function listStockDocuments(context) {
  const {orderId, reason} = context.query;
  return listRecords(context, stockDocuments, {
    conditions: [
      getCustomerPageScope(context, stockDocuments.customerId),
      matchFields(stockDocuments, {orderId, reason}),
    ],
    formatRows: rows => rows.map(formatStockDocument),
  });
}

export async function getStockDocument(context) {
  const scope = getCustomerChildScope(context, stockDocuments.customerId);
  return formatStockDocument(
    await getRecord(context, stockDocuments, context.params.id, {scope}),
  );
}
