import {createPageResponse} from '../schemas/common.js';
import {
  createPaymentBody,
  paymentListQuery,
  paymentResponse,
} from '../schemas/payments.js';
import {getPayment, listPayments} from '../services/finance/paymentQueries.js';
import {recordPayment} from '../services/finance/recordPayment.js';

export const financeRoutes = [
  {
    method: 'get',
    path: '/payments',
    summary: 'List payments',
    permission: 'payments.read',
    query: paymentListQuery,
    response: createPageResponse(paymentResponse),
    handler: listPayments,
  },
  {
    method: 'get',
    path: '/payments/:id',
    summary: 'Get a payment',
    permission: 'payments.read',
    response: paymentResponse,
    handler: getPayment,
  },
  {
    method: 'post',
    path: '/payments',
    summary: 'Record a payment on an order',
    permission: 'payments.write',
    body: createPaymentBody,
    status: 201,
    response: paymentResponse,
    handler: recordPayment,
  },
];
