/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createListingService(client) {
  return {
    /** @returns {Promise<Schemas['Listing']>} */
    getListing: (listingId) => client.get(`/listings/${listingId}`),
    /** @returns {Promise<Schemas['OwnedListingPage']>} */
    listOwnedListings: (status, cursor) => client.get('/me/listings', { params: { status, cursor } }),
    /** @param {Schemas['ListingInput']} input */
    saveListing: (listingId, input) => client.put(`/listings/${listingId}`, input),
    publishListing: (listingId) => client.post(`/listings/${listingId}/publish`),
    pauseListing: (listingId) => client.post(`/listings/${listingId}/pause`),
    resumeListing: (listingId) => client.post(`/listings/${listingId}/resume`),
    renewListing: (listingId) => client.post(`/listings/${listingId}/renew`),
    deleteListing: (listingId) => client.delete(`/listings/${listingId}`),
    /** @returns {Promise<Schemas['ListingPhone']>} */
    getPhone: (listingId) => client.get(`/listings/${listingId}/phone`),
    /** @returns {Promise<Schemas['ListingStats']>} */
    getStats: (listingId) => client.get(`/listings/${listingId}/stats`),
    /** @param {Schemas['ContactEvent']} event */
    recordEvent: (event) => client.post('/events', event),
    /** @param {Schemas['ReportInput']} report */
    reportListing: (report) => client.post('/reports', report),
  };
}
