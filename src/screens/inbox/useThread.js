import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import useNotificationPermission from '../../hooks/useNotificationPermission';
import { useAccount } from '../../hooks/useRuntime';
import { playSelectionHaptic } from '../../utils/feedback';
import useMessageHistory from './useMessageHistory';
import useReadPosition from './useReadPosition';

/** A thread's messages in the server's order, followed by its queued ones, and the action that sends another. */
export default function useThread(conversation) {
  const { writeQueue } = useAccount();
  const { requestPermission } = useNotificationPermission();
  const history = useMessageHistory(conversation.id);
  useReadPosition(conversation, history.messages);

  // The socket can deliver a message before the response to its request.
  const messages = useMemo(() => {
    const storedIds = new Set(history.messages.map(({ id }) => id));
    return [...history.messages, ...conversation.queuedMessages.filter(({ id }) => !storedIds.has(id))];
  }, [history.messages, conversation.queuedMessages]);

  async function sendMessage(text) {
    const message = { id: randomUUID(), text };
    const { id: conversationId, listing, counterpartName } = conversation;
    playSelectionHaptic();
    await (conversationId
      ? writeQueue.enqueue('sendMessage', { conversationId, message })
      : writeQueue.enqueue('startConversation', { listing, ownerName: counterpartName, message }));
    requestPermission();
  }

  return { history, messages, sendMessage };
}
