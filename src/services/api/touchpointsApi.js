import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Touchpoint'], Schemas['TouchpointCreate'], Schemas['TouchpointUpdate']>} */
export function createTouchpointsApi(client) {
  return createResourceApi(client, '/touchpoints');
}
