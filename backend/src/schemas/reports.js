import {z} from 'zod';
import {
  OPPORTUNITY_STAGES,
  SALES_ENTRY_KINDS,
  STOCK_VALUE_VIEWS,
} from '../rules/enums.js';
import {ageingQuery} from './balances.js';
import {listQuery} from './common.js';
import {languageQuery} from './exports.js';
import {
  calendarDate,
  countedTotal,
  id,
  queryBoolean,
  text,
  timestamp,
} from './fields.js';

export const periodQuery = z.object({
  period: z
    .string()
    .regex(
      /^(19|2\d)\d\d(-(0[1-9]|1[0-2]|Q[1-4]))?$/,
      'must be YYYY, YYYY-Qn or YYYY-MM, from 1900 to 2999',
    )
    .optional()
    .meta({description: 'Defaults to the current month.'}),
});

const rankingCursor = text(600)
  .regex(/^-?\d{1,18}_/, 'must be a nextCursor')
  .transform(value => {
    const [amountFen] = value.split('_', 1);
    return {amountFen, id: value.slice(amountFen.length + 1)};
  });

export const rankingQuery = z.object({
  cursor: rankingCursor.optional(),
  limit: listQuery.shape.limit,
});

export const periodRankingQuery = rankingQuery.extend(periodQuery.shape);

export const salesEntryQuery = periodQuery.extend({
  cursor: listQuery.shape.cursor,
  limit: listQuery.shape.limit,
  customerId: id.optional(),
  productId: id.optional(),
  ownerId: id.optional(),
  specialty: text(200).optional(),
  blankField: z.enum(['ownerId', 'specialty']).optional().meta({
    description: 'Customers without an owner, or products without a specialty.',
  }),
  isCredit: queryBoolean.optional(),
});

export const opportunityRankingQuery = periodRankingQuery.extend({
  stage: z.enum(['open', 'closed', ...OPPORTUNITY_STAGES]).default('open'),
  lostReason: text(500).optional(),
});

export const batchRankingQuery = rankingQuery.extend({
  view: z.enum(STOCK_VALUE_VIEWS).default('all'),
  productId: id.optional(),
});

export const periodExportQuery = periodQuery.extend(languageQuery.shape);
export const ageingExportQuery = ageingQuery.extend(languageQuery.shape);

const salesTotals = z.object({
  totalFen: z.int(),
  chargedFen: z.int(),
  creditFen: z.int(),
  orderCount: z.int(),
});

export const salesReportResponse = salesTotals
  .extend({
    period: z.string(),
    months: z.array(
      salesTotals.extend({month: z.string(), isInPeriod: z.boolean()}),
    ),
  })
  .meta({id: 'SalesReport'});

export const salesEntryPageResponse = z
  .object({
    items: z.array(
      z.object({
        id,
        kind: z.enum(SALES_ENTRY_KINDS),
        orderId: id,
        orderNo: z.string(),
        customerName: z.string(),
        postedOn: calendarDate,
        createdAt: timestamp,
        amountFen: z.int(),
      }),
    ),
    totalFen: z.int(),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'SalesEntryPage'});

const rankedItem = z.object({
  id: z.string().meta({
    description:
      'A record id, a specialty or a lost reason; empty for rows without one.',
  }),
  amountFen: z.int(),
  qty: z.int().nullable(),
  name: z.string().optional(),
  sku: z.string().optional(),
  spec: z.string().optional(),
  unit: z.string().optional(),
});

function createRankingResponse(schemaId, itemShape = {}) {
  return z
    .object({
      items: z.array(rankedItem.extend(itemShape)),
      totalCount: z.int(),
      totalFen: z.int(),
      nextCursor: z.string().nullable(),
    })
    .meta({
      id: schemaId,
      description:
        'Largest amount first. The totals cover this page and all later pages.',
    });
}

export const rankingResponse = createRankingResponse('Ranking');

export const opportunityRankingResponse = createRankingResponse(
  'OpportunityRanking',
  {
    stage: z.enum(OPPORTUNITY_STAGES),
    lostReason: z.string().nullable(),
    customerName: z.string(),
  },
);

export const batchRankingResponse = createRankingResponse('BatchRanking', {
  productId: id,
  batchNo: z.string(),
  serialNo: z.string().nullable(),
  expiresOn: calendarDate.nullable(),
  unitCostFen: z.int().nullable(),
});

const stageTotals = z.array(
  countedTotal.extend({stage: z.enum(OPPORTUNITY_STAGES)}),
);

export const pipelineReportResponse = z
  .object({
    period: z.string(),
    openStages: stageTotals,
    closedStages: stageTotals,
    winPercent: z.int().nullable(),
  })
  .meta({
    id: 'PipelineReport',
    description:
      'Open stages are as of today; won and lost are those closed in `period`.',
  });

export const stockReportResponse = z
  .object(
    Object.fromEntries(STOCK_VALUE_VIEWS.map(view => [view, countedTotal])),
  )
  .meta({
    id: 'StockReport',
    description: 'The number of stocked batches and their value at cost.',
  });
