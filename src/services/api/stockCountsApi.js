import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['StockCount'], Schemas['StockCountCreate'], never>} */
export function createStockCountsApi(client) {
  return createResourceApi(client, '/stock-counts');
}
