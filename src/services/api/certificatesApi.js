import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @returns {import('./resourceApi').ResourceApi<Schemas['Certificate'], Schemas['CertificateCreate'], Schemas['CertificateUpdate']> & {
 *   getOrderCompliance: (orderId: string) => Promise<Schemas['Compliance']>,
 *   getDraftCompliance: (query: object) => Promise<Schemas['Compliance']>,
 *   getPackContents: (orderId: string) => Promise<Schemas['CertificatePackContents']>,
 *   getPackUrl: (orderId: string) => string,
 * }}
 */
export function createCertificatesApi(client) {
  const getPackUrl = orderId => `/orders/${orderId}/certificate-pack`;
  return {
    ...createResourceApi(client, '/certificates'),
    getOrderCompliance: orderId => client.get(`/orders/${orderId}/compliance`),
    getDraftCompliance: query => client.get('/compliance', query),
    getPackContents: orderId => client.get(`${getPackUrl(orderId)}/contents`),
    getPackUrl,
  };
}
