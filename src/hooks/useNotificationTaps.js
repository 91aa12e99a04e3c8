import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import useOpenTab from './useOpenTab';
import { useRuntime } from './useRuntime';

/** Resolves to undefined when the search has been deleted, or is not on the device and cannot be fetched. */
async function findSavedSearch({ queryClient, buildQueryKey, services }, searchId) {
  const findSearch = (list) => list?.searches.find(({ id }) => id === searchId);
  const storedSearch = findSearch(queryClient.getQueryData(buildQueryKey('savedSearches')));
  return storedSearch ?? findSearch(await services.savedSearches.listSearches().catch(() => undefined));
}

/** Opens the target of each tapped notification, including the one that launched the app. */
export default function useNotificationTaps() {
  const { adapters, session, stores } = useRuntime();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  useEffect(() => {
    const openerByScreen = {
      listing: (listingId) => navigation.navigate('ListingDetail', { listingId }, { pop: true }),
      conversation: (conversationId) => navigation.navigate('Thread', { conversationId }, { pop: true }),
      async saved_search(searchId) {
        const search = await findSavedSearch(session.getAccount(), searchId);
        if (!search) {
          openTab('Saved', { segment: 'searches' });
          return;
        }
        stores.map.getState().showSearch(search);
        openTab('Map');
      },
      expired_listings: () => openTab('MyListings', { status: 'expired' }),
      my_listings: () => openTab('MyListings'),
    };

    return adapters.notifications.subscribeToTaps(({ userId, target }) => {
      if (userId === session.getAccount().userId) openerByScreen[target.screen]?.(target.id);
    });
  }, [adapters, navigation, openTab, session, stores]);
}
