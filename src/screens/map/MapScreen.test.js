import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openMapStore } from '../../stores/mapStore';
import { ErrorResponse } from '../../testing/fakeServer';
import { buildListing } from '../../testing/listingFixtures';
import { getMap, HSR_BBOX, HSR_LAYOUT, renderMapApp, settleMap } from '../../testing/mapApp';
import { TEST_USER } from '../../testing/testRuntime';
import { containsPoint, INDIA_BBOX, measureZoom } from '../../utils/bbox';

const LISTING = buildListing({ id: 'centre', rent: 20000 });
const NORTH_LISTING = buildListing({ id: 'north', rent: 15000, lat: 12.92 });
const ADJACENT_LISTING = buildListing({ id: 'adjacent', rent: 30000, lng: 77.6399 });
const PANNED_BBOX = [12.885, 77.6225, 12.95, 77.656];

const queryButton = (name) => screen.queryByRole('button', { name });

describe('search states', () => {
  test('the old pins stay while the next area loads', async () => {
    const app = await renderMapApp({ listings: [LISTING] });
    app.server.routes['GET /listings'] = () => new Promise(() => {});

    await settleMap(PANNED_BBOX);

    expect(queryButton('Search places')).toBeBusy();
    expect(queryButton(/^₹20k/)).toBeVisible();
  });

  test('a newer area cancels the older request', async () => {
    const app = await renderMapApp();
    app.server.routes['GET /listings'] = () => new Promise(() => {});
    const searchListings = jest.spyOn(app.runtime.session.getAccount().services.search, 'searchListings');

    await settleMap(PANNED_BBOX);
    await settleMap(INDIA_BBOX);

    expect(searchListings.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
  });

  test('a failure offers Retry and does not look like an empty area', async () => {
    const app = await renderMapApp({ routes: { 'GET /listings': new ErrorResponse(500) } });
    expect(screen.getByText("Couldn't load homes")).toBeVisible();
    expect(screen.queryByText('No rentals in this area yet')).toBeNull();
    app.server.routes['GET /listings'] = { listings: [LISTING], hasMore: false };

    await app.press('Retry');

    expect(await screen.findByRole('button', { name: /^₹20k/ })).toBeVisible();
  });

  test('filters that hide every home can be cleared', async () => {
    const routes = { 'GET /listings': { listings: [], hasMore: false } };
    const app = await renderMapApp({ listings: [LISTING], filters: { maxRent: 5000 }, routes });
    expect(screen.getByText('No homes match your filters')).toBeVisible();

    await app.press('Clear filters');

    expect(app.getMapState().filters).toEqual({});
  });

  test('an area with no homes at all does not blame the filters', async () => {
    await renderMapApp({ filters: { maxRent: 5000 } });

    expect(screen.getByText('No rentals in this area yet')).toBeVisible();
  });

  test('offline with no stored result does not look like an empty area', async () => {
    await renderMapApp({ isOnline: false });

    expect(screen.getByText('No connection')).toBeVisible();
  });

  test('a result with more to show says so on the map and on its clusters', async () => {
    await renderMapApp({ listings: [LISTING, ADJACENT_LISTING], hasMore: true });

    expect(screen.getByText('Zoom in to see more')).toBeVisible();
    expect(screen.getByText('2+')).toBeVisible();
  });

  test('the all-India view offers cities', async () => {
    const app = await renderMapApp({ bbox: INDIA_BBOX, listings: [LISTING] });

    await app.press('Pune');

    expect(containsPoint(app.getMapState().bbox, { lat: 18.52, lng: 73.86 })).toBe(true);
  });
});

test('a camera move outlasts a resize that settles the map where it was', async () => {
  const mapStore = await openMapStore();
  mapStore.getState().settleCamera(HSR_BBOX);
  mapStore.getState().moveCamera(INDIA_BBOX);

  mapStore.getState().settleCamera([12.89, 77.6225, 12.935, 77.656]);

  expect(mapStore.getState().targetBbox).toEqual(INDIA_BBOX);
});

describe('pins and cards', () => {
  test('a favourite pin says so', async () => {
    await renderMapApp({
      user: TEST_USER,
      listings: [LISTING],
      routes: { 'GET /favourites/ids': { listingIds: [LISTING.id] } },
    });

    expect(queryButton('₹20k, 2 BHK flat in HSR Layout, favourite')).toBeVisible();
  });

  test('pressing a cluster zooms in until it splits', async () => {
    const app = await renderMapApp({ listings: [LISTING, ADJACENT_LISTING] });

    await app.press('2 homes');

    expect(await screen.findByRole('button', { name: /^₹30k/ })).toBeVisible();
  });

  test('swiping the card selects the nearest other listing', async () => {
    const app = await renderMapApp({ listings: [LISTING, NORTH_LISTING] });
    await app.press(/^₹20k/);

    const nativeEvent = { contentOffset: { x: 390 }, contentSize: { width: 780 }, layoutMeasurement: { width: 390 } };
    fireEvent.scroll(queryButton(/^Open /), { nativeEvent });

    expect(screen.getByLabelText(/^Selected: ₹15k/)).toBeVisible();
  });

  test('selecting a pin that the card would cover pans it into view at the same zoom', async () => {
    const lowListing = buildListing({ id: 'low', rent: 20000, lat: 12.885 });
    const app = await renderMapApp({ listings: [lowListing] });

    await app.press(/^₹20k/);

    const [south, , north] = app.getMapState().bbox;
    expect(Math.abs((south + north) / 2 - lowListing.lat)).toBeLessThan(0.005);
    expect(measureZoom(app.getMapState().bbox, 390)).toBeCloseTo(measureZoom(HSR_BBOX, 390));
  });

  test('pressing the map closes the card', async () => {
    const app = await renderMapApp({ listings: [LISTING] });
    await app.press(/^₹20k/);

    fireEvent(getMap(), 'press', HSR_LAYOUT);

    expect(queryButton(/^Open /)).toBeNull();
  });

  test('the card closes when its listing is no longer active', async () => {
    const app = await renderMapApp({ listings: [LISTING] });
    await app.press(/^₹20k/);
    app.server.routes['GET /listings'] = { listings: [], hasMore: false };

    await settleMap(PANNED_BBOX);

    expect(queryButton(/^Open /)).toBeNull();
  });

  test("Android's Back closes what is on top, and leaves the rest to the navigator", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const listeners = new Set();
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
    const app = await renderMapApp({ listings: [LISTING] });
    await app.press(/^₹20k/);
    await app.press('List · 1');

    await pressBack();
    expect(queryButton(/^Open /)).toBeVisible();
    await pressBack();
    expect(queryButton(/^Open /)).toBeNull();
    expect(await pressBack()).toBe(false);

    addListener.mockRestore();
    platform.restore();
  });
});

describe('list', () => {
  const listCardLabels = () =>
    screen.getAllByRole('button', { name: /^2 BHK flat in/ }).map((card) => card.props.accessibilityLabel);

  test('sorts by rent', async () => {
    const app = await renderMapApp({ listings: [LISTING, NORTH_LISTING] });
    await app.press('List · 2');

    await app.press('Lowest rent', 'tab');

    expect(listCardLabels()).toEqual([expect.stringContaining('₹15,000'), expect.stringContaining('₹20,000')]);
  });

  test('says when it holds only the newest homes', async () => {
    const app = await renderMapApp({ listings: [LISTING, NORTH_LISTING], hasMore: true });

    await app.press('List · 2+');

    expect(screen.getByText(/^Showing the newest 2\./)).toBeVisible();
  });
});

test('the workplace can be removed from its marker', async () => {
  const app = await renderMapApp();
  fireEvent(getMap(), 'longPress', HSR_LAYOUT);
  await app.press('Set as my workplace');

  await app.press(/^Your workplace/);
  await app.press('Remove');

  expect(app.runtime.stores.history.getState().workplace).toBeNull();
});
