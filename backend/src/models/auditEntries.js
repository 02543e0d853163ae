import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
} from './columns.js';
import {users} from './users.js';

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...defineRecordColumns(),
    userId: uuid().notNull(),
    tableName: text().notNull(),
    recordId: uuid().notNull(),
    // The order or customer whose history also lists this entry.
    parentId: uuid(),
    action: text().notNull(),
    // {fieldName: {from, to}}
    changes: jsonb().notNull(),
  },
  table => [
    ...defineRecordKeys('audit_entries', table),
    defineReference('audit_entries_user', table, table.userId, users),
    index('audit_entries_record_index').on(table.companyId, table.recordId),
    index('audit_entries_parent_index').on(table.companyId, table.parentId),
    index('audit_entries_table_index').on(
      table.companyId,
      table.tableName,
      table.createdAt,
    ),
  ],
);
