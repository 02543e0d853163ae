import {updateRows} from '../../database/insertRows.js';
import {batches} from '../../models/batches.js';
import {addAuditEntry} from '../common/audit.js';
import {refreshProductStock} from './refreshProductStock.js';

/**
 * Applies `action` to `targetBatches`, which belong to one locked product.
 * `getChanges(batch)` returns the same keys for each. `details`, such as the
 * reason, are only audited.
 */
export async function updateBatches(
  context,
  targetBatches,
  {action, getChanges, details},
) {
  const rows = targetBatches.map(batch => ({
    ...getChanges(batch),
    id: batch.id,
    version: batch.version + 1,
  }));
  await updateRows(context.db, batches, context.company.id, rows);
  await refreshProductStock(context, [targetBatches[0].productId]);

  for (const batch of targetBatches) {
    addAuditEntry(context, {
      table: batches,
      recordId: batch.id,
      action,
      previousValues: batch,
      values: {...getChanges(batch), ...details},
    });
  }
}

/** Records a move without an order in the history of its batch. */
export function auditBatchMove(context, action, {batch, delta, note}) {
  addAuditEntry(context, {
    table: batches,
    recordId: batch.id,
    action,
    previousValues: batch,
    values: {qtyOnHand: batch.qtyOnHand + delta, reason: note},
  });
}
