import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Contact'], Schemas['ContactCreate'], Schemas['ContactUpdate']>} */
export function createContactsApi(client) {
  return createResourceApi(client, '/contacts');
}
