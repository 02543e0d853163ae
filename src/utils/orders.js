import {sumBy} from './collections';

export const ORDER_STEPS = ['draft', 'submitted', 'approved', 'fulfilled'];
export const DISPLAY_STATUSES = [...ORDER_STEPS, 'closed', 'cancelled'];

/** The order's `status`, or `closed` for an approved order that was closed short. */
export function getDisplayStatus(order) {
  return order.closedAt ? 'closed' : order.status;
}

/** Whether the order still awaits submission, approval or goods. */
export function isOpenOrder(order) {
  return ['draft', 'submitted', 'approved'].includes(getDisplayStatus(order));
}

/** 0 while `qty` or `unitPriceFen` of an edited line is empty or not a number. */
export function getLineTotalFen({qty, unitPriceFen}) {
  const isComplete = [qty, unitPriceFen, qty * unitPriceFen].every(
    Number.isSafeInteger,
  );
  return isComplete ? qty * unitPriceFen : 0;
}

export function getTotalFen(lines) {
  return sumBy(lines, getLineTotalFen);
}

/** The fields of `order` that the editor changes, as the API takes them. */
export function getDraftFields({counterpartyId, notes, lines}) {
  return {
    counterpartyId,
    notes,
    lines: lines.map(({productId, qty, unitPriceFen}) => ({
      productId,
      qty,
      unitPriceFen,
    })),
  };
}

/** Proposes the list price on a sales order; a purchase price is always typed. */
export function createLine(kind, product, qty = 1) {
  const hasListPrice = kind === 'sales' && product.priceFen > 0;
  return {
    productId: product.id,
    qty,
    unitPriceFen: hasListPrice ? product.priceFen : null,
  };
}
