import { buildBboxAround, INDIA_BBOX, isSameCamera, normalizeBbox } from '../utils/bbox';
import { openPersistedStore } from './persistence';

const ZOOM_BY_PLACE_KIND = { city: 11, landmark: 14, locality: 15 };

const INITIAL_STATE = {
  /** The viewport where the map last settled. */
  bbox: INDIA_BBOX,
  /** Where the camera is to move, until it has moved. */
  targetBbox: null,
  cameraMoveCount: 0,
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

/** The map also settles without moving: on a resize, and when Android recreates it. A target must outlast that. */
function buildSettledState(state, bbox) {
  if (isSameCamera(state.bbox, bbox)) return { bbox };
  return { bbox, targetBbox: null, cameraMoveCount: state.cameraMoveCount + 1 };
}

export function openMapStore() {
  return openPersistedStore(
    'map',
    (set) => {
      const showArea = (targetBbox, changes) =>
        set({ targetBbox, place: null, isListOpen: false, selection: null, ...changes });
      return {
        ...INITIAL_STATE,
        /** Moves the map to `{ name, city, lat, lng, kind }`. */
        showPlace: (place) => showArea(buildBboxAround(place, ZOOM_BY_PLACE_KIND[place.kind ?? 'locality']), { place }),
        /** Moves the map to `{ lat, lng }`. */
        showPoint: (point) => showArea(buildBboxAround(point, ZOOM_BY_PLACE_KIND.landmark)),
        /** Moves the map to `bbox` and applies `filters`. */
        showSearch: ({ bbox, filters }) => showArea([...bbox], { filters }),
        moveCamera: (targetBbox) => set({ targetBbox }),
        settleCamera: (bbox) => set((state) => buildSettledState(state, normalizeBbox(bbox))),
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
