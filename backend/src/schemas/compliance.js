import {z} from 'zod';
import {CHECK_STATUSES, REQUIREMENTS} from '../rules/compliance.js';
import {
  CERTIFICATE_OWNER_TYPES,
  CERTIFICATE_TYPES,
  DEVICE_CLASSES,
} from '../rules/enums.js';
import {calendarDate, id} from './fields.js';

const complianceCheck = z
  .object({
    requirement: z.enum(REQUIREMENTS),
    status: z.enum(CHECK_STATUSES),
    isBlocking: z.boolean(),
    ownerType: z.enum(CERTIFICATE_OWNER_TYPES),
    ownerId: id,
    ownerName: z.string(),
    expectedType: z
      .enum(CERTIFICATE_TYPES)
      .meta({description: 'The type that usually meets the requirement.'}),
    certificateId: id.nullable(),
    certificateType: z.enum(CERTIFICATE_TYPES),
    certificateNumber: z.string().nullable(),
    validFrom: calendarDate.nullable(),
    validTo: calendarDate.nullable(),
    productIds: z.array(id),
    deviceClasses: z.array(z.enum(DEVICE_CLASSES)),
  })
  .meta({id: 'ComplianceCheck'});

export const complianceResponse = z
  .object({checks: z.array(complianceCheck)})
  .meta({id: 'Compliance'});
