import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {ORDER_KINDS, ORDER_STATUSES} from '../rules/enums.js';
import {
  defineKeyColumns,
  definePrimaryKey,
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  defineRetainedIndex,
  fen,
  instant,
  optionalText,
} from './columns.js';
import {customers} from './customers.js';
import {opportunities} from './opportunities.js';
import {partners} from './partners.js';
import {products} from './products.js';
import {users} from './users.js';

export const orderKind = pgEnum('order_kind', ORDER_KINDS);
export const orderStatus = pgEnum('order_status', ORDER_STATUSES);

export const isUnfinishedOrder = sql`(status in ('draft', 'submitted', 'approved') and closed_at is null or balance_fen <> 0)`;

export const orders = pgTable(
  'orders',
  {
    ...defineRecordColumns(),
    orderNo: text().notNull(),
    kind: orderKind().notNull(),
    status: orderStatus().notNull().default('draft'),
    customerId: uuid(),
    partnerId: uuid(),
    counterpartyId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(customer_id, partner_id)`),
    // A copy of the current profile, for roles that read orders but not customers.
    counterparty: jsonb().notNull(),
    opportunityId: uuid(),
    notes: optionalText(),
    invoiceNo: optionalText(),
    isOpeningBalance: boolean().notNull().default(false),
    totalFen: fen().notNull(),
    paidFen: fen().notNull().default(0),
    creditNoteTotalFen: fen().notNull().default(0),
    fulfilledFen: fen().notNull().default(0),
    // Negative when a refund is due.
    balanceFen: fen()
      .notNull()
      .generatedAlwaysAs(sql`total_fen - credit_note_total_fen - paid_fen`),
    // The amount that is overdue after dueOn.
    dueFen: fen()
      .notNull()
      .generatedAlwaysAs(sql`greatest(fulfilled_fen - paid_fen, 0)`),
    dueOn: date(),
    createdBy: uuid().notNull(),
    approvedBy: uuid(),
    approvedAt: instant(),
    // The company's calendar date at approvedAt: the day the order is charged.
    approvedOn: date(),
    // The amount over the credit limit that the approver confirmed.
    creditExcessFen: fen().notNull().default(0),
    closedAt: instant(),
    // Why the order was cancelled or closed short.
    terminationReason: optionalText(),
    searchKey: text().notNull(),
  },
  table => [
    ...defineRecordKeys('orders', table),
    defineRetainedIndex('orders', table, isUnfinishedOrder),
    defineReference('orders_customer', table, table.customerId, customers),
    defineReference('orders_partner', table, table.partnerId, partners),
    defineReference(
      'orders_opportunity',
      table,
      table.opportunityId,
      opportunities,
    ),
    defineReference('orders_author', table, table.createdBy, users),
    defineReference('orders_approver', table, table.approvedBy, users),
    unique('orders_number_unique').on(table.companyId, table.orderNo),
    index('orders_counterparty_index').on(
      table.companyId,
      table.counterpartyId,
      table.createdAt,
    ),
    index('orders_customer_index').on(table.companyId, table.customerId),
    index('orders_waiting_index')
      .on(table.companyId, table.kind, table.status)
      .where(sql`status in ('submitted', 'approved')`),
    // Covers the Dashboard's receivables and payables.
    index('orders_owed_index')
      .on(
        table.companyId,
        table.kind,
        table.customerId,
        table.status,
        table.dueOn,
        table.dueFen,
        table.balanceFen,
      )
      .where(sql`balance_fen > 0`),
    check('orders_paid_check', sql`paid_fen between 0 and total_fen`),
    check(
      'orders_credit_check',
      sql`credit_note_total_fen between 0 and total_fen`,
    ),
    check(
      'orders_counterparty_check',
      sql`(kind = 'sales') = (customer_id is not null) and (kind = 'purchase') = (partner_id is not null)`,
    ),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    ...defineKeyColumns(),
    orderId: uuid().notNull(),
    lineIndex: integer().notNull(),
    productId: uuid().notNull(),
    qty: integer().notNull(),
    unitPriceFen: fen().notNull(),
    fulfilledQty: integer().notNull().default(0),
    // Units that were returned, or removed by the correction of a receipt.
    returnedQty: integer().notNull().default(0),
  },
  table => [
    definePrimaryKey('order_lines', table),
    defineReference('order_lines_order', table, table.orderId, orders),
    defineReference('order_lines_product', table, table.productId, products),
    index('order_lines_order_index').on(table.companyId, table.orderId),
    index('order_lines_product_index').on(table.companyId, table.productId),
    check(
      'order_lines_qty_check',
      sql`fulfilled_qty between 0 and qty and returned_qty between 0 and fulfilled_qty`,
    ),
  ],
);
