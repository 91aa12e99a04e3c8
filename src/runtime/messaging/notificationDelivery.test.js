import { CONVERSATION_ID, createFakeThread } from '../../testing/conversationFixtures';
import { setAppState } from '../../testing/fakeAppState';
import { ErrorResponse } from '../../testing/fakeServer';
import { getOpenSocket } from '../../testing/fakeSocket';
import { createFakeNotifications } from '../../testing/notificationFakes';
import { createTestRuntime, TEST_USER } from '../../testing/testRuntime';
import { deliverMissedNotifications, deliverNotifications, suppressThreadNotifications } from './notificationDelivery';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const NOTIFICATION = {
  id: 'notification-1',
  title: 'Test Owner',
  body: 'Yes, it is',
  target: { screen: 'conversation', id: CONVERSATION_ID },
};

/** The server lists NOTIFICATION as unacknowledged. */
async function startApp({ permission = 'granted', routes, keychain } = {}) {
  const notifications = createFakeNotifications({ permission });
  const { runtime, server } = await createTestRuntime({
    user: keychain ? undefined : TEST_USER,
    adapters: keychain ? { notifications, keychain } : { notifications },
    routes: { ...createFakeThread().routes, 'GET /notifications': { notifications: [NOTIFICATION] }, ...routes },
  });
  const listAcknowledgedIds = () => server.listRequests(ACKNOWLEDGE_ROUTE).flatMap(({ body }) => body.ids);
  return { runtime, server, notifications, listAcknowledgedIds, account: runtime.session.getAccount() };
}

test('the installation id is registered once', async () => {
  const { runtime, server } = await startApp();

  for (let count = 0; count < 2; count += 1) {
    getOpenSocket().emitReady();
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(server.listRequests('POST /devices').map(({ body }) => body.token)).toEqual([runtime.installationId]);
});

test('a notification that is both fetched and sent over the socket is shown once', async () => {
  const { notifications, listAcknowledgedIds } = await startApp();

  getOpenSocket().emitReady();
  getOpenSocket().emitEvent({ type: 'notification', notification: NOTIFICATION });
  await jest.advanceTimersByTimeAsync(0);

  expect(notifications.show).toHaveBeenCalledTimes(1);
  expect(listAcknowledgedIds()).toContain(NOTIFICATION.id);
});

test('a return to the foreground fetches missed notifications without the socket', async () => {
  const { notifications } = await startApp();

  setAppState('background');
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(notifications.tray.size).toBe(1);
});

test('a notification whose acknowledgement was lost is not shown again after a restart', async () => {
  const firstRun = await startApp({ routes: { [ACKNOWLEDGE_ROUTE]: new ErrorResponse(503) } });
  await expect(deliverMissedNotifications(firstRun.account)).rejects.toThrow();

  const secondRun = await startApp({ keychain: firstRun.runtime.adapters.keychain });
  await deliverMissedNotifications(secondRun.account);

  expect(secondRun.notifications.show).not.toHaveBeenCalled();
  expect(secondRun.listAcknowledgedIds()).toEqual([NOTIFICATION.id]);
});

test('a notification that could not be shown is shown by the next fetch', async () => {
  const { account, notifications } = await startApp();
  notifications.show.mockRejectedValueOnce(new Error('show failed'));
  await expect(deliverMissedNotifications(account)).rejects.toThrow();

  await deliverMissedNotifications(account);

  expect(notifications.tray.size).toBe(1);
});

test.each(['denied', 'undetermined'])('with permission %s nothing is shown or asked', async (permission) => {
  const { account, notifications } = await startApp({ permission });

  await deliverMissedNotifications(account);

  expect(notifications.show).not.toHaveBeenCalled();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test("a thread's notification replaces its earlier one", async () => {
  const { account, notifications } = await startApp();

  await deliverNotifications(account, [NOTIFICATION, { ...NOTIFICATION, id: 'notification-2', body: 'Come at 5' }]);

  expect([...notifications.tray.values()].map(({ body }) => body)).toEqual(['Come at 5']);
});

test('the thread on screen gets no notification', async () => {
  const { account, notifications } = await startApp();
  suppressThreadNotifications(account, CONVERSATION_ID);

  await deliverMissedNotifications(account);

  expect(notifications.show).not.toHaveBeenCalled();
});

test('opening a thread dismisses its notification', async () => {
  const { account, notifications } = await startApp();
  await deliverMissedNotifications(account);

  suppressThreadNotifications(account, CONVERSATION_ID);

  expect(notifications.tray.size).toBe(0);
});

test('sign-out dismisses what is shown', async () => {
  const { runtime, account, notifications } = await startApp({ routes: { 'POST /auth/sign-out': '' } });
  await deliverMissedNotifications(account);

  await runtime.session.signOut();

  expect(notifications.tray.size).toBe(0);
});

test('a notification that arrives after sign-out is neither shown nor acknowledged', async () => {
  const app = await startApp({ routes: { 'POST /auth/sign-out': '' } });
  await app.runtime.session.signOut();

  await deliverNotifications(app.account, [NOTIFICATION]);

  expect(app.notifications.show).not.toHaveBeenCalled();
  expect(app.listAcknowledgedIds()).toEqual([]);
});

test('signed out, the background task makes no request', async () => {
  const { runtime, server } = await createTestRuntime();

  await deliverMissedNotifications(runtime.session.getAccount());

  expect(server.requests).toEqual([]);
});
