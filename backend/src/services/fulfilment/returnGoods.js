import {stockDocuments} from '../../models/stockMoves.js';
import {getUniqueValues, indexById, sumBy} from '../../rules/collections.js';
import {checkCompliance} from '../../rules/compliance.js';
import {attachOrderLines} from '../../rules/fulfilment.js';
import {
  assertWithinReturnableQty,
  buildIncomingMoves,
  buildOutgoingMoves,
  getLineBatchKey,
  getReturnChanges,
  mergeReturnEntries,
} from '../../rules/returns.js';
import {loadTrade} from '../certificates/orderCompliance.js';
import {getRecords} from '../common/records.js';
import {issueCreditNote} from '../finance/issueCreditNote.js';
import {lockOrderForAction} from '../orders/orderQueries.js';
import {saveOrder} from '../orders/saveOrder.js';
import {postStockDocument} from '../stock/postStockDocument.js';
import {lockBatches} from '../stock/stockLocks.js';
import {loadMoveSummaries} from './returnQueries.js';

/** Locks the products and batches in `body.lines`. No certificate blocks a return. */
async function prepareReturn(context, order) {
  const entries = mergeReturnEntries(
    attachOrderLines(order, context.body.lines),
  );
  const lines = entries.map(entry => entry.orderLine);
  const trade = await loadTrade(
    context,
    {...order, lines},
    {lockProducts: true},
  );
  const productById = indexById(trade.products);
  const batchById = await lockBatches(
    context,
    entries.map(entry => entry.batchId),
  );
  const summaryByKey = await loadMoveSummaries(context, order);
  return {
    counterparty: trade.counterparty,
    checks: checkCompliance(trade),
    entries: entries.map(entry => ({
      ...entry,
      product: productById.get(entry.orderLine.productId),
      batch: batchById.get(entry.batchId),
      returnableQty: 0,
      ...summaryByKey.get(getLineBatchKey(entry)),
    })),
  };
}

/** Adds the numbers of the documents that moved each entry, and the registration they name. */
async function attachSourceDocuments(context, entries) {
  const documentById = await getRecords(
    context,
    stockDocuments,
    getUniqueValues(entries.flatMap(entry => entry.sourceDocumentIds)),
  );
  return entries.map(entry => {
    const documents = entry.sourceDocumentIds.map(id => documentById.get(id));
    const {registrationNo} = documents[0].snapshot.lines.find(
      line => line.batchId === entry.batchId,
    );
    return {
      ...entry,
      registrationNo,
      sourceDocumentNos: documents.map(({documentNo}) => documentNo),
    };
  });
}

async function reverseGoods(context, order, {action, moveReason}) {
  const {reason, qualityStatus} = context.body;
  const {entries, checks, counterparty} = await prepareReturn(context, order);
  assertWithinReturnableQty(entries);

  const sourcedEntries = await attachSourceDocuments(context, entries);
  const moves =
    order.kind === 'sales'
      ? buildIncomingMoves(sourcedEntries)
      : buildOutgoingMoves(sourcedEntries, moveReason);
  await postStockDocument(context, {
    reason: moveReason,
    moves: moves.map(move => ({...move, qualityStatus, note: reason})),
    order,
    checks,
    counterparty,
  });
  const creditChanges = await issueCreditNote(context, order, {
    kind: action === 'correct' ? 'correction' : 'return',
    amountFen: sumBy(
      entries,
      entry => entry.qty * entry.orderLine.unitPriceFen,
    ),
    reason,
  });
  return saveOrder(
    context,
    order,
    {...getReturnChanges(order, entries), ...creditChanges},
    action,
  );
}

export async function returnGoods(context) {
  const order = await lockOrderForAction(context, 'return');
  const moveReason =
    order.kind === 'sales' ? 'customer_return' : 'supplier_return';
  return reverseGoods(context, order, {action: 'return', moveReason});
}

/** Removes units that were recorded as received but never arrived. */
export async function correctReceipt(context) {
  const order = await lockOrderForAction(context, 'correct');
  return reverseGoods(context, order, {
    action: 'correct',
    moveReason: 'correction',
  });
}
