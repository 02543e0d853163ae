import {z} from 'zod';
import {recordResponse} from './common.js';
import {requiredText, text, timestamp} from './fields.js';

export const counterpartyFields = z.object({
  name: requiredText(200),
  region: text(100),
  address: text(300),
  phone: text(50),
  socialCreditCode: text(50),
  paymentTermDays: z.int().min(0).max(730),
});

export const counterpartyResponse = recordResponse.extend({
  archivedAt: timestamp.nullable(),
  searchKey: z.string(),
  balanceFen: z.int().nullable().meta({
    description:
      'Approved orders less credit notes and payments. null without the permission payments.read.',
  }),
});
