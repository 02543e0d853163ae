import {createResourceApi} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createBatchesApi(client) {
  /** @type {import('./resourceApi').ResourceApi<Schemas['Batch'], never, never>} */
  const resourceApi = createResourceApi(client, '/batches');
  return {
    ...resourceApi,
    /** @returns {Promise<Schemas['BatchTrace']>} */
    getTrace: id => client.get(`/batches/${id}/trace`),
    /**
     * @param {Schemas['CustomerReturnWithoutOrder']} body
     * @returns {Promise<Schemas['Batch']>}
     */
    createCustomerReturn: body => client.post('/customer-returns', body),
  };
}
