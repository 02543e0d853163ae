import {z} from 'zod';
import {CUSTOMER_STAGES, CUSTOMER_TYPES} from '../rules/enums.js';
import {
  archiveFields,
  createBody,
  searchableListQuery,
  updateBody,
} from './common.js';
import {counterpartyFields, counterpartyResponse} from './counterparties.js';
import {amountFen, id, timestamp} from './fields.js';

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

export const customerListQuery = searchableListQuery.extend({
  type: z.enum(CUSTOMER_TYPES).optional(),
  stage: z.enum(CUSTOMER_STAGES).optional(),
  ownerId: id.optional(),
});

export const customerResponse = counterpartyResponse
  .extend({...customerFields.shape, lastOrderAt: timestamp.nullable()})
  .meta({id: 'Customer'});
