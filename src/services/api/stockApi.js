import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['StockDocument'], never, never>} */
export function createStockDocumentsApi(client) {
  return createResourceApi(client, '/stock-documents');
}

/** @returns {import('./resourceApi').ResourceApi<Schemas['StockMove'], never, never>} */
export function createStockMovesApi(client) {
  return createResourceApi(client, '/stock-moves');
}
