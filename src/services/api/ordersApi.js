import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOrdersApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['Order'], Schemas['OrderCreate'], Schemas['OrderUpdate']>} */
  const resourceApi = createResourceApi(client, '/orders');
  return {
    ...resourceApi,
    /** @returns {Promise<Schemas['OrderCredit']>} */
    getCredit: id => client.get(`/orders/${id}/credit`),
    /** @returns {Promise<Schemas['LastPrices']>} */
    listLastPrices: counterpartyId =>
      client.get('/last-prices', {counterpartyId}),
  };
}
