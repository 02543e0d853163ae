import {ApiError, createFieldError} from '../errors/ApiError.js';
import {indexById, sumBy} from './collections.js';
import {addDays} from './dates.js';
import {getFulfilledFen, getOpenQty} from './orderTotals.js';

/** Adds `orderLine` to each entry of a receipt, shipment or return. */
export function attachOrderLines(order, entries, fieldName = 'lines') {
  const lineById = indexById(order.lines);
  return entries.map((entry, index) => {
    const orderLine = lineById.get(entry.orderLineId);
    if (!orderLine) {
      throw createFieldError(
        `${fieldName}.${index}.orderLineId`,
        'invalid',
        `orderLineId ${entry.orderLineId} is not a line of order ${order.orderNo}`,
      );
    }
    return {...entry, orderLine};
  });
}

export function getMovedQty(line, entries) {
  return sumBy(entries, entry =>
    entry.orderLineId === line.id ? entry.qty : 0,
  );
}

export function assertWithinOpenQty(order, entries) {
  const excessLines = order.lines
    .map(line => ({
      orderLineId: line.id,
      qty: getMovedQty(line, entries),
      openQty: getOpenQty(line),
    }))
    .filter(({qty, openQty}) => qty > openQty);
  if (excessLines.length > 0) {
    const messages = excessLines.map(
      ({orderLineId, qty, openQty}) =>
        `qty ${qty} exceeds openQty ${openQty} of orderLineId ${orderLineId}`,
    );
    throw new ApiError('qty_exceeds_open_qty', messages.join('; '), {
      lines: excessLines,
    });
  }
}

/** The changes to `order` after `entries` are received or shipped. */
export function getFulfilmentChanges(order, entries, today) {
  const lines = order.lines.map(line => ({
    ...line,
    fulfilledQty: line.fulfilledQty + getMovedQty(line, entries),
  }));
  return {
    lines,
    status: lines.every(line => getOpenQty(line) === 0)
      ? 'fulfilled'
      : 'approved',
    fulfilledFen: getFulfilledFen(lines),
    dueOn: order.dueOn ?? addDays(today, order.counterparty.paymentTermDays),
  };
}
