import {z} from 'zod';
import {TICKET_CATEGORIES, TICKET_STATUSES} from '../rules/tickets.js';
import {
  createBody,
  recordResponse,
  searchableListQuery,
  updateBody,
} from './common.js';
import {calendarDate, id, requiredText, text, timestamp} from './fields.js';

const ticketFields = z.object({
  productId: id,
  batchId: id.nullable(),
  issue: requiredText(2000),
  category: z.enum(TICKET_CATEGORIES),
  status: z.enum(TICKET_STATUSES),
  assigneeId: id.nullable(),
  resolution: text(2000),
});

const batchSummary = z.object({
  id,
  batchNo: z.string(),
  serialNo: z.string().nullable(),
  expiresOn: calendarDate.nullable(),
});

export const createTicketBody = createBody
  .extend({...ticketFields.partial().shape, customerId: id})
  .required({productId: true, issue: true})
  .meta({id: 'ServiceTicketCreate'});

export const updateTicketBody = updateBody
  .extend(ticketFields.partial().shape)
  .meta({id: 'ServiceTicketUpdate'});

export const ticketListQuery = searchableListQuery.extend({
  customerId: id.optional(),
  productId: id.optional(),
  batchId: id.optional(),
  status: z.enum(TICKET_STATUSES).optional(),
  category: z.enum(TICKET_CATEGORIES).optional(),
  assigneeId: id.or(z.literal('unassigned')).optional().meta({
    description:
      '`unassigned`: not closed, and without an active manager or service user.',
  }),
});

export const ticketResponse = recordResponse
  .extend({
    ...ticketFields.shape,
    ticketNo: z.string(),
    customerId: id,
    batch: batchSummary.nullable(),
    createdBy: id,
    closedAt: timestamp.nullable(),
  })
  .meta({id: 'ServiceTicket'});

export const shippedBatchQuery = z.object({customerId: id, productId: id});

export const shippedBatchesResponse = z
  .object({items: z.array(batchSummary.extend({lastShippedAt: timestamp}))})
  .meta({id: 'ShippedBatches'});
