import {z} from 'zod';
import {PAYMENT_KINDS, PAYMENT_METHODS} from '../rules/enums.js';
import {
  actionBody,
  activeSince,
  createBody,
  listQuery,
  recordResponse,
} from './common.js';
import {amountFen, calendarDate, id, reason, text} from './fields.js';
import {orderResponse} from './orders.js';

const MAX_ALLOCATION_COUNT = 100;

const paymentFields = {
  paidOn: calendarDate.optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  reference: text(100).optional(),
};

export const createPaymentBody = createBody
  .extend({orderId: id, amountFen: amountFen.min(1), ...paymentFields})
  .meta({id: 'PaymentCreate'});

function hasUniqueOrders(allocations) {
  return (
    new Set(allocations.map(({orderId}) => orderId)).size === allocations.length
  );
}

export const createTransferBody = actionBody
  .extend({
    ...paymentFields,
    allocations: z
      .array(z.object({orderId: id, amountFen}))
      .max(MAX_ALLOCATION_COUNT)
      .refine(hasUniqueOrders, 'must not repeat an orderId')
      .refine(
        allocations => allocations.some(allocation => allocation.amountFen > 0),
        'must have an amountFen above 0',
      ),
  })
  .meta({id: 'TransferCreate'});

export const reversePaymentBody = actionBody.extend({reason});

export const paymentListQuery = listQuery.extend({
  orderId: id.optional(),
  customerId: id.optional(),
  kind: z.enum(PAYMENT_KINDS).optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  activeSince,
});

export const paymentResponse = recordResponse
  .extend({
    orderId: id,
    customerId: id.nullable(),
    kind: z.enum(PAYMENT_KINDS),
    amountFen: z.int(),
    paidOn: calendarDate,
    method: z.enum(PAYMENT_METHODS),
    reference: z.string(),
    reversedPaymentId: id.nullable(),
    reason: z.string(),
    userId: id,
  })
  .meta({id: 'Payment'});

export const transferResponse = z
  .object({payments: z.array(paymentResponse), orders: z.array(orderResponse)})
  .meta({id: 'Transfer'});
