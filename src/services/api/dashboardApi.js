/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDashboardApi(client) {
  return {
    /** @returns {Promise<Schemas['Dashboard']>} */
    getDashboard: query => client.get('/dashboard', query),
  };
}
