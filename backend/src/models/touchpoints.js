import {date, doublePrecision, index, pgTable, uuid} from 'drizzle-orm/pg-core';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  instant,
  optionalText,
} from './columns.js';
import {customers, touchpointType} from './customers.js';
import {users} from './users.js';

export const touchpoints = pgTable(
  'touchpoints',
  {
    ...defineRecordColumns(),
    customerId: uuid().notNull(),
    userId: uuid().notNull(),
    type: touchpointType().notNull(),
    at: instant().notNull(),
    notes: optionalText(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    nextFollowUp: date(),
  },
  table => [
    ...defineRecordKeys('touchpoints', table),
    defineReference('touchpoints_customer', table, table.customerId, customers),
    defineReference('touchpoints_user', table, table.userId, users),
    index('touchpoints_customer_index').on(
      table.companyId,
      table.customerId,
      table.at,
    ),
    index('touchpoints_time_index').on(table.companyId, table.at),
  ],
);
