import { useMemo } from 'react';

import useConversations from '../../hooks/useConversations';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { useAccount } from '../../hooks/useRuntime';
import { applyQueuedChanges, buildNewConversation, getThreadKey, isConversationWrite } from './queuedChanges';

function buildRows(conversations, writes, userId) {
  const conversationByKey = new Map(conversations.map((item) => [getThreadKey(item, userId), item]));
  for (const { type, payload } of writes) {
    if (type === 'startConversation' && !conversationByKey.has(payload.listing.id)) {
      conversationByKey.set(payload.listing.id, buildNewConversation(userId, payload));
    }
  }

  const rows = [...conversationByKey].map(([threadKey, storedConversation]) => {
    const conversation = applyQueuedChanges(storedConversation, writes, userId);
    // A message is still queued after the server has stored it, until its response arrives.
    const queuedMessages = conversation.queuedMessages.filter(({ id }) => id !== conversation.lastMessage?.id);
    const lastMessage = queuedMessages.at(-1) ?? conversation.lastMessage;
    const lastMessageAt = lastMessage?.sentAt ?? conversation.lastMessageAt;
    return { ...conversation, threadKey, queuedMessages, lastMessage, lastMessageAt };
  });
  return rows.sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
}

/** The inbox's rows, latest message first, including messages and threads that are still queued. */
export default function useInbox() {
  const { userId } = useAccount();
  const { query, items } = useConversations();
  const writes = useQueuedWrites(isConversationWrite);
  useRefreshOnFocus('conversations');
  return { query, rows: useMemo(() => buildRows(items, writes, userId), [items, writes, userId]) };
}
