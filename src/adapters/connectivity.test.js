import NetInfo from '@react-native-community/netinfo';

import createConnectivity from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('NetInfo is pointed at our server, away from its default host', () => {
  createConnectivity('https://api.thikana.example');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.thikana.example/healthz' }),
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  createConnectivity('').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
