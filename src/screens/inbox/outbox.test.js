import { act, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { buildMessage, CONVERSATION_PATH } from '../../testing/conversationFixtures';
import { ErrorResponse, NETWORK_FAILURE } from '../../testing/fakeServer';
import { getOpenSocket } from '../../testing/fakeSocket';
import { renderListingThread, renderThread } from '../../testing/renderThread';

const SEND_ROUTE = `POST ${CONVERSATION_PATH}/messages`;
const START_ROUTE = 'POST /conversations';
const MINUTE_MS = 60000;

const findStatus = (name) => screen.findByRole('img', { name });
const listQueuedWrites = (app) => app.runtime.session.getAccount().writeQueue.store.getState().writes;

/** Makes `route` handle each request and then hold its response, until the returned function is called. */
function holdResponse(app, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.server.routes[route] = async (request) => {
    const response = app.thread.routes[route](request);
    await released;
    return response;
  };
  return () => act(async () => release());
}

test('a message is trimmed and sent', async () => {
  const app = await renderThread();

  await app.sendMessage('  Hello \n');

  expect(await findStatus('Sent')).toBeVisible();
  expect(app.thread.messages.at(-1).text).toBe('Hello');
});

test('time offline uses no attempt', async () => {
  const app = await renderThread();
  await app.setOnline(false);
  await app.sendMessage('Hello');
  await advanceTime(10 * MINUTE_MS);
  expect(await findStatus('Pending')).toBeVisible();

  await app.setOnline(true);

  expect(await findStatus('Sent')).toBeVisible();
});

test('a message fails after three attempts', async () => {
  const app = await renderThread({ routes: { [SEND_ROUTE]: new ErrorResponse(503) } });

  await app.sendMessage('Hello');
  await advanceTime(MINUTE_MS);

  expect(await findStatus('Failed')).toBeVisible();
  expect(app.server.listRequests(SEND_ROUTE)).toHaveLength(3);
});

test('Retry sends a failed message', async () => {
  const app = await renderThread({ routes: { [SEND_ROUTE]: new ErrorResponse(503) } });
  await app.sendMessage('Hello');
  await findStatus('Failed');
  app.server.routes[SEND_ROUTE] = app.thread.routes[SEND_ROUTE];

  await app.press('Retry');

  expect(await findStatus('Sent')).toBeVisible();
});

test('a failed message can be deleted', async () => {
  const app = await renderThread({ routes: { [SEND_ROUTE]: new ErrorResponse(400) } });
  await app.sendMessage('Hello');

  await app.press('Delete');
  await app.press('Delete message');

  expect(screen.queryByText('Hello')).toBeNull();
});

test('a refusal fails at once with its reason, and the thread learns its new state', async () => {
  const refusal = new ErrorResponse(409, { message: 'This person has deleted their account' });
  const app = await renderThread({ routes: { [SEND_ROUTE]: refusal } });
  Object.assign(app.thread.fields, { state: 'counterpart_deleted', counterpartName: 'Deleted user' });

  await app.sendMessage('Hello');

  expect(await screen.findByRole('heading', { name: 'Deleted user' })).toBeVisible();
  expect(screen.getByRole('alert', { name: refusal.body.message })).toBeVisible();
  expect(app.server.listRequests(SEND_ROUTE)).toHaveLength(1);
});

test('a message that the socket delivers before its response has one bubble', async () => {
  const app = await renderThread();
  holdResponse(app, SEND_ROUTE);
  await app.sendMessage('Hello');

  await act(async () => getOpenSocket().emitEvent({ type: 'message', message: app.thread.messages.at(-1) }));

  expect(await findStatus('Sent')).toBeVisible();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a stored message whose every response was lost stops offering Retry', async () => {
  const app = await renderThread();
  app.server.routes[SEND_ROUTE] = ({ body }) => app.thread.storeMessage(body) && new ErrorResponse(504);
  await app.sendMessage('Hello');
  await findStatus('Failed');

  await act(async () => getOpenSocket().emitReady());

  expect(await findStatus('Sent')).toBeVisible();
  expect(listQueuedWrites(app)).toEqual([]);
});

test("a sent message takes the server's position", async () => {
  const app = await renderThread();
  await app.setOnline(false);
  await app.sendMessage('Hello');
  app.thread.messages.push(buildMessage(2));

  await app.setOnline(true);
  await findStatus('Sent');
  await screen.findByText('Message 2');

  const actual = screen.getAllByText(/^(Hello|Message \d)$/).map((element) => element.props.children);
  expect(actual).toEqual(['Hello', 'Message 2', 'Message 1']);
});

test('a response that arrives after sign-out stores nothing', async () => {
  const app = await renderThread({ routes: { 'POST /auth/sign-out': '' } });
  const releaseResponse = holdResponse(app, SEND_ROUTE);
  await app.sendMessage('Hello');
  const { buildQueryKey } = app.runtime.session.getAccount();
  await act(() => app.runtime.session.signOut());

  await releaseResponse();

  expect(app.runtime.queryClient.getQueriesData({ queryKey: buildQueryKey() })).toEqual([]);
});

describe('a first message', () => {
  test('keeps its bubble mounted while the thread is created', async () => {
    const app = await renderListingThread();
    const releaseResponse = holdResponse(app, START_ROUTE);
    await app.press('Is it available?');
    const pendingText = await screen.findByText('Is it available?');

    await releaseResponse();
    await findStatus('Sent');

    expect(pendingText).toBeOnTheScreen();
  });

  test('shows in the inbox while it is queued', async () => {
    const app = await renderListingThread();
    await app.setOnline(false);
    await app.press('Is it available?');

    await app.press('Back');
    await app.press('Back');

    expect(await screen.findByRole('button', { name: /^Test Owner, .*Pending: Is it available\?/ })).toBeVisible();
  });

  test('is followed by a second one that was typed offline', async () => {
    const app = await renderListingThread();
    await app.setOnline(false);
    await app.sendMessage('First');
    await app.sendMessage('Second');

    await app.setOnline(true);
    await advanceTime(100);

    expect(screen.getAllByRole('img', { name: 'Sent' })).toHaveLength(2);
    expect(app.thread.messages.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  test('stays in the thread when a reply arrives before its retry', async () => {
    const app = await renderListingThread();
    app.server.routes[START_ROUTE] = ({ body }) => {
      app.server.routes[START_ROUTE] = app.thread.routes[START_ROUTE];
      app.thread.storeMessage(body.message);
      app.thread.messages.push(buildMessage(2));
      return NETWORK_FAILURE;
    };

    await app.sendMessage('First');

    expect(await screen.findByText('Message 2')).toBeVisible();
    expect(screen.getAllByText('First')).toHaveLength(1);
  });

  test('fails with the reason when the listing has gone', async () => {
    const refusal = new ErrorResponse(409, { message: 'This home is no longer available' });
    const app = await renderListingThread({ routes: { [START_ROUTE]: refusal } });

    await app.sendMessage('First');

    expect(await screen.findByRole('alert', { name: refusal.body.message })).toBeVisible();
  });

  test('that is refused closes the thread of a removed listing', async () => {
    const app = await renderListingThread({ routes: { [START_ROUTE]: new ErrorResponse(409) } });
    app.server.routes['GET /listings/listing-1'] = new ErrorResponse(404);

    await app.sendMessage('First');

    expect(await screen.findByText('This home is no longer available.')).toBeVisible();
  });

  test('is the moment that asks for the notification permission, once', async () => {
    const app = await renderListingThread();
    expect(app.notifications.requestPermission).not.toHaveBeenCalled();

    await app.sendMessage('First');
    await app.sendMessage('Second');

    expect(app.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
