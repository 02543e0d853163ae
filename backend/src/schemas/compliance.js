import {z} from 'zod';
import {CHECK_STATUSES, REQUIREMENTS} from '../rules/compliance.js';
import {
  CERTIFICATE_OWNER_TYPES,
  CERTIFICATE_TYPES,
  DEVICE_CLASSES,
  ORDER_KINDS,
} from '../rules/enums.js';
import {calendarDate, id} from './fields.js';
import {MAX_LINE_COUNT} from './orders.js';

export const draftComplianceQuery = z.object({
  kind: z.enum(ORDER_KINDS),
  counterpartyId: id,
  productIds: z
    .string()
    .meta({description: `At most ${MAX_LINE_COUNT} comma-separated ids.`})
    .transform(value => value.split(',').filter(Boolean))
    .pipe(z.array(id).max(MAX_LINE_COUNT))
    .optional(),
});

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
