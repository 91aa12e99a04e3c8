import { render, screen } from '@testing-library/react-native';

import App from './App';
import { buildListing } from './testing/listingFixtures';
import renderApp from './testing/renderApp';
import { TEST_USER } from './testing/testRuntime';

test('a screen that crashes offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const favourites = [{ listing: buildListing({ publishedAt: null }), isAvailable: true }];
  const app = await renderApp({ user: TEST_USER, routes: { 'GET /favourites': { favourites } } });

  await app.press('Saved', 'tab');
  await app.press('Restart Thikana');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a failed start leaves the splash screen and offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  render(<App runtimePromise={Promise.reject(new Error('storage failure'))} />);

  expect(await screen.findByText("Thikana couldn't start")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
