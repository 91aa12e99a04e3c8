import { createFakeThread } from '../../testing/conversationFixtures';
import { setAppState } from '../../testing/fakeAppState';
import { getOpenSocket, listSockets } from '../../testing/fakeSocket';
import { createTestRuntime, TEST_USER } from '../../testing/testRuntime';

const CLOSE_ABNORMAL = 1006;

function signIn(options) {
  const routes = { ...createFakeThread().routes, 'POST /auth/sign-out': '' };
  return createTestRuntime({ user: TEST_USER, routes, ...options });
}

/** Closes the socket as a network failure does, and resolves to the milliseconds until the next one opens. */
async function measureReconnectDelay() {
  const startTime = Date.now();
  getOpenSocket().emitClose(CLOSE_ABNORMAL);
  while (!getOpenSocket()) await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

afterEach(() => jest.restoreAllMocks());

test('a signed-out user opens no socket', async () => {
  await createTestRuntime();

  expect(listSockets()).toEqual([]);
});

test('the token goes in the first frame, and not in the URL', async () => {
  await signIn();

  getOpenSocket().emitReady();

  expect(getOpenSocket()).toMatchObject({ url: 'ws://127.0.0.1/socket', sentFrames: [{ token: 'token-of-user-1' }] });
});

test('the reconnection delay doubles up to 30 s', async () => {
  await signIn();
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const actual = [];
  for (let attempt = 0; attempt < 7; attempt += 1) actual.push(await measureReconnectDelay());

  expect(actual).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

test('a ready event resets the reconnection delay', async () => {
  await signIn();
  await measureReconnectDelay();
  await measureReconnectDelay();

  getOpenSocket().emitReady();

  expect(await measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('a socket that never becomes ready is replaced', async () => {
  await signIn();

  await jest.advanceTimersByTimeAsync(16000);

  expect(listSockets().map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a socket with no heartbeat is replaced', async () => {
  await signIn();
  getOpenSocket().emitReady();

  await jest.advanceTimersByTimeAsync(61000);

  expect(listSockets().map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('heartbeats keep a socket open', async () => {
  await signIn();
  getOpenSocket().emitReady();

  for (let count = 0; count < 4; count += 1) {
    await jest.advanceTimersByTimeAsync(25000);
    getOpenSocket().emitEvent({ type: 'heartbeat' });
  }

  expect(listSockets()).toHaveLength(1);
});

test.each([
  ['in the background', (_, isActive) => setAppState(isActive ? 'active' : 'background')],
  ['offline', (app, isActive) => app.setOnline(isActive)],
])('the socket stays closed while the app is %s', async (_, setActive) => {
  const app = await signIn();

  setActive(app, false);
  await jest.advanceTimersByTimeAsync(120000);
  expect(listSockets().map(({ isClosed }) => isClosed)).toEqual([true]);

  setActive(app, true);
  expect(getOpenSocket()).toBeDefined();
});

test('close code 4401 ends the session', async () => {
  const { runtime } = await signIn();

  getOpenSocket().emitClose(4401);
  await jest.advanceTimersByTimeAsync(60000);

  expect(runtime.stores.session.getState()).toMatchObject({ user: null, isExpired: true });
  expect(listSockets()).toHaveLength(1);
});

test('sign-out closes the socket for good', async () => {
  const { runtime } = await signIn();

  await runtime.session.signOut();
  await jest.advanceTimersByTimeAsync(60000);

  expect(getOpenSocket()).toBeUndefined();
});
