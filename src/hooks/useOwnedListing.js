import { findOwnedListing } from '../runtime/ownedListingsCache';
import useListing from './useListing';
import { useAccount } from './useRuntime';

/** One of the user's own listings. The copy in My Listings stands in until the query has fresh data, or offline. */
export default function useOwnedListing(listingId, options) {
  const query = useListing(listingId, options);
  const listedCopy = findOwnedListing(useAccount(), listingId)?.listing;
  const isQueryFresh = query.isFetchedAfterMount && query.isSuccess;
  return { query, listing: isQueryFresh ? query.data : (listedCopy ?? query.data) };
}
