/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOperationsApi(client) {
  return {
    /** @returns {Promise<Schemas['OperationStatus']>} */
    getOperationStatus: opId => client.get('/operation-status', {opId}),
  };
}
