import { fireEvent, screen } from '@testing-library/react-native';

import { containsPoint } from '../utils/bbox';
import advanceTime from './advanceTime';
import renderApp from './renderApp';

/** About zoom 14 on the 390-point map that renderMapApp lays out. */
export const HSR_BBOX = [12.88, 77.6225, 12.945, 77.656];
export const HSR_LAYOUT = {
  id: 'hsr',
  name: 'HSR Layout',
  city: 'Bengaluru',
  lat: 12.9116,
  lng: 77.6389,
  kind: 'locality',
};

const BUCKET_EDGES = [0, 10000, 20000, 30000, 1000000];

function buildSearchRoutes(listings, hasMore) {
  const listInArea = ({ params }) =>
    listings.filter((listing) => containsPoint(params.bbox.split(',').map(Number), listing));
  return {
    'GET /listings': (request) => ({ listings: listInArea(request), hasMore }),
    'GET /listings/count': (request) => ({ count: listInArea(request).length, hasMore }),
    'GET /listings/histogram': {
      buckets: BUCKET_EDGES.slice(1).map((maxRent, index) => ({ minRent: BUCKET_EDGES[index], maxRent, count: index })),
      medianRent: 27000,
    },
    'GET /places': { places: [HSR_LAYOUT] },
    'GET /places/reverse': { places: [HSR_LAYOUT] },
  };
}

export const getMap = () => screen.getByLabelText('Map of rentals');

export async function settleMap(bbox) {
  fireEvent(getMap(), 'settle', bbox);
  await advanceTime();
}

/** renderApp with the map on `bbox`, and a server that finds those of `listings` that are in the requested area. */
export async function renderMapApp({
  listings = [],
  hasMore = false,
  bbox = HSR_BBOX,
  filters = {},
  routes,
  ...options
} = {}) {
  const app = await renderApp({
    routes: { ...buildSearchRoutes(listings, hasMore), ...routes },
    prepare: (runtime) => runtime.stores.map.setState({ bbox, filters }),
    ...options,
  });
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  await advanceTime();
  return { ...app, getMapState: app.runtime.stores.map.getState };
}
