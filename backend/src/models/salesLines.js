import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import {SALES_ENTRY_KINDS} from '../rules/enums.js';
import {defineReference, fen, instant} from './columns.js';
import {orders} from './orders.js';

export const salesEntryKind = pgEnum('sales_entry_kind', SALES_ENTRY_KINDS);

/**
 * The ledger that every sales figure sums. An entry is the approval of a sales
 * order, or one of its credit notes, with a row for each order line concerned.
 */
export const salesLines = pgTable(
  'sales_lines',
  {
    companyId: uuid().notNull(),
    entryId: uuid().notNull(),
    // Starts at 0 in each entry.
    lineIndex: integer().notNull(),
    kind: salesEntryKind().notNull(),
    createdAt: instant().notNull(),
    postedOn: date().notNull(),
    orderId: uuid().notNull(),
    // Copied from the order and its line, whose keys constrain them.
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    // Both negative for a credit note.
    qty: integer().notNull(),
    amountFen: fen().notNull(),
  },
  table => [
    primaryKey({
      name: 'sales_lines_pkey',
      columns: [table.companyId, table.entryId, table.lineIndex],
    }),
    defineReference('sales_lines_order', table, table.orderId, orders),
    // Covers the sums of a period.
    index('sales_lines_posted_index').on(
      table.companyId,
      table.postedOn,
      table.kind,
      table.lineIndex,
      table.amountFen,
      table.qty,
      table.customerId,
      table.productId,
    ),
    index('sales_lines_customer_index').on(
      table.companyId,
      table.customerId,
      table.postedOn,
    ),
    index('sales_lines_product_index').on(
      table.companyId,
      table.productId,
      table.postedOn,
    ),
  ],
);
