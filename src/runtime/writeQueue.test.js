import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';

import { ErrorResponse, NETWORK_FAILURE } from '../testing/fakeServer';
import { createTestRuntime, TEST_USER } from '../testing/testRuntime';

const REPORT_ROUTE = 'POST /reports';
const MINUTE_MS = 60000;

async function openQueue({ answer = '', ...options } = {}) {
  const testRuntime = await createTestRuntime({ user: TEST_USER, routes: { [REPORT_ROUTE]: answer }, ...options });
  const { writeQueue } = testRuntime.runtime.session.getAccount();
  return {
    ...testRuntime,
    enqueueReport: (id) => writeQueue.enqueue('reportListing', { id }),
    countWaiting: () => writeQueue.store.getState().writes.length,
    listSentIds: () => testRuntime.server.listRequests(REPORT_ROUTE).map((request) => request.body.id),
  };
}

function respondInSequence(...answers) {
  return () => answers.shift() ?? '';
}

test('writes wait while offline, then go out in order', async () => {
  const queue = await openQueue({ isOnline: false });
  await queue.enqueueReport('first');
  await queue.enqueueReport('second');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(queue.listSentIds()).toEqual([]);

  queue.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.listSentIds()).toEqual(['first', 'second']);
  expect(queue.countWaiting()).toBe(0);
});

test('a waiting write survives a restart', async () => {
  const firstRun = await openQueue({ isOnline: false });
  await firstRun.enqueueReport('stored');

  const secondRun = await openQueue({ user: undefined, adapters: { keychain: firstRun.runtime.adapters.keychain } });
  await jest.advanceTimersByTimeAsync(0);

  expect(secondRun.listSentIds()).toEqual(['stored']);
});

test.each([
  ['a lost connection', NETWORK_FAILURE],
  ['a 503', new ErrorResponse(503)],
  ['a 429', new ErrorResponse(429)],
])('after %s a write is retried before the next one', async (_, failure) => {
  const queue = await openQueue({ answer: respondInSequence(failure), isOnline: false });
  await queue.enqueueReport('first');
  await queue.enqueueReport('second');

  queue.setOnline(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.listSentIds()).toEqual(['first', 'first', 'second']);
});

test('a new write does not cut short the retry delay of the one before it', async () => {
  const queue = await openQueue({ answer: new ErrorResponse(503) });
  await queue.enqueueReport('first');
  await jest.advanceTimersByTimeAsync(0);

  await queue.enqueueReport('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.listSentIds()).toEqual(['first']);
});

test('a refused write is dropped, and the user is told why', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const queue = await openQueue({ answer: new ErrorResponse(404, { message: 'This listing is gone' }) });

  await queue.enqueueReport('refused');
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.countWaiting()).toBe(0);
  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ text1: "Couldn't send your report. This listing is gone" }),
  );
});

test('a write that always gets a 500 stops holding up the queue', async () => {
  const queue = await openQueue({ answer: ({ body }) => (body.id === 'broken' ? new ErrorResponse(500) : '') });
  await queue.enqueueReport('broken');
  await queue.enqueueReport('next');

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(queue.listSentIds().at(-1)).toBe('next');
});

test("a 401 keeps the write for that account's next sign-in", async () => {
  const queue = await openQueue({ answer: respondInSequence(new ErrorResponse(401)) });
  await queue.enqueueReport('kept');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(queue.runtime.session.getAccount().userId).toBeNull();

  await queue.runtime.session.signIn({ user: TEST_USER, token: 'new-token' });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.server.listRequests(REPORT_ROUTE).at(-1).headers.Authorization).toBe('Bearer new-token');
});

test("another account does not send the previous account's writes", async () => {
  const queue = await openQueue({ isOnline: false });
  await queue.enqueueReport('private');

  await queue.runtime.session.signIn({ user: { ...TEST_USER, id: 'user-2' }, token: 'other-token' });
  queue.setOnline(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.listSentIds()).toEqual([]);
});

test('one 500 after a long outage does not drop the write', async () => {
  const outage = Array(10).fill(new ErrorResponse(503));
  const queue = await openQueue({ answer: respondInSequence(...outage, new ErrorResponse(500)) });
  await queue.enqueueReport('kept');

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(queue.listSentIds()).toHaveLength(outage.length + 2);
});

test('a write whose send throws stops holding up the queue', async () => {
  const queue = await openQueue();
  await queue.runtime.session.getAccount().writeQueue.enqueue('deleteSearch', null);
  await queue.enqueueReport('next');

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(queue.listSentIds()).toEqual(['next']);
});

test('a write that the device cannot store is still sent', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const queue = await openQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await queue.enqueueReport('unstored');
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.listSentIds()).toEqual(['unstored']);
});

test("an ended session cannot overwrite the queue of the same user's next session", async () => {
  const queue = await openQueue({ isOnline: false });
  const { session, adapters } = queue.runtime;
  await session.signIn({ user: TEST_USER, token: 'new-token' });
  await session.getAccount().writeQueue.enqueue('reportListing', { id: 'current' });

  await queue.enqueueReport('late');

  const restarted = await openQueue({ user: undefined, adapters: { keychain: adapters.keychain } });
  await jest.advanceTimersByTimeAsync(0);
  expect(restarted.listSentIds()).toEqual(['current']);
});
