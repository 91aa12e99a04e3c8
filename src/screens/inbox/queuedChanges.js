const CONVERSATION_WRITE_TYPES = ['startConversation', 'sendMessage', 'setBlocked', 'setLeadStatus'];

export function isConversationWrite({ type }) {
  return CONVERSATION_WRITE_TYPES.includes(type);
}

/** A Conversation that the server has not created yet, which has no `id`. */
export function buildNewConversation(userId, { listing, ownerName }) {
  return {
    id: null,
    listingId: listing.id,
    listing,
    isListingAvailable: true,
    renterId: userId,
    counterpartName: ownerName ?? 'Owner',
    state: 'open',
    lastMessage: null,
    unreadCount: 0,
  };
}

/** An id that stays the same when a renter's new conversation is created. */
export function getThreadKey({ id, listingId, renterId }, userId) {
  return renterId === userId && listingId ? listingId : id;
}

function buildQueuedMessage({ id, payload, createdAt, failure }, userId) {
  return { ...payload.message, senderId: userId, sentAt: createdAt, writeId: id, failure };
}

function applyBlock(state, isBlocked) {
  if (state === 'counterpart_deleted' || isBlocked === undefined) return state;
  if (isBlocked) return 'blocked_by_me';
  return state === 'blocked_by_me' ? 'open' : state;
}

/**
 * `conversation` as it will be once those of `writes` that belong to it are sent. It gains `queuedMessages`, each with
 * its `writeId` and any `failure`, and `isWaiting` for a queued block or lead status.
 */
export function applyQueuedChanges(conversation, writes, userId) {
  const threadKey = getThreadKey(conversation, userId);
  const ownWrites = writes.filter(({ payload }) =>
    payload.listing ? payload.listing.id === threadKey : payload.conversationId === conversation.id,
  );
  const findLastPayload = (writeType) => ownWrites.findLast(({ type }) => type === writeType)?.payload;
  return {
    ...conversation,
    state: applyBlock(conversation.state, findLastPayload('setBlocked')?.isBlocked),
    leadStatus: findLastPayload('setLeadStatus')?.leadStatus ?? conversation.leadStatus,
    isWaiting: ownWrites.some(({ payload }) => !payload.message),
    queuedMessages: ownWrites
      .filter(({ payload }) => payload.message)
      .map((write) => buildQueuedMessage(write, userId)),
  };
}
