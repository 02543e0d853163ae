import {z} from 'zod';
import {describedBatchFields} from './batchActions.js';
import {actionBody, recordResponse} from './common.js';
import {id, qtyOrZero, reason, text} from './fields.js';

const MAX_LINE_COUNT = 3000;

export const stockCountBody = actionBody
  .extend({
    lines: z
      .array(
        z.object({
          batchId: id,
          expectedQty: z
            .int()
            .min(0)
            .meta({description: 'The qtyOnHand when the batch was counted.'}),
          countedQty: qtyOrZero.nullable().default(null).meta({
            description: 'A line without it was not counted, and is ignored.',
          }),
          reason: text(500)
            .default('')
            .meta({description: 'Required for a difference.'}),
        }),
      )
      .max(MAX_LINE_COUNT),
    foundBatches: z
      .array(z.object({...describedBatchFields, reason}))
      .max(MAX_LINE_COUNT)
      .default([]),
  })
  .meta({id: 'StockCountCreate'});

export const stockCountSummaryResponse = recordResponse
  .extend({
    documentNo: z.string(),
    userId: id,
    lineCount: z.int(),
    differenceCount: z.int(),
  })
  .meta({id: 'StockCountSummary'});

export const stockCountResponse = z
  .object({
    ...stockCountSummaryResponse.shape,
    lines: z.array(
      z.object({
        productId: id,
        sku: z.string(),
        name: z.string(),
        spec: z.string(),
        unit: z.string(),
        batchId: id,
        batchNo: z.string(),
        serialNo: z.string().nullable(),
        expectedQty: z.int(),
        countedQty: z.int(),
        reason: z.string(),
      }),
    ),
  })
  .meta({
    id: 'StockCount',
    description: '`id` is also the id of its stock document.',
  });
