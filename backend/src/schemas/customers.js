import {z} from 'zod';
import {
  CUSTOMER_STAGES,
  CUSTOMER_TYPES,
  TOUCHPOINT_TYPES,
} from '../rules/enums.js';
import {
  actionBody,
  archiveFields,
  createBody,
  searchableListQuery,
  updateBody,
} from './common.js';
import {counterpartyFields, counterpartyResponse} from './counterparties.js';
import {amountFen, calendarDate, id, timestamp} from './fields.js';

const MAX_REASSIGNED_CUSTOMERS = 5000;

const customerFields = counterpartyFields.extend({
  type: z.enum(CUSTOMER_TYPES),
  stage: z.enum(CUSTOMER_STAGES),
  ownerId: id.nullable(),
  creditLimitFen: amountFen.nullable(),
});

export const createCustomerBody = createBody
  .extend(customerFields.partial().shape)
  .required({name: true})
  .meta({id: 'CustomerCreate'});

export const updateCustomerBody = updateBody
  .extend({...customerFields.partial().shape, ...archiveFields})
  .meta({id: 'CustomerUpdate'});

export const ownerFilter = z
  .union([id, z.literal('unassigned')])
  .optional()
  .meta({
    description:
      '`unassigned`: no owner, a deactivated one, or one whose role cannot own customers.',
  });

export const customerListQuery = searchableListQuery.extend({
  type: z.enum(CUSTOMER_TYPES).optional(),
  stage: z.enum(CUSTOMER_STAGES).optional(),
  region: counterpartyFields.shape.region.optional(),
  ownerId: ownerFilter,
});

export const customerResponse = counterpartyResponse
  .extend({
    ...customerFields.shape,
    lastOrderAt: timestamp.nullable(),
    lastTouchpointAt: timestamp.nullable(),
    lastTouchpointType: z.enum(TOUCHPOINT_TYPES).nullable(),
    nextFollowUp: calendarDate.nullable(),
    ownerChanges: z.array(
      z.object({
        at: timestamp,
        fromOwnerId: id.nullable(),
        toOwnerId: id.nullable(),
      }),
    ),
  })
  .meta({id: 'Customer'});

export const reassignCustomersBody = actionBody
  .extend({
    customerIds: z.array(id).min(1).max(MAX_REASSIGNED_CUSTOMERS),
    ownerId: id,
  })
  .meta({id: 'CustomerReassign'});

export const reassignmentResponse = z
  .object({customerCount: z.int(), opportunityCount: z.int()})
  .meta({id: 'Reassignment'});

export const duplicateQuery = counterpartyFields
  .pick({name: true, socialCreditCode: true})
  .partial({socialCreditCode: true});

export const duplicatesResponse = z
  .object({
    items: z.array(
      customerResponse.pick({name: true, ownerId: true, archivedAt: true}),
    ),
  })
  .meta({id: 'CustomerDuplicates'});

export const customerSalesResponse = z
  .object({
    annualSalesFen: z.int().meta({
      description: 'Approved orders less credit notes of the last 365 days.',
    }),
  })
  .meta({id: 'CustomerSales'});
