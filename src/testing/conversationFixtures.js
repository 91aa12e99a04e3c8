import { buildListing } from './listingFixtures';
import { TEST_USER } from './testRuntime';

const PAGE_SIZE = 50;

export const CONVERSATION_ID = 'conversation-1';
export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;

/** A Message from the other participant. */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    senderId: 'owner-1',
    text: `Message ${sequence}`,
    sentAt: new Date().toISOString(),
    sequence,
    ...overrides,
  };
}

export function buildMessages(count, overrides) {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1, overrides));
}

/** A Conversation in which TEST_USER is the renter. */
function buildConversation(overrides) {
  const lastMessage = overrides?.lastMessage ?? buildMessage(1);
  return {
    id: CONVERSATION_ID,
    listingId: 'listing-1',
    renterId: TEST_USER.id,
    ownerId: 'owner-1',
    listing: buildListing(),
    isListingAvailable: true,
    counterpartName: 'Test Owner',
    state: 'open',
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: 0,
    ...overrides,
  };
}

/**
 * The server's side of one conversation, which exists once `messages` has any. Pass `routes` to the fake server.
 * A test changes what the server answers through `messages` and `fields`.
 */
export function createFakeThread({ messages = buildMessages(1), ...fields } = {}) {
  const getConversation = () => buildConversation({ lastMessage: messages.at(-1), ...fields });
  const updateConversation = (changes) => {
    Object.assign(fields, changes);
    return getConversation();
  };

  function storeMessage({ id, text }) {
    if (!messages.some((message) => message.id === id)) {
      messages.push(buildMessage(messages.length + 1, { id, text, senderId: TEST_USER.id }));
    }
    return messages.find((message) => message.id === id);
  }

  function listMessages({ params: { before = Infinity } }) {
    const earlierMessages = messages.filter(({ sequence }) => sequence < before);
    return { messages: earlierMessages.slice(-PAGE_SIZE), hasMore: earlierMessages.length > PAGE_SIZE };
  }

  const routes = {
    'GET /listings/listing-1': buildListing(),
    'GET /me/badges': () => ({ unreadMessageCount: getConversation().unreadCount, newLeadCount: 0 }),
    'GET /notifications': { notifications: [] },
    'POST /notifications/acknowledge': '',
    'POST /devices': '',
    'GET /conversations': () => ({ conversations: messages.length > 0 ? [getConversation()] : [] }),
    'POST /conversations': ({ body }) => storeMessage(body.message) && getConversation(),
    [`GET ${CONVERSATION_PATH}`]: getConversation,
    [`PATCH ${CONVERSATION_PATH}`]: ({ body }) => updateConversation(body),
    [`GET ${CONVERSATION_PATH}/messages`]: listMessages,
    [`POST ${CONVERSATION_PATH}/messages`]: ({ body }) => storeMessage(body),
    [`POST ${CONVERSATION_PATH}/read`]: () => updateConversation({ unreadCount: 0 }),
    [`PUT ${CONVERSATION_PATH}/block`]: () => updateConversation({ state: 'blocked_by_me' }),
    [`DELETE ${CONVERSATION_PATH}/block`]: () => updateConversation({ state: 'open' }),
  };
  return { routes, messages, fields, storeMessage };
}
