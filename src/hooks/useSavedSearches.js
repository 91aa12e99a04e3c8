import { useAccountQuery } from './useAccountQuery';
import useQueuedWrites from './useQueuedWrites';

function applyWrites(search, writes) {
  const ownWrites = writes.filter(({ payload }) => payload.searchId === search.id);
  return {
    ...search,
    alertsOn: ownWrites.findLast(({ type }) => type === 'setSearchAlerts')?.payload.alertsOn ?? search.alertsOn,
    isDeleting: ownWrites.some(({ type }) => type === 'deleteSearch'),
    isWaiting: ownWrites.length > 0,
  };
}

/** The user's saved searches, with any queued changes applied. */
export default function useSavedSearches() {
  const query = useAccountQuery(['savedSearches'], (services) => services.savedSearches.listSearches());
  const writes = useQueuedWrites(({ payload }) => 'searchId' in payload);
  return { query, searches: query.data?.searches.map((search) => applyWrites(search, writes)) ?? [] };
}
