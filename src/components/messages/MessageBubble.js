import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useRuntime';
import { borders, colors, radius, spacing, tones } from '../../theme';
import { messageSizes } from '../../theme/messages';
import { formatTime } from '../../utils/messageDates';
import Icon from '../common/Icon';
import Text from '../common/Text';
import FailedMessageActions from './FailedMessageActions';

const OWN_COLORS = { fill: colors.action, border: colors.action, text: colors.onDark, caption: colors.tint };
const APPEARANCE_BY_STATE = {
  received: { fill: colors.card, border: colors.border, text: colors.heading, caption: colors.secondary },
  sent: { ...OWN_COLORS, icon: 'checkmark', label: 'Sent' },
  pending: { ...OWN_COLORS, icon: 'time-outline', label: 'Pending' },
  failed: {
    fill: tones.danger.fill,
    border: tones.danger.fill,
    text: colors.heading,
    caption: tones.danger.text,
    icon: 'alert-circle',
    label: 'Failed',
  },
};

function getMessageState({ writeId, failure }, isOwn) {
  if (!isOwn) return 'received';
  if (failure) return 'failed';
  return writeId ? 'pending' : 'sent';
}

/** A queued `message` has a `writeId`, and a `failure` once it has failed. `hasTail` marks the first of a group. */
const MessageBubble = ({ message, isOwn, hasTail, canRetry }) => {
  const isOnline = useIsOnline();
  const state = getMessageState(message, isOwn);
  const { fill, border, text, caption, icon, label } = APPEARANCE_BY_STATE[state];
  // Online, a message is pending for a moment only, and a changing caption would resize the bubble.
  const showsLabel = state === 'failed' || (state === 'pending' && !isOnline);
  const tailStyle = isOwn ? styles.ownTail : styles.receivedTail;

  return (
    <View style={[styles.row, isOwn && styles.ownRow, hasTail && styles.groupStart]}>
      <View style={[styles.bubble, { backgroundColor: fill, borderColor: border }, hasTail && tailStyle]}>
        <Text selectable color={text} style={styles.text}>
          {message.text}
        </Text>
        <View style={styles.status}>
          <Text variant="caption" color={caption}>
            {showsLabel ? label : formatTime(message.sentAt)}
          </Text>
          {icon && (
            <View accessible role="img" aria-label={label}>
              <Icon name={icon} size="small" color={caption} />
            </View>
          )}
        </View>
      </View>
      {state === 'failed' && <FailedMessageActions message={message} canRetry={canRetry} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', marginTop: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  groupStart: { marginTop: spacing.md },
  // The status shares the line of a short message, and wraps below a long one.
  bubble: {
    alignItems: 'flex-end',
    borderRadius: radius.control,
    borderWidth: borders.thin,
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: messageSizes.bubbleMaxWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownTail: { borderTopRightRadius: messageSizes.bubbleTailRadius },
  receivedTail: { borderTopLeftRadius: messageSizes.bubbleTailRadius },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});

export default memo(MessageBubble);
