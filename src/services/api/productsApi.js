import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @returns {import('./resourceApi').ResourceApi<Schemas['Product'], Schemas['ProductCreate'], Schemas['ProductUpdate']> & {
 *   classifyName: (name: string) => Promise<Schemas['Classification']>,
 * }}
 */
export function createProductsApi(client) {
  return {
    ...createResourceApi(client, '/products'),
    classifyName: name => client.get('/products/classify', {q: name}),
  };
}
