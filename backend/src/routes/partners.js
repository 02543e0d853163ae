import {actionBody, createPageResponse} from '../schemas/common.js';
import {customerResponse} from '../schemas/customers.js';
import {
  createPartnerBody,
  partnerListQuery,
  partnerResponse,
  updatePartnerBody,
} from '../schemas/partners.js';
import {copyPartnerToCustomer} from '../services/partners/copyPartnerToCustomer.js';
import {
  createPartner,
  updatePartner,
} from '../services/partners/partnerCommands.js';
import {getPartner, listPartners} from '../services/partners/partnerQueries.js';

export const partnerRoutes = [
  {
    method: 'get',
    path: '/partners',
    summary: 'List partners',
    permission: 'partners.read',
    query: partnerListQuery,
    response: createPageResponse(partnerResponse),
    handler: listPartners,
  },
  {
    method: 'get',
    path: '/partners/:id',
    summary: 'Get a partner',
    permission: 'partners.read',
    response: partnerResponse,
    handler: getPartner,
  },
  {
    method: 'post',
    path: '/partners',
    summary: 'Create a partner',
    permission: 'partners.write',
    body: createPartnerBody,
    status: 201,
    response: partnerResponse,
    handler: createPartner,
  },
  {
    method: 'patch',
    path: '/partners/:id',
    summary: 'Update a partner',
    permission: 'partners.write',
    body: updatePartnerBody,
    response: partnerResponse,
    handler: updatePartner,
  },
  {
    method: 'post',
    path: '/partners/:id/copy-to-customer',
    summary: "Create a customer with a partner's profile and certificates",
    permission: 'partners.copyToCustomer',
    body: actionBody,
    status: 201,
    response: customerResponse,
    handler: copyPartnerToCustomer,
  },
];
