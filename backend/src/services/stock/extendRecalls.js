import {and, eq, inArray, ne, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {batches} from '../../models/batches.js';
import {matchCompany} from '../common/records.js';

const recalledBatches = alias(batches, 'recalled_batches');

/** Recalls those of `batchIds` that are new serial numbers of a recalled batch number. */
export async function extendRecalls(context, batchIds) {
  await context.db
    .update(batches)
    .set({
      holdStatus: 'recalled',
      holdReason: sql`${recalledBatches.holdReason}`,
      heldAt: sql`${recalledBatches.heldAt}`,
    })
    .from(recalledBatches)
    .where(
      and(
        matchCompany(context, batches),
        inArray(batches.id, batchIds),
        ne(batches.holdStatus, 'recalled'),
        matchCompany(context, recalledBatches),
        eq(recalledBatches.productId, batches.productId),
        eq(recalledBatches.batchNo, batches.batchNo),
        eq(recalledBatches.holdStatus, 'recalled'),
      ),
    );
}
