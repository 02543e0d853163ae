import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTouchpointsApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['Touchpoint'], Schemas['TouchpointCreate'], Schemas['TouchpointUpdate']>} */
  const resourceApi = createResourceApi(client, '/touchpoints');
  return {
    ...resourceApi,
    /** @returns {Promise<Schemas['RepActivity']>} */
    getRepActivity: () => client.get('/rep-activity'),
  };
}
