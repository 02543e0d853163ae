import {createPageResponse} from '../schemas/common.js';
import {
  createTicketBody,
  shippedBatchesResponse,
  shippedBatchQuery,
  ticketListQuery,
  ticketResponse,
  updateTicketBody,
} from '../schemas/tickets.js';
import {
  createTicket,
  updateTicket,
} from '../services/tickets/ticketCommands.js';
import {
  getTicket,
  listShippedBatches,
  listTickets,
} from '../services/tickets/ticketQueries.js';

export const ticketRoutes = [
  {
    method: 'get',
    path: '/service-tickets',
    summary: 'List service tickets',
    permission: 'tickets.read',
    query: ticketListQuery,
    response: createPageResponse(ticketResponse),
    handler: listTickets,
  },
  {
    method: 'get',
    path: '/service-tickets/:id',
    summary: 'Get a service ticket',
    permission: 'tickets.read',
    response: ticketResponse,
    handler: getTicket,
  },
  {
    method: 'post',
    path: '/service-tickets',
    summary: 'Create a service ticket',
    permission: 'tickets.write',
    body: createTicketBody,
    status: 201,
    response: ticketResponse,
    handler: createTicket,
  },
  {
    method: 'patch',
    path: '/service-tickets/:id',
    summary: 'Update a service ticket',
    permission: 'tickets.write',
    body: updateTicketBody,
    response: ticketResponse,
    handler: updateTicket,
  },
  {
    method: 'get',
    path: '/shipped-batches',
    summary: 'List the batches of a product that were shipped to a customer',
    permission: 'tickets.write',
    query: shippedBatchQuery,
    response: shippedBatchesResponse,
    handler: listShippedBatches,
  },
];
