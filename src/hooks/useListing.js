import { useQuery } from '@tanstack/react-query';

import { STORED_QUERY } from '../runtime/queryCache';
import { useAccount } from './useRuntime';

function findFavouriteDetails({ queryClient, buildQueryKey }, listingId) {
  const pages = queryClient.getQueryData(buildQueryKey('favourites', 'list'))?.pages ?? [];
  return pages.flatMap((page) => page.favourites).find(({ listing }) => listing.id === listingId)?.details;
}

/** The query of one listing. It starts from a favourite's stored details, so favourites open offline. */
export default function useListing(listingId, { enabled = true } = {}) {
  const account = useAccount();
  return useQuery({
    ...STORED_QUERY,
    queryKey: account.buildQueryKey('listing', listingId),
    queryFn: () => account.services.listings.getListing(listingId),
    initialData: () => findFavouriteDetails(account, listingId),
    // Sign-in changes the query key. Meanwhile the public copy keeps the screen, and its pending action, mounted.
    placeholderData: (previousData, previousQuery) =>
      previousData?.id === listingId && previousQuery.meta.isPublic ? previousData : undefined,
    meta: { ...STORED_QUERY.meta, isPublic: account.userId === null },
    enabled,
  });
}
