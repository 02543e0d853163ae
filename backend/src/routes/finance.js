import {
  ageingQuery,
  ageingResponse,
  statementQuery,
  statementResponse,
} from '../schemas/balances.js';
import {createPageResponse} from '../schemas/common.js';
import {
  createPaymentBody,
  createTransferBody,
  paymentListQuery,
  paymentResponse,
  reversePaymentBody,
  transferResponse,
} from '../schemas/payments.js';
import {getAgeingReport} from '../services/finance/getAgeingReport.js';
import {getStatement} from '../services/finance/getStatement.js';
import {getPayment, listPayments} from '../services/finance/paymentQueries.js';
import {
  recordPayment,
  recordRefund,
} from '../services/finance/recordPayment.js';
import {recordTransfer} from '../services/finance/recordTransfer.js';
import {reversePayment} from '../services/finance/reversePayment.js';
import {getStatementPdf} from '../services/finance/statementPdf.js';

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
  {
    method: 'post',
    path: '/payments/:id/reverse',
    summary: 'Undo a payment or refund with a linked reversal',
    permission: 'payments.write',
    body: reversePaymentBody,
    status: 201,
    response: paymentResponse,
    handler: reversePayment,
  },
  {
    method: 'post',
    path: '/refunds',
    summary: 'Record a refund, as a payment with a negative amount',
    permission: 'payments.write',
    body: createPaymentBody,
    status: 201,
    response: paymentResponse,
    handler: recordRefund,
  },
  {
    method: 'post',
    path: '/transfers',
    summary: 'Record payments on several orders of one counterparty',
    permission: 'payments.write',
    body: createTransferBody,
    status: 201,
    response: transferResponse,
    handler: recordTransfer,
  },
  {
    method: 'get',
    path: '/reports/ageing',
    summary: 'Get receivables or payables by days overdue',
    permission: 'payments.read',
    query: ageingQuery,
    response: ageingResponse,
    handler: getAgeingReport,
  },
  {
    method: 'get',
    path: '/statements/:id',
    summary: 'Get the statement of a customer or partner',
    permission: 'payments.read',
    query: statementQuery,
    response: statementResponse,
    handler: getStatement,
  },
  {
    method: 'get',
    path: '/statements/:id/pdf',
    summary: 'Print the statement of a customer or partner',
    permission: 'payments.read',
    query: statementQuery,
    fileType: 'application/pdf',
    handler: getStatementPdf,
  },
];
