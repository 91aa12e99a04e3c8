import { buildBboxAround, INDIA_BBOX, normalizeBbox } from '../utils/bbox';
import { openPersistedStore } from './persistence';

const CITY_ZOOM = 11;
const LOCALITY_ZOOM = 14;

const INITIAL_STATE = {
  /** The viewport where the map last settled. */
  bbox: INDIA_BBOX,
  /** Where the camera is to move, until the map settles. */
  targetBbox: null,
  filters: {},
  /** The place that was last searched for. */
  place: null,
  /** The latest search result. It stays on the map until the next one arrives, and across a restart. */
  lastResult: null,
  /** True while the list covers the map. */
  isListOpen: false,
  /** The preview cards, as `{ listings, index, key }`. A new key starts a new carousel. */
  selection: null,
};

const selectStoredState = ({ bbox, filters, place, lastResult }) => ({ bbox, filters, place, lastResult });

export function openMapStore() {
  return openPersistedStore(
    'map',
    (set) => {
      const showArea = (targetBbox, changes) =>
        set({ targetBbox, place: null, isListOpen: false, selection: null, ...changes });
      return {
        ...INITIAL_STATE,
        /** Moves the map to `{ name, city, lat, lng, kind }`. */
        showPlace: (place) =>
          showArea(buildBboxAround(place, place.kind === 'city' ? CITY_ZOOM : LOCALITY_ZOOM), { place }),
        /** Moves the map to `{ lat, lng }`. */
        showPoint: (point) => showArea(buildBboxAround(point, LOCALITY_ZOOM)),
        /** Moves the map to `bbox` and applies `filters`. */
        showSearch: ({ bbox, filters }) => showArea([...bbox], { filters }),
        moveCamera: (targetBbox) => set({ targetBbox }),
        settleCamera: (bbox) => set({ bbox: normalizeBbox(bbox), targetBbox: null }),
        applyFilters: (filters) => set({ filters, selection: null }),
        setLastResult: (lastResult) => set({ lastResult }),
        setListOpen: (isListOpen) => set({ isListOpen }),
        setSelection: (selection) => set({ selection }),
        clearMap: () => set({ ...INITIAL_STATE, targetBbox: [...INDIA_BBOX] }),
      };
    },
    { partialize: selectStoredState },
  );
}
