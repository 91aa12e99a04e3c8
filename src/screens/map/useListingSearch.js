import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useDeviceStore, useIsOnline } from '../../hooks/useRuntime';
import { listActiveGroups } from '../../utils/filterGroups';

// Long enough for a pan there and back. Each result holds up to 200 listings.
const RESULT_CACHE_MS = 60000;
const NO_RESULT = { listings: [], hasMore: false };

async function fetchResult(searchService, { bbox, filters }, signal) {
  const result = await searchService.searchListings({ bbox, filters }, signal);
  const mayBeFilteredOut = result.listings.length === 0 && listActiveGroups(filters).length > 0;
  const isFilteredOut =
    mayBeFilteredOut && (await searchService.countListings({ bbox, filters: {} }, signal)).count > 0;
  return { ...result, bbox, filters, isFilteredOut };
}

function getStatus(query, isOnline) {
  if (!isOnline) return 'offline';
  if (query.isError && !query.isFetching) return 'failed';
  if (!query.data) return 'loading';
  if (query.data.listings.length > 0) return 'found';
  return query.data.isFilteredOut ? 'filteredOut' : 'empty';
}

/**
 * The listings in the map's area. `result` is the latest one to arrive, which can be for an earlier area.
 * `status` is for the current area: 'loading', 'found', 'empty', 'filteredOut', 'failed' or 'offline'.
 */
export default function useListingSearch() {
  const { services } = useAccount();
  const bbox = useDeviceStore('map', (state) => state.bbox);
  const filters = useDeviceStore('map', (state) => state.filters);
  const lastResult = useDeviceStore('map', (state) => state.lastResult);
  const setLastResult = useDeviceStore('map', (state) => state.setLastResult);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const query = useQuery({
    queryKey: ['search', 'listings', bbox, filters],
    queryFn: ({ signal }) => fetchResult(services.search, { bbox, filters }, signal),
    // Coming back to the map refreshes it.
    enabled: isFocused,
    gcTime: RESULT_CACHE_MS,
  });

  useEffect(() => {
    if (query.data) setLastResult(query.data);
  }, [query.data, setLastResult]);

  return { result: query.data ?? lastResult ?? NO_RESULT, status: getStatus(query, isOnline), refetch: query.refetch };
}
