import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTicketsApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['ServiceTicket'], Schemas['ServiceTicketCreate'], Schemas['ServiceTicketUpdate']>} */
  const resourceApi = createResourceApi(client, '/service-tickets');
  return {
    ...resourceApi,

    /** @type {(query: {customerId: string, productId: string}) => Promise<Schemas['ShippedBatches']>} */
    listShippedBatches: query => client.get('/shipped-batches', query),
  };
}
