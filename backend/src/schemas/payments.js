import {z} from 'zod';
import {PAYMENT_KINDS, PAYMENT_METHODS} from '../rules/enums.js';
import {activeSince, createBody, listQuery, recordResponse} from './common.js';
import {amountFen, calendarDate, id, text} from './fields.js';

export const createPaymentBody = createBody
  .extend({
    orderId: id,
    amountFen: amountFen.min(1),
    paidOn: calendarDate.optional(),
    method: z.enum(PAYMENT_METHODS).optional(),
    reference: text(100).optional(),
  })
  .meta({id: 'PaymentCreate'});

export const paymentListQuery = listQuery.extend({
  orderId: id.optional(),
  activeSince,
});

export const paymentResponse = recordResponse
  .extend({
    orderId: id,
    kind: z.enum(PAYMENT_KINDS),
    amountFen: z.int(),
    paidOn: calendarDate,
    method: z.enum(PAYMENT_METHODS),
    reference: z.string(),
    userId: id,
  })
  .meta({id: 'Payment'});
