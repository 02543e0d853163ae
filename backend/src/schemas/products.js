import {z} from 'zod';
import {DEVICE_CLASSES} from '../rules/enums.js';
import {CHINESE_LABEL_BY_SPECIALTY} from '../rules/specialties.js';
import {
  archiveFields,
  createBody,
  recordResponse,
  searchableListQuery,
  updateBody,
} from './common.js';
import {
  amountFen,
  calendarDate,
  id,
  qtyOrZero,
  queryBoolean,
  requiredText,
  text,
  timestamp,
} from './fields.js';
import {imageKeys} from './media.js';

const productFields = z.object({
  sku: requiredText(64),
  name: requiredText(200),
  spec: text(200),
  unit: text(20),
  manufacturer: text(200),
  registrant: text(200),
  specialty: text(100),
  deviceClass: z.enum(DEVICE_CLASSES).nullable(),
  catalogCode: text(20),
  certificateId: id.nullable(),
  udiDi: text(64),
  priceFen: amountFen,
  minStock: qtyOrZero,
  storageConditions: text(200),
  isColdChain: z.boolean(),
  isSerialized: z.boolean(),
  hasExpiry: z.boolean(),
  imageKeys,
});

export const createProductBody = createBody
  .extend(productFields.partial().shape)
  .required({sku: true, name: true})
  .meta({id: 'ProductCreate'});

export const updateProductBody = updateBody
  .extend({...productFields.partial().shape, ...archiveFields})
  .meta({id: 'ProductUpdate'});

export const productListQuery = searchableListQuery.extend({
  sku: text(64).optional(),
  specialty: text(100).optional(),
  deviceClass: z.enum(DEVICE_CLASSES).optional(),
  certificateId: id.optional(),
  isLowStock: queryBoolean.optional(),
});

export const productResponse = recordResponse
  .extend({
    ...productFields.shape,
    archivedAt: timestamp.nullable(),
    searchKey: z.string(),
    qtyOnHand: z
      .int()
      .nullable()
      .meta({description: 'null without the permission stock.read.'}),
    claimedQty: z.int().nullable().meta({
      description:
        'Unshipped units of approved sales orders. null without the permission saleableStock.read.',
    }),
    saleableByExpiry: z
      .array(z.object({expiresOn: calendarDate.nullable(), qty: z.int()}))
      .nullable()
      .meta({
        description:
          'Units neither held nor quarantined; each entry is saleable through expiresOn. null without the permission saleableStock.read.',
      }),
  })
  .meta({id: 'Product'});

export const classificationQuery = z.object({q: text(200)});

const classificationCandidate = z.object({
  name: z.string(),
  englishName: z.string(),
  specialty: z
    .string()
    .meta({'x-chinese-labels': Object.fromEntries(CHINESE_LABEL_BY_SPECIALTY)}),
  deviceClass: z.enum(DEVICE_CLASSES),
  catalogCode: z.string().nullable().meta({description: 'null for a drug.'}),
});

export const classificationResponse = z
  .object({
    specialty: z.string().nullable(),
    deviceClass: z.enum(DEVICE_CLASSES).nullable(),
    catalogCode: z.string().nullable(),
    candidates: z.array(classificationCandidate),
  })
  .meta({id: 'Classification'});
