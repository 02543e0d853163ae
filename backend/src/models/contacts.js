import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  instant,
  optionalText,
} from './columns.js';
import {customers} from './customers.js';

export const contacts = pgTable(
  'contacts',
  {
    ...defineRecordColumns(),
    customerId: uuid().notNull(),
    name: text().notNull(),
    title: optionalText(),
    phone: optionalText(),
    note: optionalText(),
    archivedAt: instant(),
    searchKey: text().notNull(),
  },
  table => [
    ...defineRecordKeys('contacts', table),
    defineReference('contacts_customer', table, table.customerId, customers),
    index('contacts_customer_index').on(table.companyId, table.customerId),
  ],
);
