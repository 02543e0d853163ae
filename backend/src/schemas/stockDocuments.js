import {z} from 'zod';
import {STOCK_MOVE_REASONS} from '../rules/enums.js';
import {listQuery, recordResponse} from './common.js';
import {calendarDate, id} from './fields.js';

export const stockDocumentListQuery = listQuery.extend({
  orderId: id.optional(),
  reason: z.enum(STOCK_MOVE_REASONS).optional(),
});

const partyResponse = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  licenceNo: z.string(),
  permitNumbers: z.array(z.string()),
});

const lineResponse = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  spec: z.string(),
  unit: z.string(),
  manufacturer: z.string(),
  registrant: z.string(),
  registrationNo: z.string(),
  udiDi: z.string(),
  storageConditions: z.string(),
  batchId: id,
  batchNo: z.string(),
  serialNo: z.string().nullable(),
  producedOn: calendarDate.nullable(),
  expiresOn: calendarDate.nullable(),
  delta: z.int(),
  note: z.string(),
});

export const stockDocumentResponse = recordResponse
  .extend({
    documentNo: z.string(),
    reason: z.enum(STOCK_MOVE_REASONS),
    postedOn: calendarDate,
    orderId: id.nullable(),
    orderNo: z.string().nullable(),
    userId: id,
    userName: z.string(),
    company: partyResponse,
    counterparty: partyResponse.nullable(),
    lines: z.array(lineResponse),
  })
  .meta({
    id: 'StockDocument',
    description: 'Names, addresses and certificate numbers as of postedOn.',
  });
