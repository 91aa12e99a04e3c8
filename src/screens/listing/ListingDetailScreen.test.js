import { act, screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse, NETWORK_FAILURE } from '../../testing/fakeServer';
import { buildListing } from '../../testing/listingFixtures';
import renderApp from '../../testing/renderApp';
import { TEST_USER } from '../../testing/testRuntime';

async function openDetails(overrides, routes) {
  const listing = buildListing(overrides);
  const app = await renderApp({
    user: TEST_USER,
    routes: {
      'GET /favourites': { favourites: [{ listing, isAvailable: true }] },
      'GET /listings/listing-1': listing,
      'POST /events': '',
      ...routes,
    },
  });
  await app.press('Saved', 'tab');
  await app.press(/^2 BHK flat in HSR Layout/);
  return { ...app, listEventKinds: () => app.server.listRequests('POST /events').map(({ body }) => body.kind) };
}

test('the cost to move in adds the deposit, the first rent and maintenance', async () => {
  await openDetails();

  expect(await screen.findByLabelText('Total: ₹1,30,500')).toBeVisible();
  expect(screen.getByText('Deposit (3.6 months)')).toBeVisible();
});

test.each([
  [30000, '7% below similar homes nearby'],
  [28200, 'In line with similar homes nearby'],
  [20000, '40% above similar homes nearby'],
])('against a median of %d the rent reads "%s"', async (similarMedianRent, expected) => {
  await openDetails({ similarMedianRent });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('Call is hidden when the owner hides the phone number', async () => {
  await openDetails({ showPhone: false });

  expect(await screen.findByRole('button', { name: 'Message' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test("a refused Call shows the server's message", async () => {
  const refusal = new ErrorResponse(429, { message: 'Too many numbers for now' });
  const app = await openDetails({}, { 'GET /listings/listing-1/phone': refusal });

  await app.press('Call');

  expect(await screen.findByText('Too many numbers for now')).toBeOnTheScreen();
});

test('a contact attempt made offline is recorded after reconnecting', async () => {
  const app = await openDetails();
  await waitFor(() => expect(app.listEventKinds()).toEqual(['view']));
  app.runtime.adapters.linking.openDirections.mockResolvedValue();

  act(() => app.setOnline(false));
  await app.press('Navigate');
  act(() => app.setOnline(true));

  await waitFor(() => expect(app.listEventKinds()).toEqual(['view', 'navigate']));
});

test('an owner sees Edit in place of the contact buttons', async () => {
  await openDetails({ ownerId: TEST_USER.id });

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a listing that has gone says so', async () => {
  await openDetails({}, { 'GET /listings/listing-1': new ErrorResponse(404) });

  expect(await screen.findByRole('button', { name: 'Keep looking' })).toBeVisible();
});

test('the heart reverts when the connection is lost during the request', async () => {
  const routes = {
    'GET /favourites/ids': { listingIds: [] },
    'PUT /favourites/listing-1': NETWORK_FAILURE,
    'GET /healthz': NETWORK_FAILURE,
  };
  const app = await openDetails({}, routes);

  await app.press('Add to favourites');

  expect(await screen.findByRole('button', { name: 'Add to favourites, unavailable offline' })).toBeVisible();
});
