import {createPageResponse} from '../schemas/common.js';
import {
  createContactBody,
  contactListQuery,
  contactResponse,
  updateContactBody,
} from '../schemas/contacts.js';
import {
  createContact,
  updateContact,
} from '../services/contacts/contactCommands.js';
import {getContact, listContacts} from '../services/contacts/contactQueries.js';

export const contactRoutes = [
  {
    method: 'get',
    path: '/contacts',
    summary: 'List contacts',
    permission: 'customers.read',
    query: contactListQuery,
    response: createPageResponse(contactResponse),
    handler: listContacts,
  },
  {
    method: 'get',
    path: '/contacts/:id',
    summary: 'Get a contact',
    permission: 'customers.read',
    response: contactResponse,
    handler: getContact,
  },
  {
    method: 'post',
    path: '/contacts',
    summary: 'Create a contact',
    permission: 'customers.write',
    body: createContactBody,
    status: 201,
    response: contactResponse,
    handler: createContact,
  },
  {
    method: 'patch',
    path: '/contacts/:id',
    summary: 'Update a contact',
    permission: 'customers.write',
    body: updateContactBody,
    response: contactResponse,
    handler: updateContact,
  },
];
