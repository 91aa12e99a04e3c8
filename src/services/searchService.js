/** @typedef {import('./schema').components['schemas']} Schemas */

// The server does not read axios's default encoding of arrays and objects.
function buildSearchConfig({ bbox, filters }, signal) {
  return { params: { bbox: bbox.join(','), filters: JSON.stringify(filters) }, signal };
}

export default function createSearchService(client) {
  return {
    /** @returns {Promise<Schemas['SearchResult']>} */
    searchListings: (search, signal) => client.get('/listings', buildSearchConfig(search, signal)),
    /** @returns {Promise<Schemas['ListingCount']>} */
    countListings: (search, signal) => client.get('/listings/count', buildSearchConfig(search, signal)),
    /** @returns {Promise<Schemas['RentHistogram']>} */
    getRentHistogram: (search, signal) => client.get('/listings/histogram', buildSearchConfig(search, signal)),
    /** @returns {Promise<Schemas['LocalityComparison']>} */
    compareLocalities: (params, signal) => client.get('/compare', { params, signal }),
  };
}
