import {z} from 'zod';
import {BATCH_ACTIONS} from '../rules/batchActions.js';
import {HOLD_STATUSES, STOCK_MOVE_REASONS} from '../rules/enums.js';
import {
  activeSince,
  listQuery,
  recordResponse,
  searchableListQuery,
} from './common.js';
import {calendarDate, id, text, timestamp} from './fields.js';

const restrictedQty = z
  .int()
  .nullable()
  .meta({description: 'null without the permission stock.read.'});

export const batchListQuery = searchableListQuery.extend({
  productId: id.optional(),
  batchNo: text(64).optional(),
  serialNo: text(64).optional(),
  holdStatus: z.enum(HOLD_STATUSES).optional(),
  activeSince,
});

export const batchResponse = recordResponse.extend({
  productId: id,
  batchNo: z.string(),
  serialNo: z.string().nullable(),
  producedOn: calendarDate.nullable(),
  expiresOn: calendarDate.nullable(),
  qtyOnHand: restrictedQty,
  quarantinedQty: restrictedQty,
  unitCostFen: z.int().nullable().meta({
    description: 'Null if unknown, or if the role may not read stock.',
  }),
  holdStatus: z.enum(HOLD_STATUSES),
  holdReason: z.string(),
  heldAt: timestamp.nullable(),
  holdBeforeRecall: z
    .object({holdReason: z.string(), heldAt: timestamp})
    .nullable()
    .meta({description: 'The hold that returns when the recall is lifted.'}),
  searchKey: z.string(),
});

export const batchWithActionsResponse = batchResponse
  .extend({allowedActions: z.array(z.enum(BATCH_ACTIONS))})
  .meta({id: 'Batch'});

export const stockMoveListQuery = listQuery.extend({
  productId: id.optional(),
  batchId: id.optional(),
  orderId: id.optional(),
  userId: id.optional(),
  reason: z.enum(STOCK_MOVE_REASONS).optional(),
});

export const stockMoveResponse = recordResponse
  .extend({
    documentId: id,
    documentNo: z.string(),
    postedOn: calendarDate,
    counterpartyName: z.string().nullable(),
    batchId: id,
    batchNo: z.string(),
    serialNo: z.string().nullable(),
    productId: id,
    orderId: id.nullable(),
    orderLineId: id.nullable(),
    delta: z.int(),
    reason: z.enum(STOCK_MOVE_REASONS),
    note: z.string(),
    userId: id,
    at: timestamp,
  })
  .meta({id: 'StockMove'});
