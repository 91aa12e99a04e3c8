import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import advanceTime from '../../testing/advanceTime';
import { ErrorResponse } from '../../testing/fakeServer';
import { HSR_BBOX, HSR_LAYOUT, renderMapApp } from '../../testing/mapApp';
import { createFakeNotifications } from '../../testing/notificationFakes';
import { TEST_USER } from '../../testing/testRuntime';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

const SAVE_ROUTE = 'PUT /searches/search-1';

async function openSheet({ response = {}, ...options } = {}) {
  randomUUID.mockReturnValue('search-1');
  const app = await renderMapApp({ user: TEST_USER, routes: { [SAVE_ROUTE]: response }, ...options });
  await app.press('Save this search');
  await advanceTime();
  return app;
}

test('saves the area and the filters under a suggested name', async () => {
  const filters = { bedrooms: [2] };
  const app = await openSheet({ filters });

  await app.press('Save search');

  const [request] = app.server.listRequests(SAVE_ROUTE);
  expect(request.body).toEqual({ name: '2 BHK in HSR Layout', bbox: HSR_BBOX, filters, alertsOn: true });
});

test('a search around a landmark is named as near it', async () => {
  const app = await renderMapApp({ user: TEST_USER });
  await act(async () => app.getMapState().showPlace({ ...HSR_LAYOUT, name: 'NIFT', kind: 'landmark' }));

  await app.press('Save this search');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Homes near NIFT');
});

test('a search with alerts asks for the notification permission', async () => {
  const app = await openSheet();

  await app.press('Save search');

  expect(await screen.findByText('Search saved')).toBeOnTheScreen();
  expect(app.runtime.adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a search without alerts asks for no permission', async () => {
  const app = await openSheet();

  await app.press('Alert me', 'switch');
  await app.press('Save search');

  expect(app.server.listRequests(SAVE_ROUTE)[0].body.alertsOn).toBe(false);
  expect(app.runtime.adapters.notifications.requestPermission).not.toHaveBeenCalled();
});

test('a denied permission shows beside the alert switch', async () => {
  await openSheet({ adapters: { notifications: createFakeNotifications({ permission: 'denied' }) } });

  expect(screen.getByText('Notifications off in settings')).toBeVisible();
});

test.each([
  ['  ', 'Give this search a name'],
  ['a'.repeat(41), 'Use at most 40 characters'],
])('the name %j is refused beside its field', async (name, expectedError) => {
  const app = await openSheet();

  await app.type('Name', name);
  await app.press('Save search');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(app.server.listRequests(SAVE_ROUTE)).toEqual([]);
});

test("the limit of 20 shows the server's message and keeps the name", async () => {
  const response = new ErrorResponse(409, { code: 'search_limit_reached', message: 'You can keep 20 searches' });
  const app = await openSheet({ response });

  await app.type('Name', 'Near the lake');
  await app.press('Save search');

  expect(await screen.findByText('You can keep 20 searches')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Near the lake');
});

test('offline, the button gives the reason and opens nothing', async () => {
  const app = await renderMapApp({ user: TEST_USER, isOnline: false });

  await app.press('Save this search, unavailable offline');

  expect(screen.getByText('Saving a search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
