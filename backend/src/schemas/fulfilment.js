import {z} from 'zod';
import {calendarDate, id, qty, requiredText} from './fields.js';
import {orderActionBody, orderResponse} from './orders.js';
import {batchResponse} from './stock.js';

const MAX_ENTRY_COUNT = 1000;

const entryList = entrySchema =>
  z.array(entrySchema).min(1).max(MAX_ENTRY_COUNT);

export const receiveBody = orderActionBody
  .extend({
    lines: entryList(
      z.object({
        orderLineId: id,
        batchNo: requiredText(64),
        serialNo: requiredText(64).nullable().default(null),
        producedOn: calendarDate.nullable().default(null),
        expiresOn: calendarDate.nullable().default(null),
        qty,
      }),
    ),
  })
  .meta({id: 'Receipt'});

export const shipBody = orderActionBody
  .extend({lines: entryList(z.object({orderLineId: id, batchId: id, qty}))})
  .meta({id: 'Shipment'});

const stockedBatchResponse = batchResponse.extend({
  saleableQty: z.int(),
  blockReason: z.enum(['held', 'recalled', 'expired']).nullable(),
});

export const shipmentProposalResponse = z
  .object({
    lines: z.array(
      z.object({
        orderLineId: id,
        allocations: z.array(z.object({batchId: id, batchNo: z.string(), qty})),
        shortageQty: z.int(),
      }),
    ),
    order: orderResponse,
    batches: z
      .array(stockedBatchResponse)
      .meta({
        description:
          'The batches in stock of the ordered products, earliest expiry first.',
      }),
  })
  .meta({id: 'ShipmentProposal'});
