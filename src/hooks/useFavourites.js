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
  const cacheFavourite = (isIncluded) =>
    queryClient.setQueryData(queryKey, (data) => {
      const otherIds = data?.listingIds.filter((id) => id !== listingId) ?? NO_IDS;
      return { listingIds: isIncluded ? [...otherIds, listingId] : otherIds };
    });

  await queryClient.cancelQueries({ queryKey });
  cacheFavourite(isFavourite);

  try {
    await (isFavourite ? services.favourites.addFavourite(listingId) : services.favourites.removeFavourite(listingId));
  } catch (error) {
    // The refresh cannot undo the change when the connection is lost.
    if (!account.isStopped) cacheFavourite(!isFavourite);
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
