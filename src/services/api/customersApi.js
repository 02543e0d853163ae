import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createCustomersApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['Customer'], Schemas['CustomerCreate'], Schemas['CustomerUpdate']>} */
  const resourceApi = createResourceApi(client, '/customers');
  return {
    ...resourceApi,
    /** @returns {Promise<Schemas['CustomerDuplicates']>} */
    findDuplicates: query => client.get('/customers/duplicates', query),
    /** @type {(body: Schemas['CustomerReassign']) => Promise<Schemas['Reassignment']>} */
    reassignCustomers: body => client.post('/customers/reassign', body),
    /** @returns {Promise<Schemas['CustomerSales']>} */
    getSales: id => client.get(`/customers/${id}/sales`),
    /** @returns {Promise<Schemas['Customer']>} */
    copyPartner: (partnerId, body) =>
      client.post(`/partners/${partnerId}/copy-to-customer`, body),
  };
}
