import {integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {defineCompanyReference} from './companies.js';

export const documentCounters = pgTable(
  'document_counters',
  {
    companyId: uuid().notNull(),
    prefix: text().notNull(),
    year: integer().notNull(),
    lastNumber: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'document_counters_pkey',
      columns: [table.companyId, table.prefix, table.year],
    }),
    defineCompanyReference('document_counters', table),
  ],
);
