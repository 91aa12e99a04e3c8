import { NETWORK_FAILURE } from '../testing/fakeServer';
import { createTestRuntime } from '../testing/testRuntime';

const PROBE_WAIT_MS = 10000;

async function loseServer() {
  const testRuntime = await createTestRuntime({
    routes: { 'GET /me': NETWORK_FAILURE, 'GET /healthz': NETWORK_FAILURE },
  });
  const { services } = testRuntime.runtime.session.getAccount();
  await expect(services.accounts.getUser()).rejects.toMatchObject({ code: 'unreachable' });
  await jest.advanceTimersByTimeAsync(PROBE_WAIT_MS);
  return testRuntime;
}

test('an unreachable server counts as offline', async () => {
  const { runtime } = await loseServer();

  expect(runtime.network.isOnline()).toBe(false);
});

test('the app comes back online when the server answers again', async () => {
  const { runtime, server } = await loseServer();

  server.routes['GET /healthz'] = {};
  await jest.advanceTimersByTimeAsync(PROBE_WAIT_MS);

  expect(runtime.network.isOnline()).toBe(true);
});
