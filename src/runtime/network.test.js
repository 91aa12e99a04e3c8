import { setAppState } from '../testing/fakeAppState';
import { NETWORK_FAILURE } from '../testing/fakeServer';
import { createTestRuntime } from '../testing/testRuntime';

const PROBE_WAIT_MS = 10000;

async function simulateServerOutage() {
  const testRuntime = await createTestRuntime({
    routes: { 'GET /me': NETWORK_FAILURE, 'GET /healthz': NETWORK_FAILURE },
  });
  const { services } = testRuntime.runtime.session.getAccount();
  await expect(services.accounts.getUser()).rejects.toMatchObject({ code: 'unreachable' });
  await jest.advanceTimersByTimeAsync(PROBE_WAIT_MS);
  return testRuntime;
}

test('an unreachable server counts as offline', async () => {
  const { runtime } = await simulateServerOutage();

  expect(runtime.network.isOnline()).toBe(false);
});

test('the app comes back online when the server answers again', async () => {
  const { runtime, server } = await simulateServerOutage();

  server.routes['GET /healthz'] = {};
  await jest.advanceTimersByTimeAsync(PROBE_WAIT_MS);

  expect(runtime.network.isOnline()).toBe(true);
});

test.each([
  ['in the background', ['background']],
  ['as the app resumes', ['background', 'active']],
])('a call that is cut off %s does not count as offline', async (_, appStates) => {
  const { runtime } = await createTestRuntime({ routes: { 'GET /me': NETWORK_FAILURE } });
  const listener = jest.fn();
  runtime.network.store.subscribe(({ isOnline }) => listener(isOnline));
  appStates.forEach((appState) => setAppState(appState));

  await expect(runtime.session.getAccount().services.accounts.getUser()).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('a return to the foreground probes the server at once', async () => {
  const { runtime, server } = await simulateServerOutage();
  server.routes['GET /healthz'] = {};

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.network.isOnline()).toBe(true);
});
