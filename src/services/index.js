import createAccountService from './accountService';
import { createClient } from './client';
import createConversationService from './conversationService';
import createFavouriteService from './favouriteService';
import createListingService from './listingService';
import createNotificationService from './notificationService';
import createPhotoService from './photoService';
import createPlaceService from './placeService';
import createSavedSearchService from './savedSearchService';
import createSearchService from './searchService';

export default function createServices(clientOptions) {
  const client = createClient(clientOptions);
  return {
    accounts: createAccountService(client),
    conversations: createConversationService(client),
    favourites: createFavouriteService(client),
    listings: createListingService(client),
    notifications: createNotificationService(client),
    photos: createPhotoService(client),
    places: createPlaceService(client),
    savedSearches: createSavedSearchService(client),
    search: createSearchService(client),
  };
}
