import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Customer'], Schemas['CustomerCreate'], Schemas['CustomerUpdate']>} */
export function createCustomersApi(client) {
  return createResourceApi(client, '/customers');
}
