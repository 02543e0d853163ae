import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('./resourceApi').ResourceApi<Schemas['Certificate'], Schemas['CertificateCreate'], Schemas['CertificateUpdate']>} */
export function createCertificatesApi(client) {
  return createResourceApi(client, '/certificates');
}
