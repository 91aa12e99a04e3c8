export const OWNED_STATUSES = ['active', 'paused', 'draft', 'expired'];

const NO_STATS = { views: 0, saves: 0, contactAttempts: 0, leads: 0 };

/** The OwnedListing with `listingId` in the loaded pages of My Listings, if any. */
export function findOwnedListing({ queryClient, buildQueryKey }, listingId) {
  return queryClient
    .getQueriesData({ queryKey: buildQueryKey('ownedListings') })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.listings)
    .find(({ listing }) => listing.id === listingId);
}

/** Takes `listingId` out of one status's pages, and puts `entry` first when it has that status. */
function replaceEntry(data, status, listingId, entry) {
  const addedEntries = entry?.listing.status === status ? [entry] : [];
  const wasListed = data.pages.some((page) => page.listings.some(({ listing }) => listing.id === listingId));
  const countChange = addedEntries.length - (wasListed ? 1 : 0);
  const pages = data.pages.map((page, index) => ({
    ...page,
    counts: { ...page.counts, [status]: page.counts[status] + countChange },
    listings: [
      ...(index === 0 ? addedEntries : []),
      ...page.listings.filter(({ listing }) => listing.id !== listingId),
    ],
  }));
  return { ...data, pages };
}

export function refreshOwnedListing(account, listingId) {
  account.refreshQueries('ownedListings');
  account.refreshQueries('listing', listingId);
  account.queryClient.invalidateQueries({ queryKey: ['search'] });
}

/**
 * Shows the server's answer to a change at once, so that the screens are right even if the refresh that follows fails.
 * `listing` is null after a deletion.
 */
export async function cacheOwnedListing(account, listingId, listing) {
  const { queryClient, buildQueryKey } = account;
  await queryClient.cancelQueries({ queryKey: buildQueryKey('ownedListings') });

  const entry = listing && { listing, stats: findOwnedListing(account, listingId)?.stats ?? NO_STATS };
  for (const status of OWNED_STATUSES) {
    const queryKey = buildQueryKey('ownedListings', status);
    queryClient.setQueryData(queryKey, (data) => data && replaceEntry(data, status, listingId, entry));
  }
  if (listing) queryClient.setQueryData(buildQueryKey('listing', listingId), (data) => data && listing);
  refreshOwnedListing(account, listingId);
}
