const NO_HOLD = {holdStatus: 'none', holdReason: '', heldAt: null};

export function getRecallChanges(
  {holdStatus, holdReason, heldAt},
  reason,
  now,
) {
  return {
    holdStatus: 'recalled',
    holdReason: reason,
    heldAt: now,
    holdBeforeRecall: holdStatus === 'held' ? {holdReason, heldAt} : null,
  };
}

/** Lifting a recall restores the hold that it replaced. */
export function getReleaseChanges({holdBeforeRecall}) {
  const hold = holdBeforeRecall
    ? {holdStatus: 'held', ...holdBeforeRecall}
    : NO_HOLD;
  return {...hold, holdBeforeRecall: null};
}

/**
 * A new serial number takes the recall of its batch number, or the hold of one
 * of `siblings` that is still in stock. Returns undefined without either.
 */
export function getInheritedHold(siblings = []) {
  const blockedBatch =
    siblings.find(batch => batch.holdStatus === 'recalled') ??
    siblings.find(batch => batch.holdStatus === 'held' && batch.qtyOnHand > 0);
  if (!blockedBatch) {
    return undefined;
  }
  const {holdStatus, holdReason, heldAt} = blockedBatch;
  return {holdStatus, holdReason, heldAt};
}
