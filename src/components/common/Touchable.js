import { Pressable, StyleSheet } from 'react-native';

import { opacity } from '../../theme';

/** The base of every control. It requires an accessibility `label`, and dims while pressed or disabled. */
const Touchable = ({ label, role = 'button', disabled = false, style, ...pressableProps }) => {
  if (!label) throw new Error('Touchable requires a non-empty label prop');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

export default Touchable;
