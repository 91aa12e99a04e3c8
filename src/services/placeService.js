/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createPlaceService(client) {
  return {
    /** @returns {Promise<Schemas['PlaceList']>} */
    searchPlaces: (query, center, signal) =>
      client.get('/places', { params: { query, lat: center?.lat, lng: center?.lng }, signal }),
    /** @returns {Promise<Schemas['PlaceList']>} */
    findLocalities: ({ lat, lng }, signal) => client.get('/places/reverse', { params: { lat, lng }, signal }),
  };
}
