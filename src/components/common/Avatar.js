import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../../theme';
import Text from './Text';

/** The first letter of `name` in a circle. */
const Avatar = ({ name, isLarge = false }) => (
  <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
    <Text variant={isLarge ? 'title' : 'section'} color={isLarge ? colors.panel : colors.actionText}>
      {[...name][0].toUpperCase()}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.tintStrong,
    borderRadius: radius.pill,
    height: sizes.avatar,
    justifyContent: 'center',
    width: sizes.avatar,
  },
  large: { backgroundColor: colors.accent, height: sizes.largeAvatar, width: sizes.largeAvatar },
});

export default Avatar;
