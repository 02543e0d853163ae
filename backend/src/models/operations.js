import {json, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from './columns.js';

export const operations = pgTable(
  'operations',
  {
    companyId: uuid().notNull(),
    opId: text().notNull(),
    requestHash: text().notNull(),
    response: json(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'operations_pkey',
      columns: [table.companyId, table.opId],
    }),
  ],
);
