import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useAccount } from '../../hooks/useRuntime';
import { buildHistoryQuery } from '../../runtime/messaging/historyCache';
import { joinHistories } from '../../utils/messageHistory';

const EMPTY_HISTORY = { messages: [], hasOlder: false };

/**
 * A thread's stored recent messages, extended by the older ones that `loadOlder` fetches. Those last only as long as
 * the screen, so scrolling never grows the device's cache. `conversationId` is null for a new thread.
 */
export default function useMessageHistory(conversationId) {
  const account = useAccount();
  const query = useQuery({ ...buildHistoryQuery(account, conversationId), enabled: conversationId !== null });
  const [olderHistory, setOlderHistory] = useState();
  const recentHistory = query.data;
  const { messages, hasOlder } = useMemo(
    () => joinHistories(olderHistory, recentHistory) ?? EMPTY_HISTORY,
    [olderHistory, recentHistory],
  );

  const olderRequest = useMutation({
    async mutationFn() {
      const page = await account.services.conversations.listMessages(conversationId, messages[0].sequence);
      setOlderHistory({ messages: [...page.messages, ...messages], hasOlder: page.hasMore });
    },
  });

  return {
    query,
    messages,
    hasOlder,
    isLoaded: conversationId === null || recentHistory !== undefined,
    olderStatus: olderRequest.status,
    loadOlder() {
      if (hasOlder && !olderRequest.isPending && account.network.isOnline()) olderRequest.mutate();
    },
  };
}
