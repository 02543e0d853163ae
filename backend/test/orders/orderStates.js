import {
  createApprovedOrder,
  createDraftOrder,
  createSubmittedOrder,
  receiveBatch,
} from '../support/trading.js';

async function createShippedOrder(manager, options, shippedQty) {
  const order = await createApprovedOrder(manager, options);
  const [line] = order.lines;
  const batch = await receiveBatch(manager, {id: line.productId});
  return manager.create(`/orders/${order.id}/ship`, {
    lines: [{orderLineId: line.id, batchId: batch.id, qty: shippedQty}],
  });
}

const BUILDER_BY_STATE = {
  draft: createDraftOrder,
  submitted: createSubmittedOrder,
  approved: createApprovedOrder,
  partFilled: (manager, options) => createShippedOrder(manager, options, 6),
  fulfilled: (manager, options) => createShippedOrder(manager, options, 10),
  closed: async (manager, options) => {
    const {id} = await createShippedOrder(manager, options, 6);
    return manager.create(`/orders/${id}/close`, {reason: 'Discontinued'});
  },
  cancelled: async (manager, options) => {
    const {id} = await createDraftOrder(manager, options);
    return manager.create(`/orders/${id}/cancel`, {reason: 'Duplicate'});
  },
};

/** A sales order for 10 × 10,000 fen. A `partFilled` or `closed` one has shipped 6. */
export function createOrderInState(manager, state, options) {
  return BUILDER_BY_STATE[state](manager, options);
}

/** Sends `action` with a valid body, and returns the response. */
export function sendOrderAction(client, {id, version}, action) {
  if (action === 'edit') {
    return client.patch(`/orders/${id}`, {version, notes: 'Urgent'});
  }
  const needsReason = ['cancel', 'close'].includes(action);
  return client.post(
    `/orders/${id}/${action}`,
    needsReason ? {reason: 'No longer needed'} : {},
  );
}
