import {z} from 'zod';
import {TRANSPORT_MODES} from '../rules/coldChain.js';
import {REFUSAL_DISPOSITIONS} from '../rules/enums.js';
import {QUALITY_STATUSES} from '../rules/returns.js';
import {batchLabelFields} from './batchActions.js';
import {id, qty, reason, text, timestampInput} from './fields.js';
import {orderActionBody, orderResponse} from './orders.js';
import {batchResponse} from './stock.js';
import {delivery} from './stockDocuments.js';

const MAX_ENTRY_COUNT = 1000;

const entryList = entrySchema => z.array(entrySchema).max(MAX_ENTRY_COUNT);

const batchEntryList = entryList(
  z.object({orderLineId: id, batchId: id, qty}),
).min(1);
const celsius = z.number().min(-200).max(100);

const transportBody = z
  .object({
    mode: z.enum(TRANSPORT_MODES),
    departedAt: timestampInput,
    minCelsius: celsius,
    maxCelsius: celsius,
    arrivalCelsius: celsius,
  })
  .refine(transport => transport.minCelsius <= transport.maxCelsius, {
    path: ['maxCelsius'],
    message: 'must not be below minCelsius',
  })
  .meta({description: 'Required when lines hold a cold-chain product.'});

export const receiveBody = orderActionBody
  .extend({
    lines: entryList(z.object({orderLineId: id, ...batchLabelFields})),
    refusals: entryList(
      z.object({
        orderLineId: id,
        batchNo: text(64).default(''),
        qty,
        reason,
        disposition: z.enum(REFUSAL_DISPOSITIONS).default('sent_back'),
      }),
    ).default([]),
    transport: transportBody.optional(),
  })
  .refine(({lines, refusals}) => lines.length + refusals.length > 0, {
    path: ['lines'],
    message: 'must not be empty unless refusals has an entry',
  })
  .meta({id: 'Receipt'});

export const shipBody = orderActionBody
  .extend({lines: batchEntryList, delivery: delivery.partial().optional()})
  .meta({id: 'Shipment'});

export const returnBody = orderActionBody
  .extend({
    reason,
    qualityStatus: z.enum(QUALITY_STATUSES).default('uninspected'),
    lines: batchEntryList,
  })
  .meta({id: 'Return'});

export const correctionBody = orderActionBody
  .extend({reason, lines: batchEntryList})
  .meta({
    id: 'ReceiptCorrection',
    description: 'Each qty is the number of units to remove.',
  });

export const returnableBatchesResponse = z
  .object({
    order: orderResponse,
    items: z.array(
      z.object({
        orderLineId: id,
        batch: batchResponse,
        movedQty: z.int(),
        returnableQty: z.int(),
        maxQty: z.int().meta({
          description:
            'returnableQty, limited by the stock on hand for a purchase order.',
        }),
      }),
    ),
  })
  .meta({id: 'ReturnableBatches'});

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
    delivery,
    batches: z.array(stockedBatchResponse).meta({
      description:
        'The batches in stock of the ordered products, earliest expiry first.',
    }),
  })
  .meta({id: 'ShipmentProposal'});
