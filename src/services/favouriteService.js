/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createFavouriteService(client) {
  return {
    /** @returns {Promise<Schemas['FavouritePage']>} */
    listFavourites: (cursor) => client.get('/favourites', { params: { cursor } }),
    /** @returns {Promise<Schemas['FavouriteIds']>} */
    listFavouriteIds: () => client.get('/favourites/ids'),
    addFavourite: (listingId) => client.put(`/favourites/${listingId}`),
    removeFavourite: (listingId) => client.delete(`/favourites/${listingId}`),
  };
}
