import {sql} from 'drizzle-orm';
import {date, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {OPPORTUNITY_STAGES} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  defineRetainedIndex,
  fen,
} from './columns.js';
import {customers} from './customers.js';
import {users} from './users.js';

export const opportunityStage = pgEnum('opportunity_stage', OPPORTUNITY_STAGES);

export const isOpenOpportunity = sql`stage not in ('won', 'lost')`;

export const opportunities = pgTable(
  'opportunities',
  {
    ...defineRecordColumns(),
    customerId: uuid().notNull(),
    ownerId: uuid(),
    title: text().notNull(),
    amountFen: fen().notNull().default(0),
    stage: opportunityStage().notNull().default('lead'),
    lostReason: text(),
    expectedClose: date(),
    // The date on which the stage became won or lost.
    closedOn: date(),
  },
  table => [
    ...defineRecordKeys('opportunities', table),
    defineRetainedIndex('opportunities', table, isOpenOpportunity),
    defineReference(
      'opportunities_customer',
      table,
      table.customerId,
      customers,
    ),
    defineReference('opportunities_owner', table, table.ownerId, users),
    index('opportunities_customer_index').on(table.companyId, table.customerId),
    index('opportunities_stage_index').on(
      table.companyId,
      table.stage,
      table.closedOn,
    ),
  ],
);
