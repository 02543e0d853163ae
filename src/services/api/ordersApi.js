import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Order'], Schemas['OrderCreate'], Schemas['OrderUpdate']>} */
export function createOrdersApi(client) {
  return createResourceApi(client, '/orders');
}
