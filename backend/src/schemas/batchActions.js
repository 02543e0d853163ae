import {z} from 'zod';
import {CUSTOMER_TYPES} from '../rules/enums.js';
import {actionBody} from './common.js';
import {
  calendarDate,
  id,
  qty,
  reason,
  requiredText,
  version,
} from './fields.js';

/** Goods as their label describes them. */
export const batchLabelFields = {
  batchNo: requiredText(64),
  serialNo: requiredText(64).nullable().default(null),
  producedOn: calendarDate.nullable().default(null),
  expiresOn: calendarDate.nullable().default(null),
  qty,
};

export const describedBatchFields = {productId: id, ...batchLabelFields};

export const batchActionBody = actionBody.extend({
  version: version.optional(),
  reason,
});

export const batchQtyBody = batchActionBody.extend({qty});

export const batchDatesBody = batchActionBody.extend({
  producedOn: calendarDate.nullish(),
  expiresOn: calendarDate.nullish(),
});

export const supplierReturnBody = batchQtyBody.extend({partnerId: id});

export const customerReturnBody = actionBody
  .extend({customerId: id, ...describedBatchFields, reason})
  .meta({id: 'CustomerReturnWithoutOrder'});

const traceEntry = z.object({
  counterpartyId: id,
  name: z.string(),
  type: z.enum([...CUSTOMER_TYPES, 'supplier']),
  address: z.string(),
  phone: z
    .string()
    .meta({description: 'A contact’s, if the customer has none.'}),
  contactName: z.string(),
  qty: z.int().nullable(),
  returnedQty: z.int().nullable(),
  serialNumbers: z
    .array(z.string())
    .meta({description: 'Those that have not been returned.'}),
  orders: z.array(
    z.object({
      orderId: id,
      orderNo: z.string(),
      postedOn: calendarDate,
      qty: z.int(),
      returnedQty: z.int(),
    }),
  ),
});

export const batchTraceResponse = z
  .object({
    batchCount: z.int(),
    sources: z.array(traceEntry),
    recipients: z.array(traceEntry),
    totals: z
      .object({
        openingQty: z.int(),
        receivedQty: z.int(),
        shippedQty: z.int(),
        returnedQty: z.int(),
        qtyOnHand: z.int(),
        unrecoveredQty: z.int(),
      })
      .nullable(),
  })
  .meta({
    id: 'BatchTrace',
    description:
      'The trace of a recalled batch covers all `batchCount` serial numbers of its batch number. Without the permission stock.read it has no sources, orders or quantities.',
  });
