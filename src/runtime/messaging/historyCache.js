import { getLastSequence, insertMessage, mergeLatestPage } from '../../utils/messageHistory';
import { STORED_QUERY } from '../queryCache';
import { updateConversation } from './inboxCache';

// With the size limit of a recent history, threads take under half of the stored cache.
const MAX_STORED_THREADS = 20;

/** A message can reach the server although every response was lost. Its failed copy must not offer Retry. */
function discardDeliveredWrites({ writeQueue }, messages) {
  const deliveredIds = new Set(messages.map(({ id }) => id));
  writeQueue.store
    .getState()
    .writes.filter(({ failure, payload }) => failure && deliveredIds.has(payload.message?.id))
    .forEach(({ id }) => writeQueue.discard(id));
}

/** Drops the least recently updated histories beyond MAX_STORED_THREADS, except one that is on screen. */
function evictHistories({ queryClient, buildQueryKey }) {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: buildQueryKey('messages'), predicate: (query) => query.state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAX_STORED_THREADS - 1)
    .filter((query) => !query.isActive())
    .forEach((query) => queryCache.remove(query));
}

/** The query options of a thread's recent history. See utils/messageHistory.js. */
export function buildHistoryQuery(account, conversationId) {
  const queryKey = account.buildQueryKey('messages', conversationId);
  return {
    ...STORED_QUERY,
    queryKey,
    async queryFn() {
      const page = await account.services.conversations.listMessages(conversationId);
      const history = account.queryClient.getQueryData(queryKey);
      if (!history) evictHistories(account);
      discardDeliveredWrites(account, page.messages);
      return mergeLatestPage(history, page);
    },
  };
}

/** Adds a message that the server has stored to its thread and its inbox row, and fetches any missing before it. */
export function cacheMessage(account, message) {
  const { queryClient } = account;
  const queryOptions = buildHistoryQuery(account, message.conversationId);
  const history = queryClient.getQueryData(queryOptions.queryKey);

  if (!history) evictHistories(account);
  // setQueryData alone would create the query without the options that store it.
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(queryOptions));
  queryClient.setQueryData(queryOptions.queryKey, insertMessage(history, message));
  if (message.sequence > getLastSequence(history) + 1) queryClient.prefetchQuery(queryOptions);

  updateConversation(account, message.conversationId, ({ lastMessage }) =>
    lastMessage?.sequence > message.sequence ? {} : { lastMessage: message, lastMessageAt: message.sentAt },
  );
  discardDeliveredWrites(account, [message]);
}
