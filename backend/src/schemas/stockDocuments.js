import {z} from 'zod';
import {TRANSPORT_MODES} from '../rules/coldChain.js';
import {REFUSAL_DISPOSITIONS, STOCK_MOVE_REASONS} from '../rules/enums.js';
import {QUALITY_STATUSES} from '../rules/returns.js';
import {listQuery, recordResponse} from './common.js';
import {calendarDate, id, text, timestamp} from './fields.js';

export const stockDocumentListQuery = listQuery.extend({
  orderId: id.optional(),
  reason: z.enum(STOCK_MOVE_REASONS).optional(),
});

const partyResponse = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  contactName: z.string(),
  licenceNo: z.string(),
  permitNumbers: z.array(z.string()),
});

export const delivery = z.object({
  carrier: text(100),
  transportConditions: text(200),
  contactName: text(100),
  contactPhone: text(50),
  address: text(300),
});

const transportResponse = z.object({
  mode: z.enum(TRANSPORT_MODES),
  departedAt: timestamp,
  minCelsius: z.number(),
  maxCelsius: z.number(),
  arrivalCelsius: z.number(),
});

const productSnapshot = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  spec: z.string(),
  unit: z.string(),
  manufacturer: z.string(),
  registrant: z.string(),
  registrationNo: z.string(),
  productionPermitNo: z.string(),
  udiDi: z.string(),
  storageConditions: z.string(),
});

const refusalResponse = productSnapshot.extend({
  batchNo: z.string(),
  qty: z.int(),
  reason: z.string(),
  disposition: z.enum(REFUSAL_DISPOSITIONS),
});

const lineResponse = productSnapshot.extend({
  batchId: id,
  batchNo: z.string(),
  serialNo: z.string().nullable(),
  producedOn: calendarDate.nullable(),
  expiresOn: calendarDate.nullable(),
  delta: z.int(),
  note: z.string(),
  qualityStatus: z.enum(QUALITY_STATUSES).nullable(),
  sourceDocumentNos: z.array(z.string()),
});

export const stockDocumentResponse = recordResponse
  .extend({
    documentNo: z.string(),
    reason: z.enum(STOCK_MOVE_REASONS),
    postedOn: calendarDate,
    orderId: id.nullable(),
    customerId: id.nullable(),
    orderNo: z.string().nullable(),
    userId: id,
    userName: z.string(),
    company: partyResponse,
    counterparty: partyResponse.nullable(),
    lines: z.array(lineResponse),
    refusals: z.array(refusalResponse),
    transport: transportResponse.nullable(),
    delivery: delivery.nullable(),
  })
  .meta({
    id: 'StockDocument',
    description: 'Names, addresses and certificate numbers as of postedOn.',
  });
