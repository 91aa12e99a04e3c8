import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import advanceTime from '../../testing/advanceTime';
import { ErrorResponse } from '../../testing/fakeServer';
import { buildOwnedListing } from '../../testing/ownerServer';
import renderOwnerApp from '../../testing/renderOwnerApp';

const SECONDS_PER_DAY = 86400;
const NO_STATS = { views: 0, saves: 0, contactAttempts: 0, leads: 0 };

const findTab = (name) => screen.findByRole('tab', { name });

async function openListings(overrides, options) {
  const app = await renderOwnerApp({ listings: [buildOwnedListing(overrides)], ...options });
  await screen.findByText(/^2 BHK flat/);
  return app;
}

test('a card shows its counters and its days left, rounded up', async () => {
  await openListings({ remainingSeconds: 2 * SECONDS_PER_DAY + 1 });

  expect(screen.getByText('3 days left')).toBeVisible();
  expect(screen.getByLabelText('Views: 214')).toBeVisible();
});

test('a paused listing changes tab even when the refresh fails', async () => {
  const app = await openListings();
  app.server.routes['GET /me/listings'] = new ErrorResponse(503);

  await app.press('Pause');

  expect(await findTab('Paused 1')).toBeVisible();
  expect(await findTab('Active')).toBeVisible();
});

test('a Pause that is waiting offline can be taken back', async () => {
  const app = await openListings();
  act(() => app.setOnline(false));

  await app.press('Pause');
  await app.press('Resume');
  await act(async () => app.setOnline(true));

  expect(await screen.findByText('Your listing is back on the map')).toBeOnTheScreen();
  expect(app.backend.listings.get('listing-1').status).toBe('active');
});

test('the owner is told of a refused action', async () => {
  const app = await openListings();
  app.backend.failOnce('POST /listings/listing-1/pause', new ErrorResponse(409, { message: 'It has expired' }));

  await app.press('Pause');

  expect(await screen.findByText("Couldn't pause your listing. It has expired")).toBeOnTheScreen();
});

test('Delete waits for confirmation', async () => {
  const app = await openListings();

  await app.press('Delete');
  expect(app.backend.listings.get('listing-1').status).toBe('active');
  await app.press('Yes, delete');

  expect(await screen.findByText('No active listings')).toBeVisible();
});

test('Duplicate starts a draft with the same fields, and leaves the original', async () => {
  const app = await openListings({ buildingName: 'Palm Court' });

  await app.press('More actions');
  await app.press('Duplicate');
  await app.press('Save draft');

  await screen.findByText('Draft');
  expect([...app.backend.listings.values()]).toMatchObject([
    { status: 'active' },
    { status: 'draft', buildingName: 'Palm Court', rent: 28000, photoIds: ['photo-1'] },
  ]);
});

test('a device-only draft counts in its tab, with no list loaded', async () => {
  const app = await renderOwnerApp({ isOnline: false });

  await app.press('New listing');
  await app.press('Villa', 'radio');
  await app.press('Save draft');

  expect(await findTab('Draft 1')).toBeSelected();
  expect(screen.getByText('Waiting for network')).toBeVisible();
});

test('the next page loads at the end of the list', async () => {
  const buildPage = (listing, nextCursor) => ({ listings: [{ listing, stats: NO_STATS }], counts: {}, nextCursor });
  const listPage = ({ params }) =>
    params.cursor
      ? buildPage(buildOwnedListing({ id: 'listing-2', type: 'villa' }))
      : buildPage(buildOwnedListing(), 'next');
  const app = await openListings();
  app.server.routes['GET /me/listings'] = listPage;
  await act(() => app.runtime.session.getAccount().refreshQueries('ownedListings'));
  await advanceTime(0);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('2 BHK villa')).toBeVisible();
});

test('statistics show the totals of the chosen period', async () => {
  const stats = {
    ...NO_STATS,
    views: 900,
    last7Days: { ...NO_STATS, views: 7 },
    last30Days: { ...NO_STATS, views: 30 },
    daily: { '2020-01-01': { views: 7, saves: 0, contacts: 0, leads: 0 } },
  };
  const app = await openListings({}, { routes: { 'GET /listings/listing-1/stats': stats } });

  await app.press('Statistics');
  expect(await screen.findByLabelText('Views: 7')).toBeVisible();
  await app.press('30 days', 'radio');
  expect(screen.getByLabelText('Views: 30')).toBeVisible();
  await app.press('All time', 'radio');
  expect(screen.getByLabelText('Views: 900')).toBeVisible();
});
