import { buildMessage, buildMessages, CONVERSATION_ID, createFakeThread } from '../../testing/conversationFixtures';
import { createTestRuntime, TEST_USER } from '../../testing/testRuntime';
import { STORED_QUERY } from '../queryCache';
import { cacheMessage } from './historyCache';

const PERSIST_DELAY_MS = 2000;
const LONGEST_TEXT = 'क'.repeat(1000);

async function openAccount() {
  const { runtime } = await createTestRuntime({ user: TEST_USER, routes: createFakeThread().routes });
  return runtime.session.getAccount();
}

/** Resolves to a function that reads a query of the restarted app. */
async function restartOffline({ adapters, buildQueryKey }) {
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
  const { runtime } = await createTestRuntime({ isOnline: false, adapters: { keychain: adapters.keychain } });
  return (...key) => runtime.queryClient.getQueryData(buildQueryKey(...key));
}

test('a thread far over the storage budget keeps its newest messages', async () => {
  const account = await openAccount();
  buildMessages(1000, { text: LONGEST_TEXT }).forEach((message) => cacheMessage(account, message));

  const readQuery = await restartOffline(account);

  expect(readQuery('messages', CONVERSATION_ID).messages.at(-1).sequence).toBe(1000);
  expect(readQuery('messages', CONVERSATION_ID).hasOlder).toBe(true);
});

test('many long threads do not evict other stored data', async () => {
  const account = await openAccount();
  const favourites = 'x'.repeat(250000);
  const queryKey = account.buildQueryKey('favourites');
  await account.queryClient.prefetchQuery({ ...STORED_QUERY, queryKey, queryFn: () => favourites });

  for (let index = 0; index < 60; index += 1) {
    jest.advanceTimersByTime(1);
    const overrides = { conversationId: `thread-${index}`, text: LONGEST_TEXT };
    buildMessages(15, overrides).forEach((message) => cacheMessage(account, message));
  }
  const readQuery = await restartOffline(account);

  expect(readQuery('favourites')).toBe(favourites);
  expect(readQuery('messages', 'thread-59')).toBeDefined();
});

test('a repeated message is stored once', async () => {
  const account = await openAccount();

  cacheMessage(account, buildMessage(1));
  cacheMessage(account, buildMessage(1));

  const readQuery = await restartOffline(account);
  expect(readQuery('messages', CONVERSATION_ID).messages).toHaveLength(1);
});
