/** The key of the inbox's pages. */
export const INBOX_KEY = ['conversations', 'list'];

/** The key of one thread's conversation. `threadId` is the id of the conversation, or of the listing for a renter. */
export function buildConversationKey(threadId) {
  return ['conversations', 'detail', threadId];
}

/** Refetches the queries under each of `queryNames`. Invalidation alone would reuse a first load that is in flight. */
export async function restartQueries(account, queryNames) {
  await Promise.all(
    queryNames.map(async (queryName) => {
      await account.queryClient.cancelQueries({ queryKey: account.buildQueryKey(queryName) });
      await account.refreshQueries(queryName);
    }),
  );
}

/** Refetches everything that a message, a read position, a block or a lead status can change. */
export function refreshInbox(account) {
  return restartQueries(account, ['conversations', 'leads', 'badges']);
}

function updatePageItems(account, key, itemsField, updateItem) {
  account.queryClient.setQueriesData(
    { queryKey: account.buildQueryKey(...key) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, [itemsField]: page[itemsField].map(updateItem) })),
      },
  );
}

/** Applies the fields that `getChanges(conversation)` returns to every cached copy of a conversation. */
export function updateConversation(account, conversationId, getChanges) {
  const update = (conversation) =>
    conversation?.id === conversationId ? { ...conversation, ...getChanges(conversation) } : conversation;
  updatePageItems(account, INBOX_KEY, 'conversations', update);
  account.queryClient.setQueriesData({ queryKey: account.buildQueryKey('conversations', 'detail') }, update);
}

export function updateLeadStatus(account, conversationId, status) {
  updateConversation(account, conversationId, () => ({ leadStatus: status }));
  updatePageItems(account, ['leads', 'list'], 'leads', (lead) =>
    lead.conversationId === conversationId ? { ...lead, status } : lead,
  );
}

/** Puts a conversation that the user has just started, or continued, at the top of the inbox. */
export function insertConversation(account, conversation) {
  const inboxKey = account.buildQueryKey(...INBOX_KEY);
  const data = account.queryClient.getQueryData(inboxKey) ?? { pages: [{ conversations: [] }], pageParams: [null] };
  const pages = data.pages.map((page, index) => {
    const others = page.conversations.filter(({ id }) => id !== conversation.id);
    return { ...page, conversations: index === 0 ? [conversation, ...others] : others };
  });
  account.queryClient.setQueryData(inboxKey, { ...data, pages });
}

/** Clears a conversation's unread count and its share of the badge, without waiting for the server. */
export function clearUnreadCount(account, { id, unreadCount }) {
  updateConversation(account, id, () => ({ unreadCount: 0 }));
  account.queryClient.setQueryData(
    account.buildQueryKey('badges'),
    (badges) => badges && { ...badges, unreadMessageCount: Math.max(badges.unreadMessageCount - unreadCount, 0) },
  );
}
