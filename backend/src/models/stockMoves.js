import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {STOCK_MOVE_REASONS} from '../rules/enums.js';
import {batches} from './batches.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  optionalText,
} from './columns.js';
import {orderLines, orders} from './orders.js';
import {users} from './users.js';

export const stockMoveReason = pgEnum('stock_move_reason', STOCK_MOVE_REASONS);

export const stockDocuments = pgTable(
  'stock_documents',
  {
    ...defineRecordColumns(),
    documentNo: text().notNull(),
    reason: stockMoveReason().notNull(),
    postedOn: date().notNull(),
    orderId: uuid(),
    // Copied from the order, whose key constrains it, for a sales user's scope.
    customerId: uuid(),
    userId: uuid().notNull(),
    // Names, addresses and certificate numbers as they were on postedOn.
    snapshot: jsonb().notNull(),
  },
  table => [
    ...defineRecordKeys('stock_documents', table),
    defineReference('stock_documents_order', table, table.orderId, orders),
    defineReference('stock_documents_user', table, table.userId, users),
    index('stock_documents_order_index').on(table.companyId, table.orderId),
    index('stock_documents_customer_index').on(
      table.companyId,
      table.customerId,
    ),
    index('stock_documents_posted_index').on(table.companyId, table.postedOn),
  ],
);

export const stockMoves = pgTable(
  'stock_moves',
  {
    ...defineRecordColumns(),
    documentId: uuid().notNull(),
    batchId: uuid().notNull(),
    // Copied from the batch and the document, whose keys constrain them.
    productId: uuid().notNull(),
    orderId: uuid(),
    userId: uuid().notNull(),
    orderLineId: uuid(),
    delta: integer().notNull(),
    reason: stockMoveReason().notNull(),
    note: optionalText(),
  },
  table => [
    ...defineRecordKeys('stock_moves', table),
    defineReference(
      'stock_moves_document',
      table,
      table.documentId,
      stockDocuments,
    ),
    defineReference('stock_moves_batch', table, table.batchId, batches),
    defineReference(
      'stock_moves_order_line',
      table,
      table.orderLineId,
      orderLines,
    ),
    index('stock_moves_batch_index').on(table.companyId, table.batchId),
    index('stock_moves_product_index').on(
      table.companyId,
      table.productId,
      table.createdAt,
    ),
    index('stock_moves_order_index').on(table.companyId, table.orderId),
    // Deleting a draft's line checks this foreign key.
    index('stock_moves_line_index').on(table.companyId, table.orderLineId),
  ],
);
