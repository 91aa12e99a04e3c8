import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import DaySeparator from '../../components/messages/DaySeparator';
import MessageBubble from '../../components/messages/MessageBubble';
import { useAccount } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { messageSizes } from '../../theme/messages';
import HistoryStart from './HistoryStart';

const POSITION_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: messageSizes.autoscrollDistance };

/** Newest first, as an inverted list takes them. */
function buildRows(messages) {
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    return { message, startsDay, startsGroup: startsDay || previous.senderId !== message.senderId };
  });
  return rows.reverse();
}

/** `history` is the result of useMessageHistory. */
const MessageList = ({ ref, messages, history, userRole, canSend }) => {
  const { userId } = useAccount();
  const rows = useMemo(() => buildRows(messages), [messages]);

  const renderRow = ({ item: { message, startsDay, startsGroup } }) => (
    <View>
      {startsDay && <DaySeparator timestamp={message.sentAt} />}
      <MessageBubble message={message} isOwn={message.senderId === userId} hasTail={startsGroup} canRetry={canSend} />
    </View>
  );

  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={renderRow}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_OPTIONS}
      onEndReached={history.loadOlder}
      ListFooterComponent={<HistoryStart history={history} userRole={userRole} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // The list is inverted, so flex-end puts a short thread at the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.gutter },
});

export default MessageList;
