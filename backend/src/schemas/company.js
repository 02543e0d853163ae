import {z} from 'zod';
import {recordResponse, updateBody} from './common.js';
import {requiredText, text} from './fields.js';

const MAX_NEAR_EXPIRY_DAYS = 1095;

// Node also accepts an offset such as +08:00, which Hermes does not.
function isTimeZoneName(timeZone) {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const updateCompanyBody = updateBody
  .extend({
    name: requiredText(200).optional(),
    licenceNo: requiredText(50).optional(),
    address: text(300).optional(),
    phone: text(50).optional(),
    timeZone: requiredText(64)
      .refine(isTimeZoneName, 'must be an IANA time zone name')
      .optional(),
    nearExpiryDays: z.int().min(1).max(MAX_NEAR_EXPIRY_DAYS).optional(),
  })
  .meta({id: 'CompanyUpdate'});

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
