import { screen, waitFor } from '@testing-library/react-native';

import renderApp from '../../testing/renderApp';
import { TEST_USER } from '../../testing/testRuntime';

const SEARCH = { id: 'search-1', name: 'Flats', bbox: [12.9, 77.6, 13, 77.7], filters: {}, alertsOn: true };

async function openSearches() {
  const app = await renderApp({ user: TEST_USER, routes: { 'GET /searches': { searches: [SEARCH] } } });
  await app.press('Saved', 'tab');
  await app.press('Saved searches', 'tab');
  return { ...app, notifications: app.runtime.adapters.notifications };
}

test('alerts from another phone offer the permission prompt on this one', async () => {
  const app = await openSearches();

  await app.press('Turn on');

  await waitFor(() => expect(screen.queryByText('Get your alerts on this phone')).toBeNull());
  expect(app.notifications.permission).toBe('granted');
});

test('a permission prompt that fails can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await openSearches();
  app.notifications.requestPermission.mockRejectedValueOnce(new Error('no activity'));

  await app.press('Turn on');
  await app.press('Turn on');

  expect(app.notifications.permission).toBe('granted');
});

test("a screen reader hears the state under a search's alert switch", async () => {
  await openSearches();

  expect(await screen.findByHintText('When a new home matches')).toBeChecked();
});
