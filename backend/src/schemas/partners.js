import {z} from 'zod';
import {PARTNER_KINDS} from '../rules/enums.js';
import {
  archiveFields,
  createBody,
  searchableListQuery,
  updateBody,
} from './common.js';
import {counterpartyFields, counterpartyResponse} from './counterparties.js';
import {id, text} from './fields.js';

const MAX_PRODUCT_COUNT = 2000;

const partnerFields = counterpartyFields.extend({
  kind: z.enum(PARTNER_KINDS),
  category: text(100),
  contactName: text(100),
  productIds: z.array(id).max(MAX_PRODUCT_COUNT),
});

export const createPartnerBody = createBody
  .extend(partnerFields.partial().shape)
  .required({name: true})
  .meta({id: 'PartnerCreate'});

export const updatePartnerBody = updateBody
  .extend({...partnerFields.partial().shape, ...archiveFields})
  .meta({id: 'PartnerUpdate'});

export const partnerListQuery = searchableListQuery.extend({
  ...partnerFields.pick({kind: true, category: true, region: true}).partial()
    .shape,
  productId: id.optional(),
});

export const partnerResponse = counterpartyResponse
  .extend(partnerFields.shape)
  .meta({id: 'Partner'});
