import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['User'], never, never>} */
export function createUsersApi(client) {
  return createResourceApi(client, '/users');
}
