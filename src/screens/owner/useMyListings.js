import { useStore } from 'zustand';
import { useAccountPages } from '../../hooks/useAccountQuery';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { useAccount } from '../../hooks/useRuntime';
import { hasUnsyncedChanges } from '../../stores/listingDraftsStore';

function useStatusPages(status) {
  const { query, items } = useAccountPages(['ownedListings', status], 'listings', (services, cursor) =>
    services.listings.listOwnedListings(status, cursor),
  );
  return {
    query,
    count: query.data?.pages[0].counts[status] ?? 0,
    entries: items.map(({ listing, stats }) => ({ id: listing.id, listing, stats })),
  };
}

/** Puts the drafts that have changes on this device first, in place of the server's copies. */
function addDeviceDrafts(tab, deviceDrafts) {
  const deviceIds = new Set(deviceDrafts.map(({ id }) => id));
  const serverIds = new Set(tab.entries.map(({ id }) => id));
  return {
    ...tab,
    count: tab.count + deviceDrafts.filter(({ id, version }) => version === null && !serverIds.has(id)).length,
    entries: [
      ...deviceDrafts.map((draft) => ({ id: draft.id, draft })),
      ...tab.entries.filter(({ id }) => !deviceIds.has(id)),
    ],
  };
}

function addDeviceEdits(tab, edits) {
  return {
    ...tab,
    entries: tab.entries.map((entry) => ({ ...entry, draft: edits.find(({ id }) => id === entry.id) })),
  };
}

/**
 * `{ query, count, entries }` for each status. An entry has the server's `listing` and `stats`, the device's `draft`,
 * or both. All four load together, so that each tab opens at once, and offline.
 */
export default function useMyListings() {
  useRefreshOnFocus('ownedListings');
  const changedDrafts = Object.values(useStore(useAccount().drafts.store, (state) => state.drafts))
    .filter(hasUnsyncedChanges)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const edits = changedDrafts.filter((draft) => draft.isPublished);
  const deviceDrafts = changedDrafts.filter((draft) => !draft.isPublished);

  return {
    active: addDeviceEdits(useStatusPages('active'), edits),
    paused: addDeviceEdits(useStatusPages('paused'), edits),
    draft: addDeviceDrafts(useStatusPages('draft'), deviceDrafts),
    expired: addDeviceEdits(useStatusPages('expired'), edits),
  };
}
