import { act, render, screen } from '@testing-library/react-native';

import App from '../App';
import advanceTime from '../testing/advanceTime';
import { CONVERSATION_ID, createFakeThread } from '../testing/conversationFixtures';
import { createFakeNotifications } from '../testing/notificationFakes';
import { renderInbox } from '../testing/renderThread';
import { createTestRuntime, TEST_USER } from '../testing/testRuntime';

const THREAD_TARGET = { screen: 'conversation', id: CONVERSATION_ID };
const SEARCH = { id: 'search-1', name: 'Flats', bbox: [12.9, 77.6, 13, 77.7], filters: { maxRent: 30000 } };

async function tapNotification(target, userId = TEST_USER.id) {
  const app = await renderInbox({ routes: { 'GET /searches': { searches: [SEARCH] } } });
  await act(async () => app.notifications.tap({ userId, target }));
  await advanceTime(100);
  return app;
}

test('a conversation target opens its thread', async () => {
  await tapNotification(THREAD_TARGET);

  expect(screen.getByLabelText('Your message')).toBeVisible();
});

test('a conversation that no longer exists says so', async () => {
  await tapNotification({ screen: 'conversation', id: 'purged-conversation' });

  expect(screen.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('a listing target opens the listing', async () => {
  await tapNotification({ screen: 'listing', id: 'listing-1' });

  expect(screen.getByRole('button', { name: 'Navigate' })).toBeVisible();
});

test('a target that is already in the stack closes the screens above it', async () => {
  const app = await tapNotification(THREAD_TARGET);
  await app.press('View 2 BHK flat in HSR Layout');
  await screen.findByRole('button', { name: 'Navigate' });

  await act(async () => app.notifications.tap({ userId: TEST_USER.id, target: THREAD_TARGET }));
  await app.press('Back');

  expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('a saved search target opens the map with its filters', async () => {
  const { runtime } = await tapNotification({ screen: 'saved_search', id: SEARCH.id });

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  expect(runtime.stores.map.getState().filters).toEqual(SEARCH.filters);
});

test('a search that has been deleted opens Saved', async () => {
  await tapNotification({ screen: 'saved_search', id: 'deleted-search' });

  expect(screen.getByRole('tab', { name: 'Saved', selected: true })).toBeVisible();
});

test.each([
  ['expired_listings', /^Expired/],
  ['my_listings', /^Active/],
])('a %s target switches to owner mode and opens My Listings', async (targetScreen, expectedTab) => {
  await tapNotification({ screen: targetScreen });

  expect(screen.getByRole('tab', { name: expectedTab, selected: true })).toBeVisible();
});

test("another account's notification opens nothing", async () => {
  await tapNotification(THREAD_TARGET, 'user-2');

  expect(screen.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});

test('the notification that launched the app opens its target', async () => {
  const notifications = createFakeNotifications({ launchData: { userId: TEST_USER.id, target: THREAD_TARGET } });
  const { routes } = createFakeThread();
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes, adapters: { notifications } });

  render(<App runtimePromise={Promise.resolve(runtime)} />);

  expect(await screen.findByText('Message 1')).toBeVisible();
});
