import AsyncStorage from '@react-native-async-storage/async-storage';

import { ErrorResponse, NETWORK_FAILURE } from '../testing/fakeServer';
import { getOpenSocket } from '../testing/fakeSocket';
import { createTestRuntime, TEST_USER } from '../testing/testRuntime';
import { STORED_QUERY } from './queryCache';

const PERSIST_DELAY_MS = 2000;
const WORKPLACE = { name: 'Test Park', lat: 12.9, lng: 77.6, kind: 'work' };

async function readAllStorage() {
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function storePrivateQuery({ session, queryClient }, queryFn) {
  const queryKey = session.getAccount().buildQueryKey('private');
  return queryClient.prefetchQuery({ ...STORED_QUERY, queryKey, queryFn, retry: false });
}

test('the session survives a restart', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER });

  const restarted = await createTestRuntime({ adapters: { keychain: runtime.adapters.keychain } });

  expect(restarted.runtime.session.getAccount().userId).toBe(TEST_USER.id);
});

test('a token that outlived a reinstall is discarded', async () => {
  const { keychain } = (await createTestRuntime({ user: TEST_USER })).runtime.adapters;
  await AsyncStorage.clear();

  await createTestRuntime({ adapters: { keychain } });

  expect(await keychain.readToken()).toBeNull();
});

test('the token is kept out of ordinary storage', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER });

  expect(await readAllStorage()).not.toContain(await runtime.adapters.keychain.readToken());
});

test('stored data survives a failed refresh and a restart', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER });
  await storePrivateQuery(runtime, () => 'private text');
  await storePrivateQuery(runtime, () => Promise.reject(new Error('refresh failed')));
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

  const restarted = (await createTestRuntime({ adapters: { keychain: runtime.adapters.keychain } })).runtime;

  expect(restarted.queryClient.getQueryData(restarted.session.getAccount().buildQueryKey('private'))).toBe(
    'private text',
  );
});

test("sign-out removes the account's cached data from the device", async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes: { 'POST /auth/sign-out': '' } });
  await storePrivateQuery(runtime, () => 'private text');
  expect(await readAllStorage()).toContain('private text');

  await runtime.session.signOut();

  expect(await readAllStorage()).not.toContain('private text');
});

test("signing in as someone else clears the previous user's workplace", async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER });
  runtime.stores.history.getState().setWorkplace(WORKPLACE);

  await runtime.session.signIn({ user: { ...TEST_USER, id: 'user-2' }, token: 'other-token' });

  expect(runtime.stores.history.getState().workplace).toBeNull();
});

test('account deletion leaves nothing of the user on the device', async () => {
  const { runtime } = await createTestRuntime({
    user: TEST_USER,
    isOnline: false,
    routes: { 'POST /me/delete-request': '' },
  });
  runtime.stores.history.getState().setWorkplace(WORKPLACE);
  await runtime.session.getAccount().writeQueue.enqueue('updateUser', { displayName: TEST_USER.displayName });

  await runtime.session.deleteAccount();

  expect(await readAllStorage()).not.toMatch(/user-1|Test User|user@example|Test Park/);
});

test('a late write cannot restore the data of a deleted account', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes: { 'POST /me/delete-request': '' } });
  const deletedAccount = runtime.session.getAccount();
  await runtime.session.deleteAccount();

  await deletedAccount.writeQueue.enqueue('updateUser', { displayName: 'Late name' });
  deletedAccount.composerStore.getState().setText('thread', 'Late text');
  deletedAccount.notificationStore.getState().markHandled('late-notification');

  expect(await readAllStorage()).not.toContain(TEST_USER.id);
});

test('a revocation that arrives before the response to a deletion does not ask for sign-in', async () => {
  const { runtime, server } = await createTestRuntime({ user: TEST_USER });
  server.routes['POST /me/delete-request'] = async () => {
    getOpenSocket().emitClose(4401);
    await jest.advanceTimersByTimeAsync(100);
    return '';
  };
  const listener = jest.fn();
  runtime.stores.session.subscribe(({ isExpired }) => listener(isExpired));

  await runtime.session.deleteAccount();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalledWith(true);
});

test('a deletion whose response was lost clears the device at the next 401', async () => {
  const routes = { 'POST /me/delete-request': NETWORK_FAILURE, 'GET /me': new ErrorResponse(401) };
  const { session } = (await createTestRuntime({ user: TEST_USER, routes })).runtime;
  session.getAccount().composerStore.getState().setText('thread', 'Unsent text');
  await expect(session.deleteAccount()).rejects.toThrow();

  await expect(session.getAccount().services.accounts.getUser()).rejects.toThrow();

  expect(await readAllStorage()).not.toMatch(/user-1|Unsent text/);
});

test('simultaneous 401s end the session once', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes: { 'GET /me': new ErrorResponse(401) } });
  const clearToken = jest.spyOn(runtime.adapters.keychain, 'clearToken');
  const { getUser } = runtime.session.getAccount().services.accounts;

  await Promise.allSettled([getUser(), getUser()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(clearToken).toHaveBeenCalledTimes(1);
});

test('sign-out works when the keychain fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes: { 'POST /auth/sign-out': '' } });
  jest.spyOn(runtime.adapters.keychain, 'clearToken').mockRejectedValue(new Error('keystore failure'));

  await runtime.session.signOut();

  expect(runtime.session.getAccount().userId).toBeNull();
});

test('a start without the token drops the cached data of the previous session', async () => {
  const { runtime } = await createTestRuntime({ user: TEST_USER });
  await storePrivateQuery(runtime, () => 'private text');
  expect(await readAllStorage()).toContain('private text');

  await createTestRuntime();

  expect(await readAllStorage()).not.toContain('private text');
});

test('the app starts when its stored queries are unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await AsyncStorage.setItem('queries', '{"truncated');
  const { runtime } = await createTestRuntime();

  await storePrivateQuery(runtime, () => 'new text');

  expect(await readAllStorage()).toContain('new text');
});
