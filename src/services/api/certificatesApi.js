import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @returns {import('./resourceApi').ResourceApi<Schemas['Certificate'], Schemas['CertificateCreate'], Schemas['CertificateUpdate']> & {
 *   getOrderCompliance: (orderId: string) => Promise<Schemas['Compliance']>,
 *   getDraftCompliance: (query: object) => Promise<Schemas['Compliance']>,
 * }}
 */
export function createCertificatesApi(client) {
  return {
    ...createResourceApi(client, '/certificates'),
    getOrderCompliance: orderId => client.get(`/orders/${orderId}/compliance`),
    getDraftCompliance: query => client.get('/compliance', query),
  };
}
