import {createPageResponse} from '../schemas/common.js';
import {
  createCustomerBody,
  customerListQuery,
  customerResponse,
  customerSalesResponse,
  duplicateQuery,
  duplicatesResponse,
  reassignCustomersBody,
  reassignmentResponse,
  updateCustomerBody,
} from '../schemas/customers.js';
import {
  createCustomer,
  reassignRequestedCustomers,
  updateCustomer,
} from '../services/customers/customerCommands.js';
import {
  findDuplicateCustomers,
  getCustomer,
  listCustomers,
} from '../services/customers/customerQueries.js';
import {getCustomerSales} from '../services/customers/customerSales.js';
import {contactRoutes} from './contacts.js';

export const customerRoutes = [
  {
    method: 'get',
    path: '/customers',
    summary: 'List customers',
    permission: 'customers.read',
    query: customerListQuery,
    response: createPageResponse(customerResponse),
    handler: listCustomers,
  },
  {
    method: 'get',
    path: '/customers/duplicates',
    summary:
      "Find the company's customers with the same name or social credit code",
    permission: 'customers.write',
    query: duplicateQuery,
    response: duplicatesResponse,
    handler: findDuplicateCustomers,
  },
  {
    method: 'get',
    path: '/customers/:id',
    summary: 'Get a customer',
    permission: 'customers.read',
    response: customerResponse,
    handler: getCustomer,
  },
  {
    method: 'get',
    path: '/customers/:id/sales',
    summary: "Get a customer's sales of the last year",
    permission: 'payments.read',
    response: customerSalesResponse,
    handler: getCustomerSales,
  },
  {
    method: 'post',
    path: '/customers',
    summary: 'Create a customer',
    permission: 'customers.write',
    body: createCustomerBody,
    status: 201,
    response: customerResponse,
    handler: createCustomer,
  },
  {
    method: 'patch',
    path: '/customers/:id',
    summary: 'Update a customer',
    permission: 'customers.write',
    body: updateCustomerBody,
    response: customerResponse,
    handler: updateCustomer,
  },
  {
    method: 'post',
    path: '/customers/reassign',
    summary: 'Give customers and their open opportunities to another owner',
    permission: 'customers.reassign',
    body: reassignCustomersBody,
    response: reassignmentResponse,
    handler: reassignRequestedCustomers,
  },
  ...contactRoutes,
];
