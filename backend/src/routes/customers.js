import {createPageResponse} from '../schemas/common.js';
import {
  createCustomerBody,
  customerListQuery,
  customerResponse,
  updateCustomerBody,
} from '../schemas/customers.js';
import {
  createCustomer,
  updateCustomer,
} from '../services/customers/customerCommands.js';
import {
  getCustomer,
  listCustomers,
} from '../services/customers/customerQueries.js';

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
    path: '/customers/:id',
    summary: 'Get a customer',
    permission: 'customers.read',
    response: customerResponse,
    handler: getCustomer,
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
];
