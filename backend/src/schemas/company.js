import {z} from 'zod';
import {recordResponse} from './common.js';

export const companyResponse = recordResponse
  .omit({companyId: true})
  .extend({
    name: z.string(),
    licenceNo: z.string(),
    address: z.string(),
    phone: z.string(),
    timeZone: z.string(),
    nearExpiryDays: z.int(),
  })
  .meta({id: 'Company'});
