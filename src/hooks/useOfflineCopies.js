import { useEffect } from 'react';

import { useFavouritePages } from './useFavourites';
import useOfflineThreads from './useOfflineThreads';
import useSavedSearches from './useSavedSearches';

const MAX_PRELOADED_PAGES = 3;

/** Loads the Saved and Inbox tabs' data before they are opened, so that it is on the device when offline. */
export default function useOfflineCopies() {
  useOfflineThreads();
  useSavedSearches();
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = useFavouritePages().query;
  const shouldFetch = hasNextPage && fetchStatus === 'idle' && !isError && data.pages.length < MAX_PRELOADED_PAGES;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
}
