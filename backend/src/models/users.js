import {boolean, integer, pgEnum, pgTable, text} from 'drizzle-orm/pg-core';
import {ROLES} from '../rules/enums.js';
import {defineRecordColumns, defineRecordKeys} from './columns.js';
import {defineCompanyReference} from './companies.js';

export const userRole = pgEnum('user_role', ROLES);

export const users = pgTable(
  'users',
  {
    ...defineRecordColumns(),
    displayName: text().notNull(),
    email: text().notNull().unique('users_email_unique'),
    role: userRole().notNull(),
    active: boolean().notNull().default(true),
    // Incremented when the set of records that the user may read changes.
    scopeVersion: integer().notNull().default(1),
    // Every token carries this value; incrementing it ends all sessions.
    tokenVersion: integer().notNull().default(1),
  },
  table => [
    ...defineRecordKeys('users', table),
    defineCompanyReference('users', table),
  ],
);
