import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {
  defineKeyColumns,
  definePrimaryKey,
  defineReference,
  instant,
} from './columns.js';
import {users} from './users.js';

// Apart from `users`, so that no response or audit entry can contain a hash.
export const passwords = pgTable(
  'passwords',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    passwordHash: text().notNull(),
  },
  table => [
    primaryKey({
      name: 'passwords_pkey',
      columns: [table.companyId, table.userId],
    }),
    defineReference('passwords_user', table, table.userId, users),
  ],
);

export const passwordResets = pgTable(
  'password_resets',
  {
    ...defineKeyColumns(),
    userId: uuid().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'password_resets_pkey',
      columns: [table.companyId, table.userId],
    }),
    defineReference('password_resets_user', table, table.userId, users),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    ...defineKeyColumns(),
    userId: uuid().notNull(),
    // The tokens of one sign-in share a familyId; each rotation adds a generation.
    familyId: uuid().notNull(),
    generation: integer().notNull(),
    tokenVersion: integer().notNull(),
    tokenHash: text().notNull().unique('refresh_tokens_hash_unique'),
    expiresAt: instant().notNull(),
  },
  table => [
    definePrimaryKey('refresh_tokens', table),
    defineReference('refresh_tokens_user', table, table.userId, users),
    index('refresh_tokens_family_index').on(table.familyId),
  ],
);

// rate-limiter-flexible defines these columns.
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
