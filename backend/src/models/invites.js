import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  instant,
} from './columns.js';
import {userRole, users} from './users.js';

export const invites = pgTable(
  'invites',
  {
    ...defineRecordColumns(),
    codeHash: text().notNull().unique('invites_code_unique'),
    role: userRole().notNull(),
    expiresAt: instant().notNull(),
    usedBy: uuid(),
    revokedAt: instant(),
  },
  table => [
    ...defineRecordKeys('invites', table),
    defineReference('invites_user', table, table.usedBy, users),
  ],
);
