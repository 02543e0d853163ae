import {jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
} from './columns.js';
import {stockDocuments} from './stockMoves.js';

/** What a count found, including the lines that moved no stock. `id` is its document's. */
export const stockCounts = pgTable(
  'stock_counts',
  {
    ...defineRecordColumns(),
    // Copied from the document, whose keys constrain them.
    documentNo: text().notNull(),
    userId: uuid().notNull(),
    lines: jsonb().notNull(),
  },
  table => [
    ...defineRecordKeys('stock_counts', table),
    defineReference('stock_counts_document', table, table.id, stockDocuments),
  ],
);
