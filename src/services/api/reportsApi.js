/** @typedef {import('./schema').components['schemas']} Schemas */

export function createReportsApi(client) {
  return {
    /** @returns {Promise<Schemas['SalesReport'] | Schemas['PipelineReport'] | Schemas['StockReport']>} */
    getReport: (name, query) => client.get(`/reports/${name}`, query),

    /** @returns {Promise<Schemas['SalesEntryPage'] | Schemas['Ranking'] | Schemas['OpportunityRanking'] | Schemas['BatchRanking']>} */
    getPage: (path, query) => client.get(`/reports/${path}`, query),
  };
}
