import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Product'], Schemas['ProductCreate'], Schemas['ProductUpdate']>} */
export function createProductsApi(client) {
  return createResourceApi(client, '/products');
}
