import { act, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { buildMessage, CONVERSATION_PATH } from '../../testing/conversationFixtures';
import { ErrorResponse } from '../../testing/fakeServer';
import { getOpenSocket } from '../../testing/fakeSocket';
import renderApp from '../../testing/renderApp';
import { renderInbox } from '../../testing/renderThread';

test('signed out, the inbox offers sign-in', async () => {
  const app = await renderApp();

  await app.press('Inbox', 'tab');
  await app.press('Sign in');

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('a failed request does not look like an empty inbox', async () => {
  await renderInbox({ routes: { 'GET /conversations': new ErrorResponse(500) } });

  expect(await screen.findByText("Couldn't load your messages")).toBeVisible();
});

test('a live message updates its row and the tab badge', async () => {
  const app = await renderInbox();
  app.thread.messages.push(buildMessage(2));
  app.thread.fields.unreadCount = 1;

  await act(async () => getOpenSocket().emitEvent({ type: 'message', message: buildMessage(2) }));

  expect(await screen.findByRole('button', { name: /1 unread, Message 2/ })).toBeVisible();
  expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
});

test('a gap that could not be fetched is filled after a reconnection, with the thread closed', async () => {
  const listRoute = `GET ${CONVERSATION_PATH}/messages`;
  const app = await renderInbox();
  app.thread.messages.push(buildMessage(2), buildMessage(3));
  app.server.routes[listRoute] = new ErrorResponse(503);
  await act(async () => getOpenSocket().emitEvent({ type: 'message', message: buildMessage(3) }));
  await advanceTime(5000);
  app.server.routes[listRoute] = app.thread.routes[listRoute];

  await act(async () => getOpenSocket().emitReady());
  await advanceTime(100);

  await app.setOnline(false);
  await app.press(/^Test Owner/);
  expect(await screen.findByText('Message 2')).toBeVisible();
});

test("a purged owner's thread opens with no listing", async () => {
  const purgedFields = { listing: null, listingId: null, ownerId: null, lastMessage: null };
  const app = await renderInbox({ ...purgedFields, state: 'counterpart_deleted', counterpartName: 'Deleted user' });

  await app.press(/^Deleted user, Deleted listing/);

  expect(await screen.findByText('This person has deleted their account.')).toBeVisible();
});

test('a user who has never been asked can turn notifications on', async () => {
  const app = await renderInbox();

  await app.press('Turn on');

  expect(app.notifications.permission).toBe('granted');
});
