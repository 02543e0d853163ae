import {groupBy, sumBy} from './collections.js';

// A traced move is `{reason, delta, serialNo, postedOn, orderId, orderNo,
// orderKind, counterpartyId}`; the last four are null without an order.

function sumDeltas(moves, reasons) {
  return sumBy(moves, move => (reasons.includes(move.reason) ? move.delta : 0));
}

/** A corrected receipt counts as never having arrived. */
export function getTraceTotals(moves) {
  return {
    openingQty: sumDeltas(moves, ['opening_stock']),
    receivedQty: sumDeltas(moves, ['receive', 'correction']),
    shippedQty: Math.abs(sumDeltas(moves, ['ship'])),
    returnedQty: sumDeltas(moves, ['customer_return']),
  };
}

/** `moves` are those of one kind of order. */
function getTradedQuantities(moves) {
  return {
    qty: Math.abs(sumDeltas(moves, ['receive', 'correction', 'ship'])),
    returnedQty: Math.abs(
      sumDeltas(moves, ['customer_return', 'supplier_return']),
    ),
  };
}

function summarizeOrder(moves) {
  const [{orderId, orderNo, postedOn}] = moves;
  return {orderId, orderNo, postedOn, ...getTradedQuantities(moves)};
}

function listUnreturnedSerialNumbers(moves) {
  return [...groupBy(moves, move => move.serialNo)]
    .filter(
      ([serialNo, serialMoves]) =>
        serialNo && sumBy(serialMoves, move => move.delta) !== 0,
    )
    .map(([serialNo]) => serialNo);
}

/** One entry for each counterparty of the orders of `orderKind`, in the order of `moves`. */
export function groupByCounterparty(moves, orderKind) {
  const orderMoves = moves.filter(move => move.orderKind === orderKind);
  return [...groupBy(orderMoves, move => move.counterpartyId)].map(
    ([counterpartyId, counterpartyMoves]) => ({
      counterpartyId,
      ...getTradedQuantities(counterpartyMoves),
      serialNumbers: listUnreturnedSerialNumbers(counterpartyMoves),
      orders: [
        ...groupBy(counterpartyMoves, move => move.orderId).values(),
      ].map(summarizeOrder),
    }),
  );
}
