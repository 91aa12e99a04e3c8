import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radius, shadow, sizes, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

function renderToast(message, icon, iconColor) {
  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon} size="large" color={iconColor} />
      <Text variant="label" color={colors.onDark} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => renderToast(text1, 'checkmark-circle', tones.success.fill),
  info: ({ text1 }) => renderToast(text1, 'information-circle', colors.actionSoft),
  error: ({ text1 }) => renderToast(text1, 'alert-circle', colors.accent),
};

/** Shows the toasts of utils/feedback.js, above the tab bar or the footer. */
const Toasts = () => {
  const bottomOffset = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xxl;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // A hidden toast waits below the screen's edge.
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
    ...shadow,
  },
  message: { flexShrink: 1 },
});

export default Toasts;
