import { secondsInDay } from 'date-fns/constants';

import { OWNED_STATUSES } from '../runtime/ownedListingsCache';
import { ErrorResponse, NETWORK_FAILURE } from './fakeServer';
import { buildListing } from './listingFixtures';

const NEXT_STATUSES = { publish: 'active', pause: 'paused', resume: 'active', renew: 'active' };

export function buildOwnedListing(overrides) {
  const remainingSeconds = 30 * secondsInDay;
  const expiresAt = new Date(Date.now() + remainingSeconds * 1000).toISOString();
  return buildListing({ ownerId: 'user-1', contactPhone: '+919845012345', remainingSeconds, expiresAt, ...overrides });
}

/**
 * The owner's routes over `listings`, a Map by id, with the API's version rules. Pass `routes` to createTestRuntime,
 * then call `connect` with its result. It holds no publish rules: tests refuse a call with `failOnce`.
 */
export function createOwnerServer(initialListings = []) {
  const listings = new Map(initialListings.map((listing) => [listing.id, listing]));
  const interceptors = new Map();
  let photoCount = 0;

  const storeListing = (listing) => listings.set(listing.id, listing).get(listing.id);

  function saveListing(id, { version, ...input }) {
    const stored = listings.get(id);
    if (!stored) return storeListing(buildOwnedListing({ ...input, id, status: 'draft', version: 1 }));
    if (stored.status === 'removed') return new ErrorResponse(409, { code: 'listing_removed' });
    if (JSON.stringify({ ...stored, ...input }) === JSON.stringify(stored)) return stored;
    if (version !== stored.version) return new ErrorResponse(409, { code: 'version_conflict' });
    return storeListing({ ...stored, ...input, version: version + 1 });
  }

  function changeStatus(id, status) {
    const stored = listings.get(id);
    if (!stored) return new ErrorResponse(404);
    return storeListing({ ...stored, status, version: stored.version + (stored.status === 'draft' ? 1 : 0) });
  }

  function listPage({ params }) {
    const listByStatus = (status) => [...listings.values()].filter((listing) => listing.status === status);
    const stats = { views: 214, saves: 18, contactAttempts: 11, leads: 3 };
    return {
      listings: listByStatus(params.status).map((listing) => ({ listing, stats })),
      counts: Object.fromEntries(OWNED_STATUSES.map((status) => [status, listByStatus(status).length])),
    };
  }

  function buildRoutes(ids) {
    const handlers = { 'GET /me/listings': listPage, 'POST /photos': () => ({ id: `uploaded-${++photoCount}` }) };
    for (const id of ids) {
      handlers[`GET /listings/${id}`] = () => listings.get(id) ?? new ErrorResponse(404);
      handlers[`PUT /listings/${id}`] = ({ body }) => saveListing(id, body);
      handlers[`DELETE /listings/${id}`] = () => changeStatus(id, 'removed');
      for (const [action, status] of Object.entries(NEXT_STATUSES)) {
        handlers[`POST /listings/${id}/${action}`] = () => changeStatus(id, status);
      }
    }
    const addInterceptor = ([route, handle]) => [
      route,
      (request) => {
        const intercept = interceptors.get(route);
        interceptors.delete(route);
        return intercept ? intercept(() => handle(request)) : handle(request);
      },
    ];
    return Object.fromEntries(Object.entries(handlers).map(addInterceptor));
  }

  /** The route's next request goes to `intercept(handle)`, where `handle()` gives the usual response. */
  const interceptOnce = (route, intercept) => interceptors.set(route, intercept);

  return {
    listings,
    routes: buildRoutes(listings.keys()),
    interceptOnce,
    failOnce: (route, failure) => interceptOnce(route, () => failure),

    loseResponseOnce: (route) =>
      interceptOnce(route, (handle) => {
        handle();
        return NETWORK_FAILURE;
      }),

    editFromAnotherPhone: (id, changes) =>
      storeListing({ ...listings.get(id), ...changes, version: listings.get(id).version + 1 }),

    /** Adds the routes of each draft as the device generates its id. */
    connect({ runtime, server }) {
      const { store } = runtime.session.getAccount().drafts;
      const addRoutes = () => Object.assign(server.routes, buildRoutes(Object.keys(store.getState().drafts)));
      addRoutes();
      store.subscribe(addRoutes);
    },
  };
}

export function buildFieldRefusal(fieldErrors) {
  return new ErrorResponse(400, { code: 'invalid_fields', message: Object.values(fieldErrors)[0], fieldErrors });
}
