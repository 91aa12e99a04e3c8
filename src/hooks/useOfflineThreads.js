import { useEffect } from 'react';

import { buildHistoryQuery } from '../runtime/messaging/historyCache';
import { getLastSequence } from '../utils/messageHistory';
import useConversations from './useConversations';
import { useAccount } from './useRuntime';

const PRELOADED_THREAD_COUNT = 10;

/** Keeps the inbox and its most recent threads on the device, whether or not they have been opened. */
export default function useOfflineThreads() {
  const account = useAccount();
  const { query, items: conversations } = useConversations();
  const { dataUpdatedAt } = query;

  useEffect(() => {
    for (const { id, lastMessage } of conversations.slice(0, PRELOADED_THREAD_COUNT)) {
      const queryOptions = buildHistoryQuery(account, id);
      const history = account.queryClient.getQueryData(queryOptions.queryKey);
      const isCurrent = history && getLastSequence(history) === (lastMessage?.sequence ?? 0);
      if (!isCurrent && !account.isStopped) account.queryClient.prefetchQuery(queryOptions);
    }
    // dataUpdatedAt repeats a preload that failed, even when the list has not changed.
  }, [account, conversations, dataUpdatedAt]);
}
