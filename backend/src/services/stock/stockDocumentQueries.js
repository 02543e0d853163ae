import {stockDocuments} from '../../models/stockMoves.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {getOrderChildScope} from '../orders/orderQueries.js';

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
      getOrderChildScope(context, stockDocuments.orderId),
      matchFields(stockDocuments, {orderId, reason}),
    ],
    formatRows: rows => rows.map(formatStockDocument),
  });
}

export async function getStockDocument(context) {
  const scope = getOrderChildScope(context, stockDocuments.orderId);
  return formatStockDocument(
    await getRecord(context, stockDocuments, context.params.id, {scope}),
  );
}
