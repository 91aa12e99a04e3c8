import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borders, colors, spacing } from '../../theme';

/** A fixed row of actions at the bottom of a screen, clear of the home bar. */
const Footer = ({ style, children }) => {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }, style]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});

export default Footer;
