import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import Text from './Text';

const MAX_COUNT = 99;

/** A small round counter. It renders nothing at zero. */
const CountBadge = ({ count, fill = colors.danger, color = colors.onDark, style }) =>
  count > 0 && (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      <Text variant="caption" weight="bold" color={color} numberOfLines={1} allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: sizes.countBadge,
    justifyContent: 'center',
    minWidth: sizes.countBadge,
    paddingHorizontal: spacing.xs,
  },
});

export default CountBadge;
