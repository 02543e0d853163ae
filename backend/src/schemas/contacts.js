import {z} from 'zod';
import {
  archiveFields,
  createBody,
  recordResponse,
  searchableListQuery,
  updateBody,
} from './common.js';
import {id, requiredText, text, timestamp} from './fields.js';

const contactFields = z.object({
  name: requiredText(100),
  title: text(100),
  phone: text(50),
  note: text(500),
});

export const createContactBody = createBody
  .extend({...contactFields.partial().shape, customerId: id})
  .required({name: true})
  .meta({id: 'ContactCreate'});

export const updateContactBody = updateBody
  .extend({...contactFields.partial().shape, ...archiveFields})
  .meta({id: 'ContactUpdate'});

export const contactListQuery = searchableListQuery.extend({
  customerId: id.optional(),
});

export const contactResponse = recordResponse
  .extend({
    ...contactFields.shape,
    customerId: id,
    archivedAt: timestamp.nullable(),
    searchKey: z.string(),
  })
  .meta({id: 'Contact'});
