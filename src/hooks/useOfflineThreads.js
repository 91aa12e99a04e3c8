import { useEffect } from 'react';

import { buildHistoryQuery } from '../runtime/messaging/historyCache';
import { getLastSequence, hasGap } from '../utils/messageHistory';
import useConversations from './useConversations';
import { useAccount } from './useRuntime';

const PRELOADED_THREAD_COUNT = 10;

function isHistoryCurrent(history, { lastMessage, state }) {
  if (!history || getLastSequence(history) !== (lastMessage?.sequence ?? 0)) return false;
  // A purge leaves gaps that no fetch fills.
  return state === 'counterpart_deleted' || !hasGap(history);
}

/** Keeps the inbox and its most recent threads on the device, whether or not they have been opened. */
export default function useOfflineThreads() {
  const account = useAccount();
  const { query, items: conversations } = useConversations();
  const { dataUpdatedAt } = query;

  useEffect(() => {
    for (const conversation of conversations.slice(0, PRELOADED_THREAD_COUNT)) {
      const queryOptions = buildHistoryQuery(account, conversation.id);
      const history = account.queryClient.getQueryData(queryOptions.queryKey);
      if (!isHistoryCurrent(history, conversation) && !account.isStopped)
        account.queryClient.prefetchQuery(queryOptions);
    }
    // dataUpdatedAt repeats a preload that failed, even when the list has not changed.
  }, [account, conversations, dataUpdatedAt]);
}
