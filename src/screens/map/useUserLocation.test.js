import { screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { HSR_BBOX, renderMapApp } from '../../testing/mapApp';
import { createFakeLocation } from '../../testing/mapFakes';
import { containsPoint, INDIA_BBOX } from '../../utils/bbox';

const PUNE = { lat: 18.52, lng: 73.86 };

test('the permission is not asked for at start', async () => {
  const location = createFakeLocation({ position: PUNE });

  const app = await renderMapApp({ bbox: INDIA_BBOX, adapters: { location } });

  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(app.getMapState().bbox).toEqual(INDIA_BBOX);
});

test('with the permission and no area to return to, the map opens on the user', async () => {
  const location = createFakeLocation({ position: PUNE, hasPermission: true });

  await renderMapApp({ bbox: INDIA_BBOX, adapters: { location } });

  expect(screen.getByLabelText('Your location')).toBeVisible();
});

test('with the permission, the map still opens on the last viewed area', async () => {
  const app = await renderMapApp({
    adapters: { location: createFakeLocation({ position: PUNE, hasPermission: true }) },
  });

  expect(app.getMapState().bbox).toEqual(HSR_BBOX);
});

test('the locate button centres the map on the user', async () => {
  const app = await renderMapApp({ adapters: { location: createFakeLocation({ position: PUNE }) } });

  await app.press('Show my location');
  await advanceTime();

  expect(containsPoint(app.getMapState().bbox, PUNE)).toBe(true);
});

test('a refused permission gives the reason and leaves the map where it is', async () => {
  const app = await renderMapApp();

  await app.press('Show my location');

  expect(await screen.findByText(/^Location is off for Thikana/)).toBeOnTheScreen();
  expect(app.getMapState().bbox).toEqual(HSR_BBOX);
});

test('a position that never arrives times out', async () => {
  const location = { ...createFakeLocation({ position: PUNE }), getPosition: () => new Promise(() => {}) };
  const app = await renderMapApp({ adapters: { location } });

  await app.press('Show my location');
  await advanceTime(15000);

  expect(screen.getByText(/^Couldn't find your location/)).toBeOnTheScreen();
});
