import {ApiError} from '../errors/ApiError.js';
import {hasPermission} from './permissions.js';

const ACTION_RULES = {
  hold: {
    permission: 'stock.write',
    isPossible: batch => batch.holdStatus === 'none',
  },
  recall: {
    permission: 'stock.supervise',
    isPossible: batch => batch.holdStatus !== 'recalled',
  },
  release: {
    permission: 'stock.supervise',
    isPossible: batch => batch.holdStatus !== 'none',
  },
  release_quarantine: {
    permission: 'stock.supervise',
    isPossible: batch => batch.quarantinedQty > 0,
  },
  dispose: {
    permission: 'stock.write',
    isPossible: batch => batch.qtyOnHand > 0,
  },
  return_to_supplier: {
    permission: 'stock.supervise',
    isPossible: batch => batch.qtyOnHand > 0,
  },
  correct_dates: {permission: 'stock.supervise', isPossible: () => true},
};

export const BATCH_ACTIONS = Object.keys(ACTION_RULES);

export function getBatchActionPermission(action) {
  return ACTION_RULES[action].permission;
}

export function getAllowedBatchActions(batch, user) {
  return BATCH_ACTIONS.filter(action => {
    const {permission, isPossible} = ACTION_RULES[action];
    return hasPermission(user, permission) && isPossible(batch);
  });
}

export function assertHoldTransition(batch, action) {
  if (!ACTION_RULES[action].isPossible(batch)) {
    const {batchNo, holdStatus} = batch;
    throw new ApiError(
      'invalid_batch_action',
      `cannot ${action} batch ${batchNo} with holdStatus ${holdStatus}`,
      {action, holdStatus},
    );
  }
}
