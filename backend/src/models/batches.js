import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {HOLD_STATUSES} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  defineRetainedIndex,
  fen,
  instant,
  optionalText,
  stockQty,
} from './columns.js';
import {products} from './products.js';

export const holdStatus = pgEnum('hold_status', HOLD_STATUSES);

export const isStockedOrHeld = sql`(qty_on_hand > 0 or hold_status <> 'none')`;

export const batches = pgTable(
  'batches',
  {
    ...defineRecordColumns(),
    productId: uuid().notNull(),
    batchNo: text().notNull(),
    serialNo: text(),
    producedOn: date(),
    expiresOn: date(),
    qtyOnHand: stockQty(),
    quarantinedQty: stockQty(),
    // Null while no purchase price is known.
    unitCostFen: fen(),
    holdStatus: holdStatus().notNull().default('none'),
    holdReason: optionalText(),
    heldAt: instant(),
    // {holdReason, heldAt} of the hold that a recall replaced.
    holdBeforeRecall: jsonb(),
    searchKey: text().notNull(),
  },
  table => [
    ...defineRecordKeys('batches', table),
    defineRetainedIndex('batches', table, isStockedOrHeld),
    defineReference('batches_product', table, table.productId, products),
    unique('batches_identity_unique')
      .on(table.companyId, table.productId, table.batchNo, table.serialNo)
      .nullsNotDistinct(),
    // Covers the stock reports.
    index('batches_stocked_index')
      .on(
        table.companyId,
        table.productId,
        table.expiresOn,
        table.qtyOnHand,
        table.unitCostFen,
        table.id,
      )
      .where(sql`qty_on_hand > 0`),
    check('batches_qty_check', sql`quarantined_qty between 0 and qty_on_hand`),
  ],
);
