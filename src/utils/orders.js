import {sortBy, sumBy} from './collections';

export const MAX_LINE_COUNT = 200;
export const ORDER_KINDS = ['sales', 'purchase'];
export const OPEN_STATUSES = ['draft', 'submitted', 'approved'];
export const ORDER_STEPS = [...OPEN_STATUSES, 'fulfilled'];
export const DISPLAY_STATUSES = [...ORDER_STEPS, 'closed', 'cancelled'];

/** The order's `status`, or `closed` for an approved order that was closed short. */
export function getDisplayStatus(order) {
  return order.closedAt ? 'closed' : order.status;
}

/** The list query that selects `displayStatus` on the server. */
export function getStatusQuery(displayStatus) {
  if (!displayStatus) {
    return {};
  }
  const isClosed = displayStatus === 'closed';
  return {status: isClosed ? 'approved' : displayStatus, isClosed};
}

/** Whether the order still awaits submission, approval or goods. */
export function isOpenOrder(order) {
  return OPEN_STATUSES.includes(getDisplayStatus(order));
}

/** The action that advances an open order; undefined for any other. */
export function getNextStep(order) {
  return {
    draft: 'submit',
    submitted: 'approve',
    approved: order.kind === 'sales' ? 'ship' : 'receive',
  }[getDisplayStatus(order)];
}

// The last action of a list is the primary one.
const NEXT_ACTIONS_BY_STATUS = {
  draft: ['edit', 'submit'],
  submitted: ['pay', 'cancel', 'approve'],
  approved: ['pay', 'refund', 'receive', 'ship'],
  fulfilled: ['pay', 'refund'],
  closed: ['pay', 'refund'],
  cancelled: ['copy', 'refund'],
};
const MENU_ACTIONS = [
  'pay',
  'refund',
  'editBilling',
  'return',
  'correct',
  'copy',
  'close',
  'cancel',
];
const MAX_BAR_ACTION_COUNT = 2;

/** Divides `order.allowedActions` between the bottom bar and the menu. */
export function partitionActions(order) {
  const isAvailable = action =>
    order.allowedActions.includes(action) &&
    (action !== 'pay' || order.balanceFen > 0);
  const barActions = NEXT_ACTIONS_BY_STATUS[getDisplayStatus(order)]
    .filter(isAvailable)
    .slice(-MAX_BAR_ACTION_COUNT);
  const menuActions = MENU_ACTIONS.filter(
    action => isAvailable(action) && !barActions.includes(action),
  );
  return {barActions, menuActions};
}

/** 0 while `qty` or `unitPriceFen` of an edited line is empty or not a number. */
export function getLineTotalFen({qty, unitPriceFen}) {
  const isComplete =
    Number.isSafeInteger(qty) && Number.isSafeInteger(unitPriceFen);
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

/**
 * The last agreed price by product id. `cachedOrders` stand in for
 * `serverPrices` when those are missing or out of date, as they are offline.
 */
export function indexLastPrices(serverPrices, cachedOrders) {
  const cachedPrices = cachedOrders
    .filter(order => ['approved', 'fulfilled'].includes(order.status))
    .flatMap(({lines, approvedAt}) =>
      lines.map(line => ({...line, approvedAt})),
    )
    .filter(line => line.unitPriceFen > 0);
  const prices = sortBy(
    [...cachedPrices, ...serverPrices],
    price => price.approvedAt,
  );
  return new Map(prices.map(price => [price.productId, price.unitPriceFen]));
}

/** The last agreed price, or else the list price of a sale, or else null. */
export function getProposedPriceFen(kind, product, lastPriceFen) {
  const hasListPrice = kind === 'sales' && product?.priceFen > 0;
  return lastPriceFen ?? (hasListPrice ? product.priceFen : null);
}

/** A line of the editor. Only a line that `isNew` has its price proposed. */
export function createLine(kind, product, qty = 1) {
  return {
    productId: product.id,
    qty,
    unitPriceFen: getProposedPriceFen(kind, product),
    isNew: true,
  };
}
