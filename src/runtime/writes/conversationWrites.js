import { buildHistoryQuery, cacheMessage } from '../messaging/historyCache';
import { insertConversation, refreshInbox, updateConversation, updateLeadStatus } from '../messaging/inboxCache';

const MAX_MESSAGE_ATTEMPTS = 3;

/**
 * Each `send` puts the response in the cache before its write leaves the queue, so the screen never shows neither.
 * It does not await the refresh, which would delay the next write.
 */
export default {
  /** `listing` and `ownerName` describe the thread until the server has created it. */
  startConversation: {
    maxAttempts: MAX_MESSAGE_ATTEMPTS,
    async send(account, { listing, message }) {
      const conversation = await account.services.conversations.startConversation(listing.id, message);
      if (account.isStopped) return;
      insertConversation(account, conversation);
      // After a lost response, a reply may already be the last message.
      if (conversation.lastMessage.id === message.id) cacheMessage(account, conversation.lastMessage);
      else await account.queryClient.prefetchQuery(buildHistoryQuery(account, conversation.id));
      refreshInbox(account);
    },
    onRefusal(account, { listing }) {
      account.refreshQueries('listing', listing.id);
      refreshInbox(account);
    },
  },
  sendMessage: {
    maxAttempts: MAX_MESSAGE_ATTEMPTS,
    async send(account, { conversationId, message }) {
      const storedMessage = await account.services.conversations.sendMessage(conversationId, message);
      if (account.isStopped) return;
      cacheMessage(account, storedMessage);
      refreshInbox(account);
    },
    // No event announces that the other participant was deleted or suspended.
    onRefusal: refreshInbox,
  },
  markRead: {
    async send(account, { conversationId, sequence }) {
      await account.services.conversations.markRead(conversationId, sequence);
      refreshInbox(account);
    },
  },
  setBlocked: {
    failureMessage: "Couldn't change the block",
    async send(account, { conversationId, isBlocked }) {
      const { blockCounterpart, unblockCounterpart } = account.services.conversations;
      const { state } = await (isBlocked ? blockCounterpart(conversationId) : unblockCounterpart(conversationId));
      updateConversation(account, conversationId, () => ({ state }));
      refreshInbox(account);
    },
  },
  setLeadStatus: {
    failureMessage: "Couldn't change the lead's status",
    async send(account, { conversationId, leadStatus }) {
      await account.services.conversations.setLeadStatus(conversationId, leadStatus);
      updateLeadStatus(account, conversationId, leadStatus);
      refreshInbox(account);
    },
  },
};
