import {z} from 'zod';
import {actionBody} from './common.js';
import {id} from './fields.js';

const MAX_RECORD_COUNT = 5000;

const recordIds = z.array(id).max(MAX_RECORD_COUNT).default([]);

export const handOverBody = actionBody
  .extend({
    customerIds: recordIds,
    opportunityIds: recordIds,
    ticketIds: recordIds,
    ownerId: id
      .nullish()
      .meta({description: 'Required with customers or opportunities.'}),
    assigneeId: id.nullish().meta({description: 'Required with tickets.'}),
  })
  .meta({id: 'HandOver'});
