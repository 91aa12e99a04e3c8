import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Card from '../../components/common/Card';
import CountBadge from '../../components/common/CountBadge';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import ListingPhoto from '../../components/listings/ListingPhoto';
import { useAccount } from '../../hooks/useRuntime';
import { colors, radius, sizes, spacing } from '../../theme';
import { formatListingName } from '../../utils/listingText';
import { formatTimeOrDay } from '../../utils/messageDates';

/** The row's last line: what most needs the user's attention. */
function buildPreview({ lastMessage, queuedMessages, state, unreadCount }, typedText, userId) {
  const failedMessage = queuedMessages.findLast(({ failure }) => failure);
  if (failedMessage) return { icon: 'alert-circle', text: `Not sent: ${failedMessage.text}`, color: colors.danger };
  if (state === 'blocked_by_me') return { icon: 'ban-outline', text: 'Blocked' };
  if (unreadCount > 0 && lastMessage?.senderId !== userId) {
    return { text: lastMessage?.text, color: colors.heading, weight: 'semibold' };
  }
  if (typedText && state === 'open') return { icon: 'create-outline', text: `Draft: ${typedText}` };
  if (!lastMessage) return { text: 'No messages' };
  if (lastMessage.writeId) return { icon: 'time-outline', text: `Pending: ${lastMessage.text}` };
  return { text: lastMessage.senderId === userId ? `You: ${lastMessage.text}` : lastMessage.text };
}

const ConversationRow = ({ conversation }) => {
  const { id, threadKey, listing, listingId, counterpartName, lastMessageAt, unreadCount } = conversation;
  const navigation = useNavigation();
  const { userId, composerStore } = useAccount();
  const typedText = useStore(composerStore, (state) => state.textByThread[threadKey]);
  const { icon, text, color = colors.secondary, weight = 'regular' } = buildPreview(conversation, typedText, userId);
  const listingName = listing ? formatListingName(listing) : 'Deleted listing';
  const time = formatTimeOrDay(lastMessageAt);
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      label={[counterpartName, listingName, isUnread && `${unreadCount} unread`, text, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', id ? { conversationId: id } : { listingId })}
    >
      <Card style={styles.card}>
        <ListingPhoto url={listing?.coverPhotoUrl} style={styles.photo} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={1} style={styles.fill}>
              {counterpartName}
            </Text>
            <Text variant="caption" weight={isUnread && 'semibold'} color={isUnread && colors.actionText}>
              {time}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {listingName}
          </Text>
          <View style={styles.line}>
            {icon && <Icon name={icon} size="small" color={color} />}
            <Text variant="label" weight={weight} color={color} numberOfLines={1} style={styles.fill}>
              {text?.replace(/\s+/g, ' ')}
            </Text>
            <CountBadge count={unreadCount} fill={colors.action} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  photo: { borderRadius: radius.small, height: sizes.largeAvatar, width: sizes.largeAvatar },
  texts: { flex: 1, gap: spacing.xxs },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
});

export default ConversationRow;
