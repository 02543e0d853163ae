import {sql} from 'drizzle-orm';
import {date, index, jsonb, pgEnum, pgTable, uuid} from 'drizzle-orm/pg-core';
import {
  CUSTOMER_STAGES,
  CUSTOMER_TYPES,
  TOUCHPOINT_TYPES,
} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  fen,
  instant,
} from './columns.js';
import {defineCompanyReference} from './companies.js';
import {defineCounterpartyColumns} from './counterpartyColumns.js';
import {users} from './users.js';

export const customerType = pgEnum('customer_type', CUSTOMER_TYPES);
export const customerStage = pgEnum('customer_stage', CUSTOMER_STAGES);
export const touchpointType = pgEnum('touchpoint_type', TOUCHPOINT_TYPES);

export const customers = pgTable(
  'customers',
  {
    ...defineRecordColumns(),
    ...defineCounterpartyColumns(),
    type: customerType().notNull().default('other'),
    stage: customerStage().notNull().default('prospect'),
    ownerId: uuid(),
    creditLimitFen: fen(),
    lastOrderAt: instant(),
    // [{at, fromOwnerId, toOwnerId}], oldest first.
    ownerChanges: jsonb().notNull().default([]),
    // Derived from the latest touchpoint.
    lastTouchpointAt: instant(),
    lastTouchpointType: touchpointType(),
    nextFollowUp: date(),
  },
  table => [
    ...defineRecordKeys('customers', table),
    defineCompanyReference('customers', table),
    defineReference('customers_owner', table, table.ownerId, users),
    index('customers_owner_index').on(table.companyId, table.ownerId, table.id),
    index('customers_owner_sync_index').on(
      table.companyId,
      table.ownerId,
      table.updatedAt,
      table.id,
    ),
    index('customers_owner_created_index').on(
      table.companyId,
      table.ownerId,
      table.createdAt,
      table.id,
    ),
    index('customers_name_index').on(
      table.companyId,
      sql`lower(${table.name})`,
    ),
    index('customers_credit_code_index').on(
      table.companyId,
      sql`lower(${table.socialCreditCode})`,
    ),
  ],
);
