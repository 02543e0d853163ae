import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Partner'], Schemas['PartnerCreate'], Schemas['PartnerUpdate']>} */
export function createPartnersApi(client) {
  return createResourceApi(client, '/partners');
}
