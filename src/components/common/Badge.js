import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** `tone` is a key of the theme's tones. */
const Badge = ({ title, icon, tone = 'neutral', style }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
    {icon && <Icon name={icon} size="small" color={tones[tone].text} />}
    <Text variant="caption" weight="semibold" color={tones[tone].text} style={styles.title}>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});

export default Badge;
