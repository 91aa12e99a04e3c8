import { act } from '@testing-library/react-native';

import advanceTime from './advanceTime';
import { createFakeThread } from './conversationFixtures';
import { createFakeNotifications } from './notificationFakes';
import renderApp from './renderApp';
import { TEST_USER } from './testRuntime';

/** Renders the app signed in, with one conversation on the server. Other options are createFakeThread's. */
export async function renderInbox({ routes, notifications = createFakeNotifications(), ...threadOptions } = {}) {
  const thread = createFakeThread(threadOptions);
  const app = await renderApp({
    user: TEST_USER,
    routes: { ...thread.routes, ...routes },
    adapters: { notifications },
  });
  await app.press(/^Inbox/, 'tab');

  async function sendMessage(text) {
    await app.type('Your message', text);
    await app.press('Send');
  }
  return { ...app, thread, notifications, sendMessage, setOnline: (isOnline) => act(() => app.setOnline(isOnline)) };
}

/** renderInbox, with the conversation's thread open. */
export async function renderThread(options) {
  const app = await renderInbox(options);
  await app.press(/2 BHK flat in HSR Layout/);
  await advanceTime(0);
  return app;
}

/** renderInbox, with the thread opened from the listing's Message button. By default it has no messages. */
export async function renderListingThread(options) {
  const app = await renderInbox({ messages: [], ...options });
  await act(async () =>
    app.notifications.tap({ userId: TEST_USER.id, target: { screen: 'listing', id: 'listing-1' } }),
  );
  await app.press('Message');
  await advanceTime(0);
  return app;
}
