import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Payment'], Schemas['PaymentCreate'], never>} */
export function createPaymentsApi(client) {
  return createResourceApi(client, '/payments');
}
