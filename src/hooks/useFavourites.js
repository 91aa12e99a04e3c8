import { useCallback } from 'react';

import { playSelectionHaptic, showErrorToast, showInfoToast } from '../utils/feedback';
import { useAccountPages, useAccountQuery } from './useAccountQuery';
import useRequireSignIn from './useRequireSignIn';
import { useRuntime } from './useRuntime';

const IDS_KEY = ['favourites', 'ids'];
const IDS_STALE_TIME_MS = 60000;
const NO_IDS = [];

/** The ids of the user's favourite listings. */
export function useFavouriteIds() {
  const query = useAccountQuery(IDS_KEY, (services) => services.favourites.listFavouriteIds(), {
    staleTime: IDS_STALE_TIME_MS,
  });
  return query.data?.listingIds ?? NO_IDS;
}

/** The user's favourites with their details, newest first. */
export function useFavouritePages() {
  return useAccountPages(['favourites', 'list'], 'favourites', (services, cursor) =>
    services.favourites.listFavourites(cursor),
  );
}

async function saveFavourite(account, listingId, isFavourite) {
  const { queryClient, services } = account;
  const queryKey = account.buildQueryKey(...IDS_KEY);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, ({ listingIds } = { listingIds: NO_IDS }) => ({
    listingIds: isFavourite ? [...listingIds, listingId] : listingIds.filter((id) => id !== listingId),
  }));

  try {
    await (isFavourite ? services.favourites.addFavourite(listingId) : services.favourites.removeFavourite(listingId));
  } catch (error) {
    showErrorToast(error.message);
  }
  await account.refreshQueries('favourites');
}

/** Returns `setFavourite(listingId, isFavourite)`, which asks for sign-in first and is refused offline. */
export function useSetFavourite() {
  const { network } = useRuntime();
  const requireSignIn = useRequireSignIn();

  return useCallback(
    async (listingId, isFavourite) => {
      if (!network.isOnline()) {
        showInfoToast('Favourites need a connection');
        return;
      }
      const account = await requireSignIn('favourite');
      if (!account) return;
      playSelectionHaptic();
      await saveFavourite(account, listingId, isFavourite);
    },
    [network, requireSignIn],
  );
}
