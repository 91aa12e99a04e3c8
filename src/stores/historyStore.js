import { openPersistedStore } from './persistence';

const MAX_RECENT_PLACES = 6;
const MAX_VIEWED_LISTINGS = 500;

const EMPTY_HISTORY = {
  /** `{ name, lat, lng, kind }`, where `kind` is "work" or "college". It never leaves the device. */
  workplace: null,
  recentPlaces: [],
  viewedListingIds: [],
};

/** What a renter has looked at. It survives sign-in, and is cleared when the device changes hands. */
export function openHistoryStore() {
  return openPersistedStore('history', (set) => ({
    ...EMPTY_HISTORY,
    setWorkplace: (workplace) => set({ workplace }),
    addRecentPlace: (place) =>
      set(({ recentPlaces }) => ({
        recentPlaces: [place, ...recentPlaces.filter(({ id }) => id !== place.id)].slice(0, MAX_RECENT_PLACES),
      })),
    markListingViewed: (listingId) =>
      set(({ viewedListingIds }) => ({
        viewedListingIds: [...new Set([listingId, ...viewedListingIds])].slice(0, MAX_VIEWED_LISTINGS),
      })),
    clearHistory: () => set(EMPTY_HISTORY),
  }));
}
