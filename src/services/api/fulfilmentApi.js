/** @typedef {import('./schema').components['schemas']} Schemas */

export function createFulfilmentApi(client) {
  return {
    /** @returns {Promise<Schemas['ShipmentProposal']>} */
    getShipmentProposal: orderId =>
      client.get(`/orders/${orderId}/shipment-proposal`),
  };
}
