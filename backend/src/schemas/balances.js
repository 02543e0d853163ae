import {z} from 'zod';
import {AGEING_BUCKETS} from '../rules/ageing.js';
import {ORDER_KINDS} from '../rules/enums.js';
import {STATEMENT_ENTRY_KINDS} from '../rules/statements.js';
import {calendarDate, id} from './fields.js';

export const ageingQuery = z.object({
  kind: z.enum(ORDER_KINDS).default('sales'),
});

const ageing = z.object({
  totalFen: z.int(),
  fenByBucket: z.object(
    Object.fromEntries(AGEING_BUCKETS.map(name => [name, z.int()])),
  ),
});

export const ageingResponse = ageing
  .extend({
    counterparties: z.array(
      ageing.extend({counterpartyId: id, name: z.string()}),
    ),
  })
  .meta({id: 'AgeingReport'});

export const statementQuery = z
  .object({startOn: calendarDate, endOn: calendarDate})
  .refine(({startOn, endOn}) => startOn <= endOn, {
    path: ['endOn'],
    message: 'must not be before startOn',
    params: {fieldCode: 'not_after_start'},
  });

const statementEntry = z.object({
  id,
  orderId: id,
  orderNo: z.string(),
  kind: z.enum(STATEMENT_ENTRY_KINDS),
  postedOn: calendarDate,
  amountFen: z
    .int()
    .meta({description: 'Positive if it increases the balance.'}),
  balanceFen: z.int(),
  note: z
    .string()
    .meta({description: 'The invoice number or payment reference.'}),
});

export const statementResponse = z
  .object({
    kind: z.enum(ORDER_KINDS),
    counterparty: z.object({
      name: z.string(),
      address: z.string(),
      phone: z.string(),
    }),
    startOn: calendarDate,
    endOn: calendarDate,
    openingBalanceFen: z.int(),
    chargedFen: z.int(),
    creditedFen: z.int(),
    paidFen: z.int().meta({description: 'Net of refunds and reversals.'}),
    closingBalanceFen: z.int(),
    entries: z.array(statementEntry),
  })
  .meta({id: 'Statement'});
