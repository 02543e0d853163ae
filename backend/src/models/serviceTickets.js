import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {TICKET_CATEGORIES, TICKET_STATUSES} from '../rules/tickets.js';
import {batches} from './batches.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  instant,
  optionalText,
} from './columns.js';
import {customers} from './customers.js';
import {products} from './products.js';
import {users} from './users.js';

export const ticketStatus = pgEnum('ticket_status', TICKET_STATUSES);
export const ticketCategory = pgEnum('ticket_category', TICKET_CATEGORIES);

export const serviceTickets = pgTable(
  'service_tickets',
  {
    ...defineRecordColumns(),
    ticketNo: text().notNull(),
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    batchId: uuid(),
    issue: text().notNull(),
    category: ticketCategory().notNull(),
    status: ticketStatus().notNull(),
    assigneeId: uuid(),
    resolution: optionalText(),
    createdBy: uuid().notNull(),
    closedAt: instant(),
    searchKey: text().notNull(),
  },
  table => [
    ...defineRecordKeys('service_tickets', table),
    defineReference('tickets_customer', table, table.customerId, customers),
    defineReference('tickets_product', table, table.productId, products),
    defineReference('tickets_batch', table, table.batchId, batches),
    defineReference('tickets_assignee', table, table.assigneeId, users),
    defineReference('tickets_creator', table, table.createdBy, users),
    index('tickets_customer_index').on(table.companyId, table.customerId),
    index('tickets_batch_index').on(table.companyId, table.batchId),
    index('tickets_status_index').on(table.companyId, table.status),
  ],
);
