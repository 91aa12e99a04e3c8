import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, shadow, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: colors.action, text: colors.onDark },
  secondary: { fill: colors.tint, text: colors.actionText },
  accent: { fill: colors.accent, text: colors.panel },
  dark: { fill: colors.panel, text: colors.onDark },
  light: { fill: colors.card, text: colors.heading },
  danger: { fill: colors.danger, text: colors.onDark },
  plain: { fill: colors.transparent, text: colors.actionText },
  plainDanger: { fill: colors.transparent, text: colors.danger },
};

/** `isPill` is the compact rounded shape, and `isFloating` adds the shadow for use over a map or a photo. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  isPill = false,
  isFloating = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: fill }, isPill && styles.pill, isFloating && shadow, style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text variant={isPill ? 'label' : 'strong'} weight="semibold" color={text} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
  },
  pill: { borderRadius: radius.pill, minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
});

export default Button;
