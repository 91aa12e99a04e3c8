import * as Location from 'expo-location';

import location from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('reading the permission does not ask for it', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("asking for the permission gives the user's answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.requestPermission()).toBe(true);
});

test('a recent position is used with no new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 12, longitude: 77 } });

  expect(await location.getPosition()).toEqual({ lat: 12, lng: 77 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('with no recent position it takes a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 18, longitude: 73 } });

  expect(await location.getPosition()).toEqual({ lat: 18, lng: 73 });
});
