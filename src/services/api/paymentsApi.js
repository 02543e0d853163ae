import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createPaymentsApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['Payment'], Schemas['PaymentCreate'], never>} */
  const resourceApi = createResourceApi(client, '/payments');
  return {
    ...resourceApi,
    /** @returns {Promise<Schemas['Payment']>} */
    createRefund: body => client.post('/refunds', body),
    /** @returns {Promise<Schemas['Transfer']>} */
    createTransfer: body => client.post('/transfers', body),
    /** @returns {Promise<Schemas['Statement']>} */
    getStatement: (counterpartyId, period) =>
      client.get(`/statements/${encodeURIComponent(counterpartyId)}`, period),
    getStatementPdfUrl: counterpartyId =>
      `/statements/${encodeURIComponent(counterpartyId)}/pdf`,
  };
}
