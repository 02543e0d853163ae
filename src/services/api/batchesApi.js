import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Batch'], never, never>} */
export function createBatchesApi(client) {
  return createResourceApi(client, '/batches');
}
