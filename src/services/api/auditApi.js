import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['AuditEntry'], never, never>} */
export function createAuditApi(client) {
  return createResourceApi(client, '/audit-entries');
}
