import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import { radius, sizes, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** An inline message, with an optional action. `tone` is a key of the theme's tones. */
const Notice = ({ message, icon = 'information-circle-outline', tone = 'info', actionTitle, onAction, style }) => {
  const { fill, text } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && message);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon name={icon} color={text} />
      <Text variant="caption" weight="medium" color={text} style={styles.message}>
        {message}
      </Text>
      {actionTitle && (
        <Touchable label={actionTitle} onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" color={text}>
            {actionTitle}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});

export default Notice;
