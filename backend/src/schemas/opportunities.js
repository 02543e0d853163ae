import {z} from 'zod';
import {OPPORTUNITY_STAGES} from '../rules/enums.js';
import {
  activeSince,
  createBody,
  listQuery,
  recordResponse,
  updateBody,
} from './common.js';
import {ownerFilter} from './customers.js';
import {amountFen, calendarDate, id, requiredText, text} from './fields.js';

const opportunityFields = z.object({
  title: requiredText(200),
  amountFen,
  stage: z.enum(OPPORTUNITY_STAGES),
  lostReason: text(500).nullable(),
  expectedClose: calendarDate.nullable(),
  ownerId: id.nullable(),
});

export const createOpportunityBody = createBody
  .extend({...opportunityFields.partial().shape, customerId: id})
  .required({title: true})
  .meta({id: 'OpportunityCreate'});

export const updateOpportunityBody = updateBody
  .extend(opportunityFields.partial().shape)
  .meta({id: 'OpportunityUpdate'});

export const opportunityListQuery = listQuery.extend({
  customerId: id.optional(),
  stage: z.enum(OPPORTUNITY_STAGES).optional(),
  ownerId: ownerFilter,
  activeSince,
});

export const opportunityResponse = recordResponse
  .extend({
    ...opportunityFields.shape,
    customerId: id,
    closedOn: calendarDate.nullable(),
  })
  .meta({id: 'Opportunity'});
