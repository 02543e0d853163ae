import {z} from 'zod';
import {TOUCHPOINT_TYPES} from '../rules/enums.js';
import {
  activeSince,
  createBody,
  listQuery,
  recordResponse,
  updateBody,
} from './common.js';
import {calendarDate, id, text, timestamp, timestampInput} from './fields.js';

const touchpointFields = z.object({
  type: z.enum(TOUCHPOINT_TYPES),
  at: timestampInput,
  notes: text(2000),
  nextFollowUp: calendarDate.nullable(),
});

// Recorded once, where the touchpoint was logged.
const positionFields = z.object({
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});

export const createTouchpointBody = createBody
  .extend({
    ...touchpointFields.partial().shape,
    ...positionFields.partial().shape,
    customerId: id,
  })
  .required({type: true})
  .meta({id: 'TouchpointCreate'});

export const updateTouchpointBody = updateBody
  .extend(touchpointFields.partial().shape)
  .meta({id: 'TouchpointUpdate'});

export const touchpointListQuery = listQuery.extend({
  customerId: id.optional(),
  userId: id.optional(),
  type: z.enum(TOUCHPOINT_TYPES).optional(),
  activeSince,
});

export const touchpointResponse = recordResponse
  .extend({
    ...touchpointFields.shape,
    ...positionFields.shape,
    at: timestamp,
    customerId: id,
    userId: id,
  })
  .meta({id: 'Touchpoint'});

const repActivity = z.object({
  userId: id,
  displayName: z.string(),
  visitCount: z.int(),
  pipelineFen: z.int().meta({description: 'Open opportunities of any month.'}),
  salesFen: z
    .int()
    .meta({description: 'Sales to the customers that the user owns today.'}),
});

export const repActivityResponse = z
  .object({items: z.array(repActivity)})
  .meta({id: 'RepActivity'});
