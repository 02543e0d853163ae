/** @typedef {import('./schema').components['schemas']} Schemas */

export function createFulfilmentApi(client) {
  return {
    /** @returns {Promise<Schemas['ShipmentProposal']>} */
    getShipmentProposal: orderId =>
      client.get(`/orders/${orderId}/shipment-proposal`),
    /** @returns {Promise<Schemas['ReturnableBatches']>} */
    listReturnableBatches: orderId =>
      client.get(`/orders/${orderId}/returnable-batches`),
  };
}
