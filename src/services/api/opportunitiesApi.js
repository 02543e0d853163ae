import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Opportunity'], Schemas['OpportunityCreate'], Schemas['OpportunityUpdate']>} */
export function createOpportunitiesApi(client) {
  return createResourceApi(client, '/opportunities');
}
