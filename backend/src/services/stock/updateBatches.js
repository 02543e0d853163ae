import {and, inArray, sql} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {addAuditEntry} from '../common/audit.js';
import {matchCompany} from '../common/records.js';
import {refreshProductStock} from './postStockDocument.js';

/**
 * Applies `action` to `targetBatches`, which belong to one locked product.
 * `details`, such as the reason, are only audited.
 */
export async function updateBatches(
  context,
  targetBatches,
  {action, changes, details},
) {
  const ids = targetBatches.map(batch => batch.id);
  await context.db
    .update(batches)
    .set({...changes, version: sql`${batches.version} + 1`})
    .where(and(matchCompany(context, batches), inArray(batches.id, ids)));
  await refreshProductStock(context, [targetBatches[0].productId]);

  for (const batch of targetBatches) {
    addAuditEntry(context, {
      table: batches,
      recordId: batch.id,
      action,
      previousValues: batch,
      values: {...changes, ...details},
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
