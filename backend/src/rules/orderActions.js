import {ApiError} from '../errors/ApiError.js';
import {assertPermission, hasPermission} from './permissions.js';

/** Whether the order is approved and still takes goods. */
export function isAwaitingGoods(order) {
  return order.status === 'approved' && !order.closedAt;
}

function hasStockMoves(order) {
  return order.lines.some(line => line.fulfilledQty > 0);
}

export function getOrderWritePermission(order) {
  return `${order.kind}Orders.write`;
}

function getCancelPermission(order) {
  return order.status === 'approved' || order.paidFen > 0
    ? 'orders.approve'
    : getOrderWritePermission(order);
}

const ACTION_RULES = {
  edit: {
    getPermission: getOrderWritePermission,
    isPossible: order => order.status === 'draft',
  },
  submit: {
    getPermission: getOrderWritePermission,
    isPossible: order => order.status === 'draft',
  },
  approve: {
    getPermission: () => 'orders.approve',
    isPossible: order => order.status === 'submitted',
  },
  cancel: {
    getPermission: getCancelPermission,
    isPossible: order =>
      ['draft', 'submitted', 'approved'].includes(order.status) &&
      !hasStockMoves(order),
  },
  close: {
    getPermission: () => 'orders.approve',
    isPossible: order => isAwaitingGoods(order) && hasStockMoves(order),
  },
  copy: {
    getPermission: getOrderWritePermission,
    isPossible: order => order.lines.length > 0,
  },
  receive: {
    getPermission: () => 'stock.write',
    isPossible: order => order.kind === 'purchase' && isAwaitingGoods(order),
  },
  ship: {
    getPermission: () => 'stock.write',
    isPossible: order => order.kind === 'sales' && isAwaitingGoods(order),
  },
  return: {
    getPermission: () => 'stock.write',
    isPossible: hasStockMoves,
  },
  correct: {
    getPermission: () => 'stock.write',
    isPossible: order => order.kind === 'purchase' && hasStockMoves(order),
  },
  pay: {
    getPermission: () => 'payments.write',
    isPossible: order =>
      ['submitted', 'approved', 'fulfilled'].includes(order.status),
  },
  refund: {
    getPermission: () => 'payments.write',
    isPossible: order => order.balanceFen < 0,
  },
  editBilling: {
    getPermission: () => 'payments.write',
    isPossible: order => ['approved', 'fulfilled'].includes(order.status),
  },
};

export const ORDER_ACTIONS = Object.keys(ACTION_RULES);

export function getAllowedActions(order, user) {
  return ORDER_ACTIONS.filter(action => {
    const {getPermission, isPossible} = ACTION_RULES[action];
    return hasPermission(user, getPermission(order)) && isPossible(order);
  });
}

export function assertOrderAction(order, user, action) {
  const {getPermission, isPossible} = ACTION_RULES[action];
  assertPermission(user, getPermission(order));
  if (!isPossible(order)) {
    const state = {
      status: order.status,
      isClosed: Boolean(order.closedAt),
      hasStockMoves: hasStockMoves(order),
    };
    throw new ApiError(
      'invalid_transition',
      `cannot ${action} ${order.kind} order ${order.orderNo} in state ${JSON.stringify(state)}`,
      {action, ...state},
    );
  }
}
