/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createSavedSearchService(client) {
  return {
    /** @returns {Promise<Schemas['SavedSearchList']>} */
    listSearches: () => client.get('/searches'),
    /** @param {Schemas['SavedSearchInput']} input */
    saveSearch: (searchId, input) => client.put(`/searches/${searchId}`, input),
    setAlerts: (searchId, alertsOn) => client.patch(`/searches/${searchId}`, { alertsOn }),
    deleteSearch: (searchId) => client.delete(`/searches/${searchId}`),
  };
}
