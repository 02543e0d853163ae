/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDashboardApi(client) {
  return {
    /** @returns {Promise<Schemas['Dashboard']>} */
    getDashboard: () => client.get('/dashboard'),
  };
}
