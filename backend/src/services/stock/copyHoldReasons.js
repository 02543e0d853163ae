import {and, eq, inArray, isNotNull, isNull, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {batches} from '../../models/batches.js';
import {matchCompany} from '../common/records.js';

const siblings = alias(batches, 'siblings');

/** Gives those of `batchIds` that inherited a hold or a recall its reason and time. */
export async function copyHoldReasons(context, batchIds) {
  await context.db
    .update(batches)
    .set({
      holdReason: sql`${siblings.holdReason}`,
      heldAt: sql`${siblings.heldAt}`,
    })
    .from(siblings)
    .where(
      and(
        matchCompany(context, batches),
        inArray(batches.id, batchIds),
        isNull(batches.heldAt),
        matchCompany(context, siblings),
        eq(siblings.productId, batches.productId),
        eq(siblings.batchNo, batches.batchNo),
        eq(siblings.holdStatus, batches.holdStatus),
        isNotNull(siblings.heldAt),
      ),
    );
}
