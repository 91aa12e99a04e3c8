import { screen } from '@testing-library/react-native';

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
