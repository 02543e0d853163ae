import {z} from 'zod';
import {PACK_ENTRY_STATUSES} from '../rules/certificatePack.js';
import {
  CERTIFICATE_OWNER_TYPES,
  CERTIFICATE_TYPES,
  DEVICE_CLASSES,
} from '../rules/enums.js';
import {
  actionBody,
  archiveFields,
  createBody,
  recordResponse,
  searchableListQuery,
  updateBody,
} from './common.js';
import {
  calendarDate,
  id,
  queryBoolean,
  requiredText,
  text,
  timestamp,
  version,
} from './fields.js';
import {imageKeys} from './media.js';

const ownerFields = {ownerType: z.enum(CERTIFICATE_OWNER_TYPES), ownerId: id};

const certificateFields = z.object({
  type: z.enum(CERTIFICATE_TYPES),
  number: requiredText(100),
  issuer: text(200),
  validFrom: calendarDate.nullable(),
  validTo: calendarDate.nullable().meta({description: 'null means no expiry.'}),
  coveredClasses: z.array(z.enum(DEVICE_CLASSES)).max(DEVICE_CLASSES.length),
  scopeCodes: z.array(z.string().regex(/^(\d{2}|68\d{2})$/)).max(100),
  imageKeys,
});

export const createCertificateBody = createBody
  .extend({
    ...ownerFields,
    ...certificateFields.partial().shape,
    previousCertificateId: id.nullish(),
  })
  .required({type: true, number: true, validTo: true})
  .meta({id: 'CertificateCreate'});

export const updateCertificateBody = updateBody
  .extend({...certificateFields.partial().shape, ...archiveFields})
  .meta({id: 'CertificateUpdate'});

export const verifyCertificateBody = actionBody.extend({version});

export const certificateListQuery = searchableListQuery.extend({
  ownerType: z.enum(CERTIFICATE_OWNER_TYPES).optional(),
  ownerId: id.optional(),
  customerId: id.optional(),
  partnerId: id.optional(),
  productId: id.optional(),
  type: z.enum(CERTIFICATE_TYPES).optional(),
  isExpiring: queryBoolean.optional(),
});

export const certificateResponse = recordResponse
  .extend({
    ...ownerFields,
    ...certificateFields.shape,
    previousCertificateId: id.nullable(),
    chainId: id.meta({
      description: 'Shared by a certificate and all its renewals.',
    }),
    renewalIndex: z
      .int()
      .meta({description: '0 for the first certificate of a chain.'}),
    verifiedBy: id.nullable(),
    verifiedAt: timestamp.nullable(),
    archivedAt: timestamp.nullable(),
    searchKey: z.string(),
    isCurrent: z.boolean().meta({
      description:
        'false when archived, replaced by a verified renewal, or serving only archived records. Only a current certificate raises an expiry warning.',
    }),
  })
  .meta({id: 'Certificate'});

const packEntry = z.object({
  status: z.enum(PACK_ENTRY_STATUSES),
  type: z.enum(CERTIFICATE_TYPES),
  ownerName: z.string(),
  certificateId: id.nullable(),
  number: z.string().nullable(),
  validTo: calendarDate.nullable(),
  imageKeys,
});

export const packContentsResponse = z
  .object({orderNo: z.string(), entries: z.array(packEntry)})
  .meta({id: 'CertificatePackContents'});
