import { StyleSheet } from 'react-native';

import { borders, colors, radius, shadow, sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'outlined', 'floating', 'filled' or 'plain'. */
const IconButton = ({ icon, color, variant = 'outlined', style, ...touchableProps }) => (
  <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
    <Icon name={icon} size="large" color={color ?? (variant === 'filled' ? colors.onDark : colors.heading)} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: borders.thin },
  floating: { backgroundColor: colors.card, ...shadow },
  filled: { backgroundColor: colors.action },
});

export default IconButton;
