import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useAccount } from '../../hooks/useRuntime';
import { clearUnreadCount } from '../../runtime/messaging/inboxCache';
import { suppressThreadNotifications } from '../../runtime/messaging/notificationDelivery';
import { isAppInForeground, subscribeToAppState } from '../../utils/appState';

/** While the thread is on screen, marks its `messages` as read and keeps its notifications away. */
export default function useReadPosition(conversation, messages) {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const markedSequence = useRef(0);

  const { id: conversationId, unreadCount, lastMessage } = conversation;
  const isOnScreen = isFocused && isInForeground && conversationId !== null;
  const sequence = messages.findLast(({ senderId }) => senderId !== account.userId)?.sequence ?? 0;
  const isLastMessageShown = messages.at(-1)?.sequence >= lastMessage?.sequence;

  useEffect(() => {
    if (isOnScreen) return suppressThreadNotifications(account, conversationId);
  }, [account, conversationId, isOnScreen]);

  useEffect(() => {
    if (!isOnScreen || sequence <= markedSequence.current) return;
    markedSequence.current = sequence;
    account.writeQueue.enqueue('markRead', { conversationId, sequence });
  }, [account, conversationId, isOnScreen, sequence]);

  useEffect(() => {
    if (isOnScreen && isLastMessageShown && unreadCount > 0) {
      clearUnreadCount(account, { id: conversationId, unreadCount });
    }
  }, [account, conversationId, isLastMessageShown, isOnScreen, unreadCount]);
}
