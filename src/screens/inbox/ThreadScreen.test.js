import { act, fireEvent, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { buildMessage, buildMessages, CONVERSATION_PATH } from '../../testing/conversationFixtures';
import { setAppState } from '../../testing/fakeAppState';
import { ErrorResponse } from '../../testing/fakeServer';
import { getOpenSocket } from '../../testing/fakeSocket';
import { renderInbox, renderListingThread, renderThread } from '../../testing/renderThread';
import { TEST_USER } from '../../testing/testRuntime';
import { PAYMENT_CAUTIONS } from '../../utils/cautions';

const LIST_ROUTE = `GET ${CONVERSATION_PATH}/messages`;
const READ_ROUTE = `POST ${CONVERSATION_PATH}/read`;
const AS_OWNER = { renterId: 'renter-1', ownerId: TEST_USER.id, leadStatus: 'new' };

const getList = () => screen.getByTestId('message-list');
const listSequences = () => getList().props.data.map(({ message }) => message.sequence);

async function scrollToOldest() {
  fireEvent(getList(), 'endReached');
  await advanceTime(100);
}

describe('opening', () => {
  test("a listing's Message button opens the renter's existing thread", async () => {
    await renderListingThread({ messages: buildMessages(1) });

    expect(await screen.findByText('Message 1')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Is it available?' })).toBeNull();
  });

  test.each([
    ['renter', {}],
    ['owner', AS_OWNER],
  ])('a thread begins with the caution for the %s', async (role, fields) => {
    await renderThread(fields);

    expect(await screen.findByText(PAYMENT_CAUTIONS[role])).toBeVisible();
  });

  test('a thread whose listing is unavailable says so and still takes messages', async () => {
    await renderThread({ isListingAvailable: false });

    expect(screen.getByText('No longer available')).toBeVisible();
    expect(screen.getByLabelText('Your message')).toBeVisible();
  });

  test('messages that fail to load offer Retry', async () => {
    const app = await renderThread({ routes: { [LIST_ROUTE]: new ErrorResponse(500) } });
    await screen.findByText("Couldn't load these messages");
    app.server.routes[LIST_ROUTE] = app.thread.routes[LIST_ROUTE];

    await app.press('Retry');

    expect(await screen.findByText('Message 1')).toBeVisible();
  });

  test('each day has one separator', async () => {
    const messages = [buildMessage(1, { sentAt: '2020-02-05T09:00:00Z' }), buildMessage(2), buildMessage(3)];

    await renderThread({ messages });

    expect(screen.getAllByRole('heading', { name: /^(5 Feb 2020|Today)$/ })).toHaveLength(2);
  });
});

describe('older messages', () => {
  test('scrolling loads them in order', async () => {
    await renderThread({ messages: buildMessages(120) });

    await scrollToOldest();
    await scrollToOldest();

    expect(listSequences()).toEqual(Array.from({ length: 120 }, (_, index) => 120 - index));
  });

  test('a failed page can be loaded again', async () => {
    const app = await renderThread({ messages: buildMessages(60) });
    app.server.routes[LIST_ROUTE] = new ErrorResponse(500);
    await scrollToOldest();
    app.server.routes[LIST_ROUTE] = app.thread.routes[LIST_ROUTE];

    await app.press('Try again');
    await advanceTime(100);

    expect(listSequences()).toHaveLength(60);
  });
});

describe('composer', () => {
  test('1,000 emoji fit, although each is two UTF-16 units', async () => {
    const app = await renderThread();

    await app.type('Your message', '🏠'.repeat(1000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('text over the limit is kept, and cannot be sent', async () => {
    const app = await renderThread();

    await app.type('Your message', 'a'.repeat(1002));

    expect(screen.getByText('Too long by 2 characters')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('blank text cannot be sent', async () => {
    const app = await renderThread();

    await app.type('Your message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('unsent text is kept when the thread is left', async () => {
    const app = await renderThread();
    await app.type('Your message', 'Half a thought');

    await app.press('Back');
    await app.press(/Draft: Half a thought/);

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Half a thought');
  });
});

describe('read position', () => {
  test('opening a thread marks its last message as read', async () => {
    const app = await renderThread({ messages: buildMessages(2), unreadCount: 2 });

    expect(app.server.listRequests(READ_ROUTE).map(({ body }) => body.sequence)).toEqual([2]);
  });

  test('reading offline clears the badge at once', async () => {
    const app = await renderInbox({ messages: buildMessages(2), unreadCount: 2 });
    await screen.findByRole('tab', { name: 'Inbox, 2 unread' });
    await app.setOnline(false);

    await app.press(/2 BHK flat in HSR Layout/);
    await app.press('Back');

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeVisible();
  });

  test('a message that loads in the background stays unread', async () => {
    const app = await renderThread();
    await act(async () => setAppState('background'));

    app.thread.messages.push(buildMessage(2));
    await act(() => app.runtime.session.getAccount().refreshQueries('messages'));
    await screen.findByText('Message 2');

    expect(app.server.listRequests(READ_ROUTE).map(({ body }) => body.sequence)).toEqual([1]);
  });
});

describe('live updates', () => {
  test('a reconnection fetches the messages that were missed', async () => {
    const app = await renderThread();
    app.thread.messages.push(buildMessage(2));

    await act(async () => getOpenSocket().emitReady());

    expect(await screen.findByText('Message 2')).toBeVisible();
  });

  test('a message after a gap fetches those before it', async () => {
    const app = await renderThread();
    app.thread.messages.push(buildMessage(2), buildMessage(3));

    await act(async () => getOpenSocket().emitEvent({ type: 'message', message: buildMessage(3) }));
    await advanceTime(100);

    expect(listSequences()).toEqual([3, 2, 1]);
  });
});

describe('read-only threads', () => {
  test.each([
    ['counterpart_deleted', 'This person has deleted their account.'],
    ['unavailable', 'You cannot message this person.'],
    ['blocked_by_me', 'You have blocked this person.'],
  ])('state %s replaces the composer with its reason', async (state, expected) => {
    await renderThread({ state });

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByLabelText('Your message')).toBeNull();
  });

  test('a block made offline applies at once and waits', async () => {
    const app = await renderThread();
    await app.setOnline(false);

    await app.press('Options');
    await app.press('Block Test Owner');
    await app.press('Block');

    expect(screen.getByText('You have blocked this person.')).toBeVisible();
    expect(screen.getByText('Waiting for network')).toBeVisible();
  });

  test('a refused block is undone, with the reason', async () => {
    const app = await renderThread({ routes: { [`PUT ${CONVERSATION_PATH}/block`]: new ErrorResponse(404) } });

    await app.press('Options');
    await app.press('Block Test Owner');
    await app.press('Block');

    expect(await screen.findByText("Couldn't change the block. Refused with 404")).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toBeVisible();
  });
});
