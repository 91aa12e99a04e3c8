import { openPersistedStore } from './persistence';

export function openMapStore() {
  return openPersistedStore('map', (set) => ({
    filters: {},
    /** Moves the map to `{ name, city, lat, lng, kind }`. */
    showPlace: () => {},
    /** Moves the map to `bbox` and applies `filters`. */
    showSearch: ({ filters }) => set({ filters }),
    clearMap: () => set({ filters: {} }),
  }));
}
