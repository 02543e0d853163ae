import {index, pgEnum, pgTable, uuid} from 'drizzle-orm/pg-core';
import {CUSTOMER_STAGES, CUSTOMER_TYPES} from '../rules/enums.js';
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
  },
  table => [
    ...defineRecordKeys('customers', table),
    defineCompanyReference('customers', table),
    defineReference('customers_owner', table, table.ownerId, users),
    index('customers_owner_index').on(table.companyId, table.ownerId),
  ],
);
